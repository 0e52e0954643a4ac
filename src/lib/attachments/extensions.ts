export const SOUND_EXTENSIONS: ReadonlyMap<string, string> = new Map([
  ['audio/mp4', '.m4a'],
  ['audio/wav', '.wav'],
]);
