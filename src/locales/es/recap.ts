import type en from '@/locales/en/recap';

export default {
  title: 'Balance',
  of: { week: 'Tu semana', month: 'Tu mes', year: 'Tu año' },
  open: { week: 'Balance de la semana', month: 'Balance del mes', year: 'Balance del año' },
  daysLogged_one: '{{logged, figure}} de {{count, figure}} día anotado',
  daysLogged_other: '{{logged, figure}} de {{count, figure}} días anotados',
  figures: 'Totales y promedios',
  compared_one: 'El primer día de cada periodo, porque hoy aún no termina.',
  compared_other: 'Los primeros {{count, figure}} días de cada periodo, porque hoy aún no termina.',
  change: {
    up: 'sube desde {{was}}',
    up_clock: 'más tarde que {{was}}',
    down: 'baja desde {{was}}',
    down_clock: 'más temprano que {{was}}',
    same: 'sin cambios',
  },
  beside: { week: 'Frente a la semana anterior', month: 'Frente al mes anterior', year: 'Frente al año anterior' },
  goals: 'Metas cumplidas',
  kept: '{{kept, figure}} de {{of}}',
  streaks: 'Rachas más largas',
  longest: 'Mejor racha',
  records: 'Récords',
  bests: { most: 'Lo máximo en un día', highest: 'Lo más alto hasta entonces', lowest: 'Lo más bajo hasta entonces' },
  previous: 'antes, {{was}}',
  photos: 'Fotos',
  empty: { title: 'Nada que repasar', text: 'No se anotó nada en estos días. Prueba con otro periodo.' },
} satisfies typeof en;
