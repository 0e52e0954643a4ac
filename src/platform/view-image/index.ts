import type { ViewImage } from './types';

export const viewImage: ViewImage = {};
