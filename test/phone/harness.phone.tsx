import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { wait } from './support';
import { renderStrictly } from './support/faults';

/** Shows its children for a moment only, as a loading state does. */
function Briefly({ children }) {
  const [shows, setShows] = useState(false);
  useEffect(() => {
    setTimeout(setShows, 10, true);
    setTimeout(setShows, 20, false);
  }, []);
  return <View>{shows && children}</View>;
}

const Logs = () => console.error('Logged');

function Throws(): never {
  throw new Error('Thrown');
}

test.each([
  ['a DOM element', <div key="" />, '<div> is a DOM element'],
  ['text outside Text', 0, '"0" is outside Text'],
  ['a console error', <Logs key="" />, 'Logged'],
  ['an error that nothing catches', <Throws key="" />, 'Thrown'],
])('%s fails a test', async (_, fault, message) => {
  renderStrictly(<Briefly>{fault}</Briefly>);
  await expect(wait()).rejects.toThrow(message);
});

test('what Hermes lacks is missing here too', () => {
  expect([[].toSorted, Intl.ListFormat, globalThis.WebAssembly, globalThis.crypto].filter(Boolean)).toEqual([]);
});
