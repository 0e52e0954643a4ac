export { EditSource, NewSource } from './source-routes';
export { SourcesScreen } from './sources-screen';
