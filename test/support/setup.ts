import { afterAll } from 'vitest';

import { removeTemporaryDatabases } from './temporary-databases';

// Vitest ends its workers without an exit event.
afterAll(removeTemporaryDatabases);
