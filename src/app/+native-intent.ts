import { readSystemLink, systemLinks } from '@/platform/incoming/system-links';

/** Keeps files, shares and log links from the router, so that a link's secret never enters its history. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const link = readSystemLink(path);
  // The router asks about the first link while it renders, and React may start that render over.
  if (initial) systemLinks.setFirst(link);
  else if (link) systemLinks.post(link);
  if (!link) return path;
  return initial ? '/' : null;
}
