import type * as Native from './assist';

export const announce: typeof Native.announce = (text) =>
  (document as { ariaNotify?(text: string): void }).ariaNotify?.(text);

// `selectTextOnFocus` selects on a timer here, which can swallow a fast typist's first digit.
export const SELECT_ON_FOCUS: typeof Native.SELECT_ON_FOCUS = {
  onFocus: ({ currentTarget }) => (currentTarget as unknown as HTMLInputElement).select(),
};

export const KEEP_FIELD_FOCUS: typeof Native.KEEP_FIELD_FOCUS = { onMouseDown: (event) => event.preventDefault() };
