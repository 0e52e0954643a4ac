/** Phones use the system's font. */
export const FONT_FAMILY: string | undefined = undefined;
