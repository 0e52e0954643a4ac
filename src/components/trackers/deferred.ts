export { Draggable } from '@/components/ui/reorderable/draggable';
