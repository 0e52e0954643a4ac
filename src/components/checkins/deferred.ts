export { EditCheckin, NewCheckin } from './checkin-editor';
export { CheckinPage, CheckinsTab } from './checkins-tab';
export { PastCheckin, RunCheckin } from './runner';
export { SharedCheckin } from './shared-checkin';
