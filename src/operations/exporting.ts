import { router } from 'expo-router';

export const EXPORT_FORMATS = ['csv', 'json', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FORMAT_ICONS = { csv: 'grid', json: 'code-slash', pdf: 'document-text' } as const;

/** Given a tracker or check-in, only that tracker or the check-in's trackers are selected at first. */
export function openExport(format: ExportFormat, of?: { tracker?: string; checkin?: string }): void {
  router.push({ pathname: '/export', params: { format, ...of } });
}
