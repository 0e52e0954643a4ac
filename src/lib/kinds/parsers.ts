export { amountInput } from '@/lib/capture/amount-input';
export { readColor } from '@/lib/capture/colors';
export { bareWord, bestNamed } from '@/lib/phrases/log-names';
export { inFigures } from '@/lib/phrases/number-words';
export { closestTime, readTimes } from '@/lib/time/read-time';
export { readAmount } from '@/lib/units/read-amount';
