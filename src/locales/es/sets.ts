import type en from '@/locales/en/sets';

export default {
  about: 'aprox. {{figure}}',
  secondUse:
    'Ya usas esta plantilla. Ponle un nombre, como el de un hijo o un coche, y tendrá sus propios seguimientos.',
  split: {
    view: 'Desglose',
    show: 'Mostrar',
    by: 'Desglosar por',
    nothing: 'Nada',
    only: 'Mostrar solo',
    all: 'Todo',
    unanswered: 'Sin indicar',
    name: '{{amount}}, por {{by}}',
    total: 'Total de {{amount}}, por {{by}}',
    average: 'Promedio de {{amount}}, por {{by}}',
    highest: 'Lo más alto: {{label}}, {{value}}',
    card: { distribution: 'Desglose por {{by}}', trend: 'Tendencia por {{by}}' },
  },
  pair: {
    label: 'Leer como una sola cifra',
    none: 'Por separado',
    hint: 'Un par ocupa una sola fila en las listas y un solo gráfico.',
  },
  create: {
    fromLibrary: '{{name}}, de la Biblioteca',
    bothNumbers: 'Las dos cifras',
    weightAndReps: 'Peso × repeticiones',
    reps: '{{name}}: repeticiones',
    weight: '{{name}}: peso',
    exercise: 'Ejercicio',
    exercises: 'Sentadilla, Press de banca, Peso muerto, Press militar, Remo, Otro',
    places_one: 'Ocupa {{taken}} de {{count}} plaza gratis',
    places_other: 'Ocupa {{taken}} de tus {{count}} plazas gratis',
    tooMany: 'Necesita {{taken}} plazas gratis y tienes {{room}}',
    together: 'Se anotan juntos',
    customize: 'Cambiar unidades o quitar alguno',
  },
  log: {
    sets_one: '{{value}}',
    sets_other: '{{count}} series de {{value}}',
    named: '{{name}} {{value}}',
    repeat: 'Repetir {{value}}',
    unplaced: '«{{text}}» no encaja en nada de {{name}}.',
    both: 'Anotar «{{text}}» como dos cifras',
    adds: 'Añade {{names}}',
    twoReadings:
      'Son dos lecturas, y aquí cabe una. Un seguimiento llamado Tensión arterial guarda las dos. Para dividir, empieza con =.',
    weightAndReps:
      'Es un peso con repeticiones, y aquí cabe una cifra. Uno llamado «Banca kg x reps» guarda las dos. Para multiplicar, usa *.',
  },
  table: { when: 'Cuándo', edit: 'Editar {{name}}, {{when}}: {{value}}', blank: 'en blanco' },
  meter: {
    question: '¿Es correcta esta lectura?',
    explanation: '{{reading}} supera la lectura siguiente, {{after}} del {{day}}. Esa contaría como un reinicio.',
    keep: 'Sí, guardarla',
  },
  commands: { repeat: 'Repetir la última serie' },
} satisfies typeof en;
