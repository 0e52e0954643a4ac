export { TrackerPage as default } from '@/components/trackers/tracker-page';
