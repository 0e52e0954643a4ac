export default {
  readAs: 'Read as {{amount}}',
  notANumber: '“{{text}}” isn’t a number.',
  twoReadings:
    'That’s two readings, and this tracker holds one. A tracker named Blood pressure holds both. To divide, start with =.',
  weightAndReps:
    'That’s a weight and reps, and this tracker holds one number. One named like “Bench kg x reps” holds both. To multiply, use *.',
  range: 'That’s a range. Type one number, or put spaces around the minus to subtract.',
  unknownUnit: '“{{text}}” isn’t a unit that Notchbook knows.',
  wontConvert: 'Can’t convert {{from}} to {{to}}.',
  takesNoUnit: 'This takes a plain number, not {{from}}.',
  unitsMultiplied: 'Multiply or divide by a plain number, without a unit.',
  dividedByZero: 'Can’t divide by zero.',
  unfinished: 'That sum is missing a number or a sign.',
  tooLong: 'That’s too long to be a number.',
};
