import type en from '@/locales/en/charts';

export default {
  types: {
    trend: 'Tendencia',
    streak: 'Racha',
    comparison: 'Comparación',
    distribution: 'Distribución',
    heatmap: 'Mapa de calor',
    map: 'Mapa',
  },
  allTime: 'Todo el historial',
  previous: { week: 'Semana anterior', month: 'Mes anterior', year: 'Año anterior' },
  next: { week: 'Semana siguiente', month: 'Mes siguiente', year: 'Año siguiente' },
  streak: {
    length: {
      day_one: '{{count, figure}} día',
      day_other: '{{count, figure}} días',
      week_one: '{{count, figure}} semana',
      week_other: '{{count, figure}} semanas',
      month_one: '{{count, figure}} mes',
      month_other: '{{count, figure}} meses',
    },
    inARow: {
      day_one: 'día seguido',
      day_other: 'días seguidos',
      week_one: 'semana seguida',
      week_other: 'semanas seguidas',
      month_one: 'mes seguido',
      month_other: 'meses seguidos',
    },
  },
} satisfies typeof en;
