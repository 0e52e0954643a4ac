import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';

import { startWebServer } from '../../../test/support/web-server';
import { axiosWeb } from './axios-web';
import { web } from './index.web';

async function serving(answer) {
  const server = await startWebServer(answer);
  onTestFinished(server.stop);
  return server.url;
}

const refusal = (reading) => reading.then(JSON.stringify, ({ key }) => key.replace('sources.problem.', ''));

test.each([
  ['{"a":{"b":[1,2.5]}}', { a: { b: [1, 2.5] } }],
  ['\uFEFF 42\n', 42],
  [
    '<?xml version="1.0"?><now><temp unit="C">021.5</temp></now>',
    { now: { temp: { '@unit': 'C', '#text': '021.5' } } },
  ],
  ['<!DOCTYPE a [<!ENTITY n "7">]><a>&n;</a>', { a: '&n;' }],
])('reads %j', async (body, tree) => {
  expect(await web.read(await serving((_, response) => response.end(body)))).toEqual(tree);
});

test.each([
  [200, '', 'unreadable'],
  [200, '{"a": 12', 'unreadable'],
  [200, '<a><b>12', 'unreadable'],
  [200, '<!DOCTYPE html><html><body>12</body></html>', 'webPage'],
  [401, '{"a":1}', 'status'],
])('refuses %i with %j', async (status, body, reason) => {
  expect(await refusal(web.read(await serving((_, response) => response.writeHead(status).end(body))))).toBe(reason);
});

test.each(['utf8', 'latin1'])('reads accents and degrees in %s', async (encoding) => {
  const url = await serving((_, response) => response.end('<máxima>21,5°C</máxima>', encoding));
  expect(await web.read(url)).toEqual({ máxima: '21,5°C' });
});

test('only http and https are asked for', async () => {
  let requests = 0;
  const url = await serving((_, response) => response.end(String(++requests)));
  for (const address of ['', 'http://', 'data:,1', url.replace('http', 'ftp'), url.replace('http://', '')]) {
    expect(await refusal(web.read(address))).toBe('address');
  }
  expect(await web.read(` ${url} `)).toBe(1);
});

test('an external entity is never fetched', async () => {
  const paths: unknown[] = [];
  const url = await serving((request, response) => {
    paths.push(request.url);
    response.end(`<!DOCTYPE a [<!ENTITY n SYSTEM "${url}/entity">]><a>&n;</a>`);
  });
  expect(await refusal(web.read(url))).toBe('unreadable');
  expect(paths).toEqual(['/']);
});

test.each([
  ['of no stated length', {}],
  ['that states its length', { 'Content-Length': 1e10 }],
])('an endless download %s is cut off', async (_, headers) => {
  const chunk = Buffer.alloc(65_536, ' ');
  let sent = 0;
  let closed = false;
  const url = await serving((request, response) => {
    if (request.url === '/closed') return response.end(String(closed));
    response.writeHead(200, headers).on('close', () => (closed = true));
    const pour = () => {
      do sent += chunk.length;
      while (response.write(chunk));
    };
    response.on('drain', pour);
    pour();
  });
  expect(await refusal(web.read(url))).toBe('tooLarge');
  // Left open, the connection would last until garbage collection.
  for (let asked = 0; !(await web.read(`${url}/closed`)); asked++) expect(asked).toBeLessThan(10);
  expect(sent).toBeLessThan(30_000_000);
});

test('the limit counts bytes as unpacked', async () => {
  const packed = gzipSync(`${' '.repeat(5_000_000)}1`);
  const url = await serving((_, response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(packed));
  expect(await refusal(web.read(url))).toBe('tooLarge');
});

test.each([
  ['never starts', () => undefined],
  ['never ends', (_, response) => response.write('1')],
])('an answer that %s times out', async (_, answer) => {
  expect(await refusal(axiosWeb({ adapter: 'fetch', seconds: 0.2 }).read(await serving(answer)))).toBe('timeout');
});

test('a server that drops every request is unreachable, not one that refuses browsers', async () => {
  expect(await refusal(web.read(await serving((request) => request.destroy())))).toBe('unreachable');
});
