import type en from '@/locales/en/clock';

export default {
  example: 'Hora de acostarse',
  current: 'la hora actual',
  choose: 'Elige una hora',
  notATime: 'Eso no es una hora del día. Prueba con 7:15 o 23:30.',
  missing: 'Escribe una hora.',
  instead: 'Mejor {{time}}',
  hint: 'Escribe una hora, como {{example}} o 2330',
  changeDay: 'Cambiar el día: {{when}}',
  overnight: 'Pasa de la medianoche',
  overnightHint: 'Una hora de madrugada cuenta para la noche anterior, como la de acostarse.',
} satisfies typeof en;
