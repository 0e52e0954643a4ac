import { router } from 'expo-router';

export const EXPORT_FORMATS = ['csv', 'json', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FORMAT_ICONS = { csv: 'grid', json: 'code-slash', pdf: 'document-text' } as const;

/** With a tracker, that one alone starts out ticked. */
export function openExport(format: ExportFormat, trackerId?: string): void {
  router.push({ pathname: '/export', params: { format, ...(trackerId && { tracker: trackerId }) } });
}
