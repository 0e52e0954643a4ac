import type en from '@/locales/en/settings';

export default {
  tabs: {
    general: 'General',
    theme: 'Tema',
    units: 'Unidades',
    sync: 'Sincronización',
    privacy: 'Privacidad',
    data: 'Datos',
    weather: 'Clima',
    widgets: 'Widgets',
    links: 'Voz y enlaces',
    purchases: 'Compras',
    language: 'Idioma',
  },
  version: 'Notchbook {{version}}',
  change: 'cambiar ajuste',
  language: {
    system: 'Igual que este dispositivo',
    regionNote: 'Los números y las fechas siguen la región de tu dispositivo, elijas el idioma que elijas.',
  },
  general: {
    calendar: 'Días y semanas',
    dayStart: 'El día empieza a las',
    dayStartHint: 'Las entradas anteriores a esta hora cuentan para el día anterior. El historial se reagrupa.',
    midnight: 'Medianoche',
    weekStart: 'La semana empieza el',
    byRegion: 'Según la región ({{day}})',
  },
} satisfies typeof en;
