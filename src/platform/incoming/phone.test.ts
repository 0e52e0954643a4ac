import { expect, test, vi } from 'vitest';

import { redirectSystemPath } from '@/app/+native-intent';

import { incoming } from '.';

// Node cannot load the native libraries. Payloads are as expo-sharing's Kotlin builds them.
const shared = vi.hoisted(() => []);

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
vi.mock('expo-sharing', () => ({ getSharedPayloads: () => [...shared], clearSharedPayloads: () => shared.splice(0) }));
vi.mock('expo-file-system', () => {
  class Path {
    create() {}
    async copy() {}
  }
  return { File: Path, Directory: Path, Paths: {} };
});

async function parcelsAfter(payload, { withLink }) {
  shared.push(payload);
  if (withLink) redirectSystemPath({ path: 'notchbook://expo-sharing', initial: true });
  const parcels = [];
  incoming.listen({ onParcel: (parcel) => parcels.push(parcel) })();
  await new Promise((resolve) => setTimeout(resolve));
  return parcels;
}

test.each([true, false])('a share opens once, whether or not a link tells of it (%s)', async (withLink) => {
  const words = { shareType: 'text', mimeType: 'text/plain', value: 'Slept well' };
  expect(await parcelsAfter(words, { withLink })).toEqual([{ files: [], texts: ['Slept well'] }]);
  expect(shared).toEqual([]);
});

test('a shared CSV file is a file, although Android calls it text', async () => {
  const csv = { shareType: 'text', mimeType: 'text/csv', value: 'content://downloads/7' };
  expect(await parcelsAfter(csv, { withLink: true })).toMatchObject([{ files: [{ mimeType: 'text/csv' }], texts: [] }]);
});
