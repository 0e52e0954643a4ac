// A device signs its edits under a new name each time the app starts. Otherwise a copy of its data, such as a browser
// profile on a second computer, would sign as the original does, and one's edits would silently replace the other's.

export const signerFor = (deviceId: string, runId: string): string => `${deviceId}.${runId}`;

/** The device behind a stamp or an edit's signature. */
export const deviceOf = (signer: string): string => signer.replace(/\.\w+/, '');
