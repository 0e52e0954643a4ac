export { EntryEditor } from './entry-editor';
export { QuickLog } from './quick-log';
