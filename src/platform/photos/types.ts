import type { IncomingFile } from '@/platform/file-picker/types';
import type { Permission } from '@/platform/permissions/types';

export interface Camera {
  permission: Permission;
  /** Empty when the user cancels. */
  take(): Promise<IncomingFile[]>;
}

export interface Photos {
  /** Null on a computer. */
  camera: Camera | null;
  /** The system's own picker, which needs no permission. Empty when the user cancels. */
  pick(most: number): Promise<IncomingFile[]>;
  /** Draws a picture afresh as an upright JPEG, shrunk to fit `longestSide`. Rejects what it cannot decode. */
  redraw(picture: Uint8Array, longestSide: number): Promise<Uint8Array>;
}
