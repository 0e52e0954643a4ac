import { readSystemLink, systemLinks } from '@/platform/incoming/system-links';

/** Keeps files, shares and log links from the router, so that a link's secret never enters its history. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const link = readSystemLink(path);
  if (!link) return path;
  systemLinks.post(link);
  return initial ? '/' : null;
}
