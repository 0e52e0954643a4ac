import type en from '@/locales/en/entries';

export default {
  problem: {
    numberMissing: 'Escribe un valor.',
    tooLarge: 'Ese número es demasiado grande.',
    wrongUnit: 'Esa unidad no se convierte a la que usa {{tracker}}.',
    between: 'Escribe un valor entre {{min}} y {{max}}.',
    atLeast: 'Escribe {{min}} o más.',
    atMost: 'Escribe {{max}} o menos.',
    answerMissing: 'Elige Sí o No.',
    ratingMissing: 'Elige una valoración del 1 al {{max}}.',
    optionMissing: 'Elige una opción.',
    colorMissing: 'Elige un color.',
    textMissing: 'Escribe algo para anotarlo.',
    textTooLong: 'Usa {{max, figure}} caracteres como máximo.',
    readOnly: '{{tracker}} se rellena solo y no admite entradas.',
    trackerGone: 'Ese seguimiento se eliminó.',
  },
} satisfies typeof en;
