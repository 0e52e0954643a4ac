export default {
  tabs: {
    general: 'General',
    theme: 'Theme',
    units: 'Units',
    sync: 'Sync',
    privacy: 'Privacy',
    data: 'Data',
    weather: 'Weather',
    widgets: 'Widgets',
    links: 'Voice and links',
    purchases: 'Purchases',
    language: 'Language',
  },
  version: 'Notchbook {{version}}',
  change: 'Change Setting',
  language: {
    system: 'Same as this device',
    regionNote: 'Numbers and dates follow your device’s region, whichever language you pick.',
  },
  general: {
    calendar: 'Days and weeks',
    dayStart: 'Day starts at',
    dayStartHint: 'Entries before this time count toward the day before. History regroups to match.',
    midnight: 'Midnight',
    weekStart: 'Week starts on',
    byRegion: 'By region ({{day}})',
  },
};
