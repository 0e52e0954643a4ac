// Characters that some file systems reject, that break file URIs, or that reverse the text direction.
const UNSAFE = /[\u0000-\u001f\u007f-\u009f<>:"/\\|?*#%\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// At four bytes a character, this leaves room for an extension within the usual 255 bytes.
const MOST_CHARACTERS = 60;

/** A name that every file system takes, from the user's own words. */
export function fileName(words: string, extension: string): string {
  const spaced = words.normalize('NFC').replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const stem = [...spaced.replace(/^[ .~-]+/, '')]
    .slice(0, MOST_CHARACTERS)
    .join('')
    .replace(/[ .]+$/, '')
    .replace(RESERVED_ON_WINDOWS, '$&_');
  return `${stem || 'Notchbook'}.${extension}`;
}
