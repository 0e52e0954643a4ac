export { TrackersTab as default } from '@/components/trackers/trackers-tab';
