import type { Web } from './types';

export const web: Web = {};
