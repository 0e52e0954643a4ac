/** Phones use the system's font. */
export const FONT_FAMILY: string | undefined = undefined;

export const loadFont = async (): Promise<unknown> => undefined;
