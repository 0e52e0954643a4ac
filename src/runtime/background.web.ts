/** The browser runs nothing while the app is closed. */
export function registerBackgroundWork(): void {}
