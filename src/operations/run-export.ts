import type { App } from '@/context/app';
import { notify } from '@/context/notices';
import { fileName } from '@/lib/files/file-name';
import { DEFAULT_LOOK } from '@/lib/theme/looks';
import { buildTheme } from '@/lib/theme/palette';
import { isoDate } from '@/lib/time/days';
import type { Produce } from '@/platform/files/types';
import { writeCsv } from '@/transfer/export/csv';
import { writeJson } from '@/transfer/export/json';
import { makeReport, type Report } from '@/transfer/report';
import type { ReportJob } from '@/transfer/report/content';

import type { ExportFormat } from './exporting';
import { runLongWork } from './long-work';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf' };

/** Returns the report if this device can only preview and print it, or undefined if the export was cancelled. */
export async function runExport(
  { store, services: { files, printer } }: App,
  format: ExportFormat,
  order: Pick<ReportJob, 'trackers' | 'checkin' | 'range' | 'formatContext' | 'calendar' | 'person' | 'withAppendix'>,
): Promise<Report | 'handedOver' | undefined> {
  const { trackers, checkin, calendar, formatContext } = order;
  const title = `${trackers.length === 1 ? trackers[0].name : (checkin?.name ?? 'Notchbook')} ${isoDate(calendar.today)}`;
  const name = fileName(title, format);

  const made = await runLongWork('exporting.working', async (phaseOf) => {
    const progress = phaseOf(`exporting.formats.${format}.step`);
    const job: ReportJob = { ...order, store, progress, theme: buildTheme(DEFAULT_LOOK, false) };
    const prepare = (produce: Produce): ReturnType<typeof files.prepare> =>
      files.prepare({ name, mimeType: MIME_TYPES[format] }, (write) => produce(write).then(() => progress(1)));
    if (format !== 'pdf') return prepare((write) => (format === 'csv' ? writeCsv : writeJson)(job, write));

    const report = await makeReport(job, title, await printer.font());
    const bytes = await printer.toPdf?.(report.html, report.paper);
    return bytes ? prepare((write) => write(bytes)) : report;
  });
  if (typeof made !== 'function') return made;
  await made();
  notify({ text: formatContext.t('exporting.done', { name }) });
  return 'handedOver';
}
