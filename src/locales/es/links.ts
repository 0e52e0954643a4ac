import type en from '@/locales/en/links';

export default {
  command: 'Ver relaciones',
  strength: {
    clear: 'Una relación clara',
    likely: 'Una relación probable',
    none: 'Sin relación clara',
    tooEarly: 'Aún es pronto para saberlo',
  },
  notCause: 'Que dos cosas vayan juntas no prueba que una cause la otra.',
  method: 'Se tienen en cuenta la tendencia, los días de la semana y cuántas cosas se comparan.',
  adjusted: 'promedios ajustados por día de la semana y tendencia',
  loggedOnly: 'en los días con ambos anotados',
  opensChart: 'Abre su gráfico',
  compare: 'Comparar con {{name}}',
  option: '{{option}} ({{name}})',
  slip: 'una recaída en {{name}}',
  ofOption: '{{option}}: {{headline}}',
  effect: {
    higher: 'sube',
    lower: 'baja',
    later: 'más tarde',
    earlier: 'más temprano',
    likelier: 'más probable',
    rarer: 'menos probable',
  },
  brief: {
    sameDay: {
      any: 'los días con {{name}}',
      more: 'con más {{name}}',
      higher: 'cuando sube {{name}}',
      later: 'cuando {{name}} se retrasa',
    },
    nextDay: {
      any: 'el día después de {{name}}',
      more: 'tras un día con más {{name}}',
      higher: 'el día después de que sube {{name}}',
      later: 'el día después de que {{name}} se retrasa',
    },
  },
  when: {
    sameDay: {
      any: 'Los días con {{name}}',
      higher: 'Los días en que sube {{name}}',
      later: 'Los días en que {{name}} se retrasa',
    },
    nextDay: {
      any: 'El día después de {{name}}',
      higher: 'El día después de que sube {{name}}',
      later: 'El día después de que {{name}} se retrasa',
    },
  },
  then: {
    higher: '{{name}} tiende a subir',
    lower: '{{name}} tiende a bajar',
    later: '{{name}} tiende a retrasarse',
    earlier: '{{name}} tiende a adelantarse',
    likelier: '{{name}} es más probable',
    rarer: '{{name}} es menos probable',
  },
  group_one: '{{name}}, {{count, figure}} día',
  group_other: '{{name}}, {{count, figure}} días',
  groups: {
    sameDay: { any: 'Con', none: 'Sin' },
    nextDay: { any: 'Después', none: 'El resto' },
    less: 'Menos',
    less_clock: 'Antes',
    all: 'Todos',
  },
  daysLogged_one: '{{count, figure}} día anotado',
  daysLogged_other: '{{count, figure}} días anotados',
  fewSlips: 'Muy pocas recaídas para saberlo',
  needs: {
    days_one: 'Falta {{count, figure}} día con ambos',
    days_other: 'Faltan {{count, figure}} días con ambos',
    any_one: 'Falta {{count, figure}} día con {{name}}',
    any_other: 'Faltan {{count, figure}} días con {{name}}',
    none_one: 'Falta {{count, figure}} día sin {{name}}',
    none_other: 'Faltan {{count, figure}} días sin {{name}}',
    unusual_one: 'Falta {{count, figure}} día en que {{name}} no sea lo habitual',
    unusual_other: 'Faltan {{count, figure}} días en que {{name}} no sea lo habitual',
  },
  empty: {
    early: {
      text_one:
        'Anota {{name}} {{count, figure}} día más, junto a tus otros seguimientos, para ver con qué se relaciona.',
      text_other:
        'Anota {{name}} {{count, figure}} días más, junto a tus otros seguimientos, para ver con qué se relaciona.',
    },
    none: {
      title: 'Nada destaca',
      text: 'Ningún seguimiento se relaciona con {{name}} más de lo que explicaría el azar.',
    },
    allTime: 'Mirar todo el historial',
  },
} satisfies typeof en;
