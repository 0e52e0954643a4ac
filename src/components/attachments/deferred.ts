export { CaptureBadge } from '@/components/surroundings/capture-badge';
