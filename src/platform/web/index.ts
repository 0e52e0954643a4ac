import { axiosWeb } from './axios-web';
import type { Web } from './types';

// React Native's `Response` has no stream, so only XHR reports a download while it can still be stopped.
export const web: Web = axiosWeb({ adapter: 'xhr' });
