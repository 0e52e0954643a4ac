export const errorName = (error: unknown): string => (error instanceof DOMException ? error.name : '');

export function ignoreMissing(error: unknown): undefined {
  if (errorName(error) !== 'NotFoundError') throw error;
}

/** A browser reports a cancelled prompt and a failed check as the same error. */
export function ignoreRefusal(error: unknown): null {
  if (errorName(error) !== 'NotAllowedError') throw error;
  return null;
}
