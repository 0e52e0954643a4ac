import { loadLinks } from '@/db/repos/links';

import { defineQuery } from './define';

export const linksQuery = defineQuery('links', loadLinks, { trackers: 'all' });
