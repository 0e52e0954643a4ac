// As it loads, Testing Library swaps the fake clock for a new one. React's scheduler must load later, or it would
// wait on the old clock for ever.
import '@testing-library/react-native/build/helpers/timers';

import './faults';
// These stand for native modules, where jest-expo has no double or an empty one. A service whose module has none is
// handed in, by app.tsx.
import './doubles/billing';
import './doubles/calendar';
import './doubles/health';
import './doubles/location';
import './doubles/media';
import './doubles/network';
import './doubles/notifications';
import './doubles/photo-library';
import './doubles/security';
import './doubles/sqlite';
import './doubles/storage';
import './doubles/system';
import './doubles/tasks';
import './doubles/time-zone';
// This comes last, since SQLite needs WebAssembly to load.
import './hermes';

expect.extend(jest.requireActual('@testing-library/react-native/matchers'));

// Each launch loads every module afresh, except the two that draw the app for the tests.
const [react, testingLibrary] = ['react', '@testing-library/react-native/pure'].map(jest.requireActual);
jest.doMock('react', () => react);
jest.doMock('@testing-library/react-native', () => testingLibrary);

// React records a stack for each element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 15;
