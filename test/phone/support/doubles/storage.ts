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

/** What the file picker and the photo picker answer. */
export async function pick() {
  const file = device.fileToPick;
  return { canceled: !file, assets: file && [{ uri: cached(file), name: file.name, fileName: file.name }] };
}

jest.doMock('expo-document-picker', () => ({ getDocumentAsync: pick }));

jest.doMock('expo-sharing', () => ({
  shareAsync: async (uri) =>
    void device.shared.push({ name: fileSystem().Paths.basename(uri), content: contentAt(uri) }),
  getSharedPayloads: () => [],
}));
