import type { DeviceSources } from './types';

export const deviceSources: DeviceSources = {};
