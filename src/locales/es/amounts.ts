import type en from '@/locales/en/amounts';

export default {
  readAs: 'Se lee como {{amount}}',
  notANumber: '«{{text}}» no es un número.',
  twoReadings:
    'Son dos lecturas, y aquí cabe una. Un seguimiento llamado Tensión arterial guarda las dos. Para dividir, empieza con =.',
  weightAndReps:
    'Es un peso con repeticiones, y aquí cabe una cifra. Uno llamado «Banca kg x reps» guarda las dos. Para multiplicar, usa *.',
  range: 'Eso es un intervalo. Escribe un solo número o, para restar, deja espacios junto al signo.',
  unknownUnit: '«{{text}}» no es una unidad que Notchbook conozca.',
  wontConvert: 'No se puede convertir de {{from}} a {{to}}.',
  takesNoUnit: 'Aquí va un número sin unidad, no {{from}}.',
  unitsMultiplied: 'Multiplica o divide por un número sin unidad.',
  dividedByZero: 'No se puede dividir entre cero.',
  unfinished: 'A esa operación le falta un número o un signo.',
  tooLong: 'Es demasiado largo para ser un número.',
} satisfies typeof en;
