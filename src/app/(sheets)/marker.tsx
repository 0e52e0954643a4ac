import { deferred } from '@/components/startup/deferred';

export default deferred('MarkerSheet');
