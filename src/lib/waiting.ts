/** With no time given, it only lets other tasks run. */
export const pause = (ms = 0): Promise<undefined> => new Promise((resolve) => setTimeout(() => resolve(undefined), ms));

/** The work's result, or undefined once the time is up. The work itself goes on. */
export const atMost = <T>(ms: number, work: Promise<T>): Promise<T | undefined> => Promise.race([work, pause(ms)]);
