export { EditUnit, NewUnit } from '@/components/units/unit-editor';

export { EditTracker, NewTracker } from './tracker-editor';
