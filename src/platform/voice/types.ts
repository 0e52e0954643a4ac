import type { Permission } from '@/platform/permissions/types';

/** In a format that phones and computers both play. */
export interface VoiceNote {
  bytes: Uint8Array;
  mimeType: 'audio/mp4' | 'audio/wav';
  durationSec: number;
}

export interface Recording {
  /** How long it has run, and how loud it is now: 0 decibels is the loudest. */
  progress(): { seconds: number; decibels: number };
  /** Call it once, even to throw the recording away: it lets go of the microphone. */
  stop(): Promise<VoiceNote>;
}

export interface Voice {
  permission: Permission;
  record(): Promise<Recording>;
}
