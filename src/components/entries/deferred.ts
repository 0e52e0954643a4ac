export { CellEditor } from './cell-editor';
