export { SourceCard } from './source-card';
export { EditSource, NewSource } from './source-routes';
export { SourcesScreen } from './sources-screen';
