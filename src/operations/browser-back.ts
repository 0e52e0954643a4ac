// A phone's Back is the app's own already.

export const takeOverBack = (): (() => void) => () => undefined;
