import type en from '@/locales/en/palette';

export default {
  title: 'Buscar o anotar',
  placeholder: 'Busca, anota o da una orden',
  results: 'Resultados',
  groups: {
    whichTracker: '¿En qué seguimiento?',
    recent: 'Seguimientos recientes',
    commands: 'Pantallas y comandos',
    entries: 'Entradas',
    checkinNotes: 'Notas de rutinas',
    newestEntries: 'Últimas {{most}} entradas · afina con otra palabra',
  },
  log: 'Anotar {{value}} en {{tracker}}',
  withNote: 'Nota: {{note}}',
  create: 'Crear «{{name}}»',
  atLimit: 'Requiere seguimientos ilimitados',
  setUp: 'Configurarlo en el editor…',
  tryLogging: 'Para anotar, escribe algo como «{{tracker}} 2 ayer a las 7».',
  tryCreating: 'Para crear un seguimiento, escribe algo como «Fruta en raciones».',
  keys: '↑↓ mover · {{enter}} elegir · Esc cerrar',
} satisfies typeof en;
