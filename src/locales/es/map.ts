import type en from '@/locales/en/map';

export default {
  allTrackers: 'todos los seguimientos',
  summary_one: 'Mapa de {{subject}}: {{entries}} en una zona.',
  summary_other: 'Mapa de {{subject}}: {{entries}} en {{count, figure}} zonas.',
  summaryArea: '{{entries}} cerca de {{place}}.',
  summaryScattered: '{{entries}} en varios lugares, sobre todo cerca de {{place}}.',
  caption_one: '{{count, figure}} entrada con lugar',
  caption_other: '{{count, figure}} entradas con lugar',
  keys: 'Las flechas mueven el mapa, más y menos acercan y alejan, y 0 muestra todos los lugares.',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  fit: 'Mostrar todos los lugares',
  fitCircle: 'Mostrar el lugar',
  pick: 'Elige un punto del mapa',
  near: 'Cerca de {{place}}',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° O',
  credit: 'Natural Earth · GeoNames (CC BY)',
  columns: { near: 'Cerca de', entries: 'Entradas', latest: 'Última' },
  empty: {
    title: 'No hay lugares que mostrar',
    text: 'Aquí aparecen las entradas de este periodo que se anotaron con ubicación.',
    turnOn: 'Añadir el lugar a las entradas',
  },
} satisfies typeof en;
