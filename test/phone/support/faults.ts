import { format } from 'node:util';

const faults = new Set<string>();

const note = (...parts) => void faults.add(format(...parts));
console.error = note;
console.warn = note;
// React reports here what no boundary catches.
globalThis.reportError = note;

const HOLDS_TEXT = ['Text', 'TextInput'];

/** The test renderer draws anything. A phone crashes on a DOM element, and on text outside `Text`. */
export function noteUndrawable(node) {
  if (Array.isArray(node)) return node.forEach(noteUndrawable);
  if (!node) return;
  if (/^[a-z]/.test(node.type)) note(`<${node.type}> is a DOM element`);
  for (const child of node.children ?? []) {
    if (typeof child !== 'string') noteUndrawable(child);
    else if (!HOLDS_TEXT.includes(node.type)) note(`"${child}" is outside Text, in <${node.type}>`);
  }
}

/** Throws what has gone wrong since the last call. */
export function throwFaults() {
  const found = [...faults];
  faults.clear();
  if (found.length > 0) throw new Error(found.join('\n\n'));
}
