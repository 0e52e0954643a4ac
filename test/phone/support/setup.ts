// As it loads, Testing Library swaps the fake clock for a new one. React's scheduler must load later, or it would
// wait on the old clock for ever.
import '@testing-library/react-native/build/helpers/timers';
// SQLite needs WebAssembly, which is about to be taken away.
import 'node-sqlite3-wasm';

import './faults';
import './native-modules';
import './hermes';
