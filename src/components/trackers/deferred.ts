export { DeletedScreen } from './deleted-screen';
export { GroupSheet } from './group-sheet';
export { MergeSheet } from './merge-sheet';
export { TrackerPage } from './tracker-page';
export { TrackersTab } from './trackers-tab';
