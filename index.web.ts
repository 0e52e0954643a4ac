// This bundle is small, so that SQLite's worker starts while the browser is still reading the rest of the app.

import { openEarly } from '@/platform/database/index.web';

openEarly();
// By then the page has run its other scripts, so the import has nothing to fetch.
document.addEventListener('DOMContentLoaded', () => void import('./register'));
