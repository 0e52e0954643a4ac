import { render } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import { Profiler } from 'react';

const faults = new Set<string>();

const note = (...parts) => void faults.add(format(...parts));
console.error = note;
console.warn = note;
// React reports here what no boundary catches.
process.on('uncaughtException', note);

const HOLDS_TEXT = ['Text', 'TextInput'];

function noteUndrawable(node) {
  if (Array.isArray(node)) return node.forEach(noteUndrawable);
  if (!node) return;
  if (/^[a-z]/.test(node.type)) note(`<${node.type}> is a DOM element`);
  for (const child of node.children ?? []) {
    if (typeof child !== 'string') noteUndrawable(child);
    else if (!HOLDS_TEXT.includes(node.type)) note(`"${child}" is outside Text, in <${node.type}>`);
  }
}

/** The test renderer draws anything, where a phone crashes on a DOM element and on text outside `Text`. */
export function renderStrictly(element) {
  let drawn;
  const check = () => noteUndrawable(drawn?.toJSON());
  drawn = render(
    <Profiler id="app" onRender={check}>
      {element}
    </Profiler>,
  );
  check();
}

/** Throws what has gone wrong since the last call. */
export function throwFaults() {
  const found = [...faults];
  faults.clear();
  if (found.length > 0) throw new Error(found.join('\n\n'));
}
