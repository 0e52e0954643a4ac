export { Draggable as Reorderable } from './draggable';
