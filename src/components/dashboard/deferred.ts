export { AddCardSheet } from './add-card-sheet';
export { FirstCard } from './first-card';
