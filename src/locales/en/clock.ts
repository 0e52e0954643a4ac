export default {
  example: 'Bedtime',
  current: 'the current time',
  choose: 'Choose a time',
  notATime: 'That isn’t a time of day. Try 7:15 am or 23:30.',
  missing: 'Enter a time.',
  instead: '{{time}} instead',
  hint: 'Type a time, like {{example}} or 2330',
  changeDay: 'Change the day: {{when}}',
  overnight: 'Runs past midnight',
  overnightHint: 'A time after midnight counts for the evening before, as a bedtime does.',
};
