export default {
  problem: {
    numberMissing: 'Enter a value.',
    tooLarge: 'That number is too large.',
    wrongUnit: 'That unit doesn’t convert to the one {{tracker}} uses.',
    between: 'Enter a value from {{min}} to {{max}}.',
    atLeast: 'Enter {{min}} or more.',
    atMost: 'Enter {{max}} or less.',
    answerMissing: 'Choose Yes or No.',
    ratingMissing: 'Choose a rating from 1 to {{max}}.',
    optionMissing: 'Choose an option.',
    colorMissing: 'Choose a color.',
    textMissing: 'Write something to log.',
    textTooLong: 'Use {{max, figure}} characters or fewer.',
    readOnly: '{{tracker}} fills itself in, so it takes no entries.',
    trackerGone: 'That tracker was deleted.',
  },
};
