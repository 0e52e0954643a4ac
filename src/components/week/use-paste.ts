/** A phone has no paste event. Its menu reads the clipboard instead. */
export const usePaste: (onPaste: (text: string) => void) => void = () => undefined;
