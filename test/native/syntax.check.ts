import { describe, expect, test } from 'vitest';
import Parser from 'web-tree-sitter';

import { MAIN_ACTIVITY, sourcesEndingIn, textOf } from './files';

await Parser.init();

async function parserFor(language) {
  const parser = new Parser();
  parser.setLanguage(await Parser.Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`));
  return parser;
}

function faultsIn(node) {
  if (node.type === 'ERROR' || node.isMissing) return [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 60)}`];
  if (!node.hasError) return [];
  const inside = node.children.flatMap(faultsIn);
  return inside.length > 0 ? inside : [`line ${node.startPosition.row + 1}: unfinished ${node.type}`];
}

describe.each([
  ['swift', '.swift', 'func broken( { let = }', await parserFor('swift')],
  ['kotlin', '.kt', 'fun broken( { val = }', await parserFor('kotlin')],
])('%s', (_, ending, broken, parser) => {
  test('a broken file is noticed', () => expect(faultsIn(parser.parse(broken).rootNode)).not.toEqual([]));
  test.each(sourcesEndingIn(ending))('%s parses', (path) => {
    expect(faultsIn(parser.parse(textOf(path)).rootNode)).toEqual([]);
  });
});

test('the main activity parses, with all that the plugins add to it', async () => {
  expect(faultsIn((await parserFor('kotlin')).parse(textOf(MAIN_ACTIVITY)).rootNode)).toEqual([]);
});
