export { CellEditor } from './cell-editor';
export { MovePicker } from './move-picker';
