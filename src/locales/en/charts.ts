export default {
  types: {
    trend: 'Trend',
    streak: 'Streak',
    comparison: 'Comparison',
    distribution: 'Distribution',
    heatmap: 'Heatmap',
    map: 'Map',
  },
  allTime: 'All time',
  previous: { week: 'Previous week', month: 'Previous month', year: 'Previous year' },
  next: { week: 'Next week', month: 'Next month', year: 'Next year' },
  streak: {
    length: {
      day_one: '{{count, figure}} day',
      day_other: '{{count, figure}} days',
      week_one: '{{count, figure}} week',
      week_other: '{{count, figure}} weeks',
      month_one: '{{count, figure}} month',
      month_other: '{{count, figure}} months',
    },
    inARow: {
      day_one: 'day in a row',
      day_other: 'days in a row',
      week_one: 'week in a row',
      week_other: 'weeks in a row',
      month_one: 'month in a row',
      month_other: 'months in a row',
    },
  },
};
