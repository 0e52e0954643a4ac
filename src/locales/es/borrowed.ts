import type en from '@/locales/en/borrowed';

export default {
  amounts: {
    oneOrTwo: '«{{first}} {{second}}» puede ser un número o dos. Escribe {{first}}{{second}} o {{first}} × {{second}}.',
  },
  attachments: {
    kinds: {
      photo: 'Foto',
      voice: 'Nota de voz',
      text: 'Texto',
      link: 'Enlace',
      place: 'Ubicación',
      weather: 'Clima',
      calendarNote: 'Calendario',
    },
    open: 'Abrir la entrada: {{kinds}}',
  },
  capture: { time: 'Hora', goal: { label: 'Meta' } },
  checkins: {
    start: 'Empezar rutina',
    startShort: 'Empezar',
    startNamed: 'Empezar rutina: {{name}}',
    notDone: 'Aún sin hacer',
    doneToday: 'Hecha hoy, {{time}}',
    lastDone: 'Última vez: {{when}}',
  },
  editor: {
    styles: { stepper: 'Más y menos', tally: 'Conteo', dial: 'Rueda' },
    stars: 'Estrellas',
    facts: {
      sum: 'total',
      avg: 'promedio',
      meter: 'lectura de contador',
      goal: 'meta: {{goal}}',
      times_one: 'una vez',
      times_other: '{{count, figure}} veces',
      stars_one: '{{count, figure}} estrella',
      stars_other: '{{count, figure}} estrellas',
      options_one: '{{count, figure}} opción',
      options_other: '{{count, figure}} opciones',
    },
    options: { label: 'Opciones' },
  },
  importing: {
    row: {
      notAColor: '«{{text}}» no es un color.',
      notATime: '«{{text}}» no es una hora.',
      notAnAnswer: '«{{text}}» no es sí ni no.',
    },
  },
  links: { title: 'Relaciones de {{name}}', open: 'Ver relaciones' },
  lock: {
    reason: 'Desbloquear Notchbook',
    hiddenLocked: 'Los seguimientos ocultos están bloqueados',
    hidden: {
      name: 'Seguimiento oculto',
      title: 'Este seguimiento está oculto',
      text: 'Activa Mostrar ocultos para verlo.',
    },
  },
  purchases: {
    locked: {
      unlimited: 'La versión gratuita admite {{limit}} seguimientos. Desbloquea más o elimina uno para hacer sitio.',
      attachments: 'Ya usaste tu prueba gratuita de clima y calendario. Lo que capturó se conserva.',
      calculated: 'La versión gratuita crea un solo campo calculado. Los que ya tengas siguen funcionando.',
      connected: 'Ya usaste tu seguimiento conectado gratuito. Sigue funcionando.',
      automations: 'Ya usaste tu automatización gratuita. Sigue funcionando.',
    },
  },
  sources: { stale: 'Sin actualizar' },
  timers: {
    name: 'Cronómetro',
    stopTimer: 'Parar cronómetro',
    startTimer: 'Iniciar cronómetro',
    stopFor: 'Parar el cronómetro de {{name}}',
    startFor: 'Iniciar el cronómetro de {{name}}',
  },
  units: { sized: '{{unit}} de {{size}}', stars: 'estrellas' },
} satisfies typeof en;
