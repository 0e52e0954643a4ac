export default {
  title: 'Add to each entry',
  details: {
    place: 'Where you were, for the map',
    weather: 'From your own weather address',
    calendarNote: 'The events you were in',
  },
  calendarElsewhere: 'Added to entries you log on your phone',
  access: {
    freeTry: 'Location is free. You can try weather and calendar on one entry.',
    locked: 'Location is free. Weather and calendar come with Attachments.',
  },
  ask: {
    location: {
      title: 'Use your location?',
      reason:
        'Notchbook looks it up only when you log a tracker that asks for location or weather. Places stay on your devices and in your sync folder. Your weather source gets your place rounded to about a kilometer.',
    },
    calendar: {
      title: 'Read your calendar?',
      reason:
        'When you log a tracker that asks for it, Notchbook notes the titles of the events under way. It never changes your calendar.',
    },
  },
  obstacles: {
    locked: {
      title: 'The free try is used',
      text: 'Entries are saved without weather and calendar.',
      fix: 'See Purchases',
    },
    address: {
      title: 'Weather needs an address',
      text: 'Entries logged on this device are saved without it.',
      fix: 'Set up weather',
    },
    location: {
      title: 'Location isn’t allowed',
      text: 'Entries logged on this device are saved without a place or local weather.',
      fix: 'Allow location',
    },
    calendar: {
      title: 'Calendar isn’t allowed',
      text: 'Entries logged on this device are saved without your events.',
      fix: 'Allow calendar',
    },
  },
  around: 'At the time',
  addWeather: 'Add weather',
  awaited: 'Waiting for the weather',
  awaitedDetail: 'Tried for an hour after the entry. You can also type it.',
  spendsTry: 'Saving this uses your free try of Attachments.',
  temperature: 'Temperature',
  sky: 'Sky (optional)',
  outOfRange: 'Enter a temperature between {{min}} and {{max}}.',
  showIn: 'Show weather in',
  skies: {
    clear: 'Clear',
    partlyCloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    fog: 'Fog',
    rain: 'Rain',
    snow: 'Snow',
    storm: 'Storm',
  },
  source: {
    title: 'Weather source',
    intro:
      'Notchbook has no weather service of its own. Give it the address of your weather station, or of a service you choose that answers in JSON or XML.',
    alsoInSettings: 'You can change it later in Settings, under Weather.',
    inUse: 'Trackers with Weather turned on read this address after each entry.',
    privacy: 'The address can hold a key, so it stays on this device. It isn’t synced, backed up or exported.',
    address: 'Weather address',
    addressHint: '{lat} and {lon} are replaced by where you are, rounded to two decimals.',
    read: 'Read address',
    temperature: 'Which number is the temperature?',
    unit: 'That number is in',
    readsSky: 'Read the sky too',
    skyHint: 'From words such as “light rain”, or a WMO code',
    conditions: 'Which field describes the sky?',
    readNow: 'This is what an entry would get now.',
    readElsewhere: 'This sample is for Greenwich, London. Entries will use where you are.',
    save: 'Use this address',
    change: 'Change or test',
    remove: 'Remove',
    removed: 'Weather address removed',
    unbelievable: 'That can’t be the air’s temperature. Check the number and its unit.',
    noPlace: 'This address needs to know where you are.',
  },
};
