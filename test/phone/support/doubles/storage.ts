import { device, type DeviceFile } from '../device';

jest.doMock('@react-native-async-storage/async-storage', () =>
  Object.assign(jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'), {
    __INTERNAL_MOCK_STORAGE__: device.asyncStorage,
  }),
);

// The library's own double keeps its files in memory, so the device keeps the library.
const fileSystem = () => (device.fileSystem ??= jest.requireActual('expo-file-system'));
jest.doMock('expo-file-system', fileSystem);

function put(folder, { name, content }: DeviceFile): string {
  const file = new (fileSystem().File)(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** Leaves a file in the app's cache, as pickers and encoders do, and gives its address. */
export const cached = (file: DeviceFile) => put(fileSystem().Paths.cache, file);

const RECEIVED = { ios: 'file:///Containers/Data/Application/app/Documents/Inbox', android: 'content://mail/files' };

/** Leaves a file where the system puts one that another app hands over, and gives its address. */
export const received = (file: DeviceFile) => put(RECEIVED[device.platform], file);

export const contentAt = (uri: string) => Buffer.from(new (fileSystem().File)(uri).bytesSync());

/** The names of what lies in the app's cache. */
export const inCache = (): string[] =>
  fileSystem()
    .Paths.cache.list()
    .map(({ name }) => name);

/** What the file picker and the photo picker answer. */
export async function pick() {
  const file = device.fileToPick;
  return { canceled: !file, assets: file && [{ uri: cached(file), name: file.name, fileName: file.name }] };
}

jest.doMock('expo-document-picker', () => ({ getDocumentAsync: pick }));

jest.doMock('expo-sharing', () => ({
  async shareAsync(uri) {
    if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
    device.shared.push({ name: fileSystem().Paths.basename(uri), content: contentAt(uri) });
  },
  getSharedPayloads: () => device.sharedIn,
  // The library deletes its copies too.
  clearSharedPayloads() {
    for (const { value } of device.sharedIn) if (value.startsWith('file:')) new (fileSystem().File)(value).delete();
    device.sharedIn = [];
  },
}));
