import { router } from 'expo-router';

export const EXPORT_FORMATS = ['csv', 'json', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FORMAT_ICONS = { csv: 'grid', json: 'code-slash', pdf: 'document-text' } as const;

/** With a tracker's or check-in's id, only that tracker or that check-in's start out ticked. */
export function openExport(format: ExportFormat, of?: { tracker?: string; checkin?: string }): void {
  router.push({ pathname: '/export', params: { format, ...of } });
}
