// A phone's Back button already goes through the navigator, which asks an edited form first.

export const guardBrowserBack = (): void => undefined;
