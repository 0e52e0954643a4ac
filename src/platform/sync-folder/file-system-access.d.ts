// The parts of Chromium's File System Access API that TypeScript's DOM library lacks.

interface FileSystemHandle {
  requestPermission(options: { mode: 'read' | 'readwrite' }): Promise<PermissionState>;
}

declare function showDirectoryPicker(options: { id: string; mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;

declare class FileSystemObserver {
  constructor(listener: () => void);
  observe(handle: FileSystemHandle): Promise<void>;
  disconnect(): void;
}
