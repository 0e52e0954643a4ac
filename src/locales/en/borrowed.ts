// The few strings that the first screens take from features whose other strings load later.

export default {
  amounts: {
    oneOrTwo:
      '“{{first}} {{second}}” could be one number or two. Write {{first}}{{second}}, or {{first}} × {{second}}.',
  },
  attachments: {
    kinds: {
      photo: 'Photo',
      voice: 'Voice note',
      text: 'Text',
      link: 'Link',
      place: 'Location',
      weather: 'Weather',
      calendarNote: 'Calendar',
    },
    open: 'Open entry: {{kinds}}',
  },
  capture: { time: 'Time', goal: { label: 'Goal' } },
  checkins: {
    start: 'Start check-in',
    startShort: 'Start',
    startNamed: 'Start check-in: {{name}}',
    notDone: 'Not done yet',
    doneToday: 'Done today, {{time}}',
    lastDone: 'Last done {{when}}',
  },
  editor: {
    styles: { stepper: 'Stepper', tally: 'Tally', dial: 'Dial' },
    stars: 'Stars',
    facts: {
      sum: 'total',
      avg: 'average',
      meter: 'meter reading',
      goal: 'goal: {{goal}}',
      times_one: 'once',
      times_other: '{{count, figure}} times',
      stars_one: '{{count, figure}} star',
      stars_other: '{{count, figure}} stars',
      options_one: '{{count, figure}} option',
      options_other: '{{count, figure}} options',
    },
    options: { label: 'Options' },
  },
  importing: {
    row: {
      notAColor: '“{{text}}” isn’t a color.',
      notATime: '“{{text}}” isn’t a time of day.',
      notAnAnswer: '“{{text}}” isn’t yes or no.',
    },
  },
  links: { title: 'What goes with {{name}}', open: 'What goes with it' },
  lock: {
    reason: 'Unlock Notchbook',
    hiddenLocked: 'Hidden trackers are locked',
    hidden: { name: 'Hidden tracker', title: 'This tracker is hidden', text: 'Turn on Show Hidden to see it.' },
  },
  purchases: {
    locked: {
      unlimited: 'The free version holds {{limit}} trackers. Unlock more, or delete one to make room.',
      attachments: 'You’ve used your free try of weather and calendar. What it captured stays.',
      calculated: 'The free version makes one calculated field. Any that you have keep working.',
      connected: 'You’ve used your free connected tracker. It keeps working.',
      automations: 'You’ve used your free automation. It keeps working.',
    },
  },
  sources: { stale: 'Stale' },
  timers: {
    name: 'Timer',
    stopTimer: 'Stop timer',
    startTimer: 'Start timer',
    stopFor: 'Stop timer for {{name}}',
    startFor: 'Start timer for {{name}}',
  },
  units: { sized: '{{unit}} of {{size}}', stars: 'stars' },
};
