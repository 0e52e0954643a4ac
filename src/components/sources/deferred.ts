export { SourceCard } from './source-card';
