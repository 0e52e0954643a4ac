import { appModule, finished, settle } from './support/background';
import { device } from './support/device';
import { ASSET, media } from './support/doubles/media';
import { inCache, received } from './support/doubles/storage';

const platform = (folder) => appModule(`platform/${folder}`);
const textOf = (bytes) => Buffer.from(bytes).toString();
const CSV = { name: 'días.csv', content: 'date,value' };

describe('the pickers', () => {
  test('give nothing when the user cancels', async () => {
    const { photos } = platform('photos');
    expect(await finished(platform('file-picker').filePicker.pick())).toBeNull();
    expect([await photos.pick(3), await photos.camera.take()]).toEqual([[], []]);
  });

  test('give a file that can be read in parts, and past its end', async () => {
    device.fileToPick = CSV;
    const file = await finished(platform('file-picker').filePicker.pick());
    expect(file).toMatchObject({ name: 'días.csv', size: 10 });
    expect([await file.read(), await file.read(5, 99), await file.read(99)].map(textOf)).toEqual([
      'date,value',
      'value',
      '',
    ]);
  });

  test('need a permission for the camera and none for the library', async () => {
    Object.assign(device, { grantsPermissions: false, fileToPick: { name: 'river.jpg', content: ASSET } });
    const { photos } = platform('photos');
    expect(await photos.camera.permission.status()).toBe('blocked');
    expect(await photos.pick(1)).toMatchObject([{ name: 'river.jpg', size: ASSET.length }]);
  });
});

describe('redrawing a photo', () => {
  test.each([
    [
      { width: 3000, height: 4000 },
      { width: 750, height: 1000 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('fits %j, and leaves nothing in memory or on disk', async (picture, saved) => {
    media.picture = picture;
    expect(await platform('photos').photos.redraw(ASSET, 1000)).toHaveLength(ASSET.length);
    expect([media.saved, media.held, inCache()]).toEqual([saved, 0, []]);
  });

  test('that can’t be decoded fails, and leaves no copy', async () => {
    await expect(platform('photos').photos.redraw(new Uint8Array(), 1000)).rejects.toThrow('Could not load');
    expect(inCache()).toEqual([]);
  });
});

describe('a voice note', () => {
  test('has its length, and lets go of the microphone and its file', async () => {
    const recording = await platform('voice').voice.record();
    await settle(2500);
    expect(recording.progress()).toEqual({ seconds: 2.5, decibels: -20 });
    const { bytes, ...note } = await recording.stop();
    expect([textOf(bytes), note]).toEqual(['sound', { mimeType: 'audio/mp4', durationSec: 2.5 }]);
    expect([media.held, media.allowsRecording, inCache()]).toEqual([0, false, []]);
  });

  test('that can’t start during a call lets go too', async () => {
    media.isOnCall = true;
    await expect(platform('voice').voice.record()).rejects.toThrow('Failed to prepare');
    expect([media.held, media.allowsRecording]).toEqual([0, false]);
  });
});

test('a PDF is read and its file removed, and its font needs nothing from outside', async () => {
  const { printer } = platform('printer');
  expect([textOf(await printer.toPdf('<p>Año</p>', { width: 595, height: 842 })), inCache()]).toEqual([
    '<p>Año</p>',
    [],
  ]);
  expect(await printer.font()).toBe(`data:font/woff2;base64,${ASSET.toString('base64')}`);
});

test('a captured view is read, whether the library gives an address or a bare path', async () => {
  expect((await platform('view-image').viewImage.capture({})).bytes).toHaveLength(ASSET.length);
});

describe('sharing out', () => {
  test('hands over the newest file of a name', async () => {
    const share = (text) =>
      platform('files').files.handOver({ name: 'a.csv', mimeType: 'text/csv', bytes: Buffer.from(text) });
    await finished(share('a longer one'));
    await finished(share('short'));
    expect(device.shared.map(({ name, content }) => [name, textOf(content)])).toEqual([
      ['a.csv', 'a longer one'],
      ['a.csv', 'short'],
    ]);
  });

  test('keeps no half-written backup', async () => {
    const { safetyBackups } = platform('files').files;
    const half = (write) => write(Buffer.from('half')).then(() => Promise.reject(new Error('ENOSPC')));
    await expect(safetyBackups.write('backup.zip', half)).rejects.toThrow('ENOSPC');
    expect(await safetyBackups.list()).toEqual([]);
  });
});

describe('what comes in', () => {
  const startWith = (path) => appModule('app/+native-intent').redirectSystemPath({ path, initial: true });

  async function heard() {
    const all = [];
    const hear = (one) => all.push(one);
    const stop = platform('incoming').incoming.listen({ onLink: hear, onContent: hear, onFailure: hear });
    await settle();
    stop();
    return all;
  }

  test('the first link is heard once however often the router starts over, and again in a new window', async () => {
    for (const renders of [3, 1]) {
      for (let render = 0; render < renders; render++) startWith('notchbook://log?tracker=Water&secret=s');
      expect(await heard()).toEqual(['tracker=Water&secret=s']);
    }
    expect(await heard()).toEqual([]);
  });

  test.each([true, false])('a share opens once, whether or not a link tells of it (%s)', async (withLink) => {
    device.sharedIn = [{ shareType: 'text', mimeType: 'text/plain', value: 'Slept well' }];
    if (withLink) startWith('notchbook://expo-sharing');
    expect([await heard(), device.sharedIn]).toEqual([[{ files: [], texts: ['Slept well'] }], []]);
  });

  test.each(['text/csv', 'text/plain'])(
    'a file shared as %s is a file, and outlasts the library’s copy',
    async (mimeType) => {
      device.sharedIn = [{ shareType: device.platform === 'ios' ? 'file' : 'text', mimeType, value: received(CSV) }];
      const [{ files, texts }] = await heard();
      expect([files[0].mimeType, textOf(await files[0].read()), texts]).toEqual([mimeType, CSV.content, []]);
    },
  );
});
