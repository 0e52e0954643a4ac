import { sum } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Tiles } from '@/components/editor/tiles';
import { Banner, Button, EmptyState, FailureBanner } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { asProblem } from '@/context/notices';
import { readPreference, setPreference, SHOW_HIDDEN, type Preference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isConcealed } from '@/lib/catalog/concealment';
import { livingTrackers } from '@/lib/catalog/values';
import { findCheckin, trackersOf } from '@/lib/checkins/checkins';
import { withPartner } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { hasFormula, isLocalOnly } from '@/lib/kinds';
import { MAX_NAME_LENGTH } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import { EXPORT_FORMATS, FORMAT_ICONS } from '@/operations/exporting';
import { goBack } from '@/operations/navigation';
import { runExport } from '@/operations/run-export';
import { entryCountsQuery } from '@/queries/entry-lists';
import type { Report } from '@/transfer/report';
import { MAX_REPORT_ROWS } from '@/transfer/report/content';

import { DateChoice, rangeOfDates, type Dates } from './date-choice';
import { FooterNote } from './footer-note';
import { ReportPreview } from './report-preview';
import { TrackerTicks, type Ticks } from './tracker-ticks';

const DAYS_A_YEAR = 365;

const REPORT_NAME: Preference<string> = { name: 'reportName', initial: '' };

const close = (): void => goBack('/settings/data');

export function ExportSheet(): ReactNode {
  const app = useApp();
  const formatContext = useFormatContext();
  const calendar = useCalendar();
  const { t, catalog } = formatContext;
  const { today } = calendar;
  const asked = useLocalSearchParams<{ format?: string; tracker?: string; checkin?: string }>();
  const checkin = findCheckin(catalog, asked.checkin);

  const [format, setFormat] = useState(EXPORT_FORMATS.find((known) => known === asked.format) ?? 'csv');
  const [dates, setDates] = useState<Dates>({ span: 'all', custom: { from: today - DAYS_A_YEAR + 1, to: today } });
  const [ticks, setTicks] = useState<Ticks>({});
  const [person, setPerson] = useState(readPreference(REPORT_NAME));
  const [withAppendix, setWithAppendix] = useState(false);
  const [report, setReport] = useState<Report>();
  const [failure, setFailure] = useState<Message>();

  const range = rangeOfDates(dates, today);
  // A formula's results are never stored, so a calculated tracker has no CSV rows.
  const offered = catalog.trackers.filter(
    (tracker) => !isConcealed(tracker) && (format !== 'csv' || !hasFormula(tracker)),
  );
  const hidden = catalog.trackers.filter(isConcealed).length;
  const askedIds = checkin
    ? idsOf(trackersOf(catalog, checkin))
    : asked.tracker &&
      idsOf(
        livingTrackers(catalog, [asked.tracker]).flatMap((one) => (format === 'pdf' ? withPartner(catalog, one) : one)),
      );
  const startsTicked = (tracker: Tracker): boolean => askedIds?.includes(tracker.id) ?? !isLocalOnly(tracker);
  const trackers = offered.filter((tracker) => ticks[tracker.id] ?? startsTicked(tracker));
  const counted = useLiveQuery(entryCountsQuery(catalog.trackers, range));
  const counts = counted.last?.data;
  const entries = sum(trackers, ({ id }) => counts?.get(id));
  const isReady = trackers.length > 0 && range.from <= range.to;

  function submit(): void {
    if (!isReady) return;
    setFailure(undefined);
    setPreference(REPORT_NAME, person);
    runExport(app, format, { trackers, checkin, range, formatContext, calendar, person, withAppendix }).then(
      (outcome) => (outcome === 'handedOver' ? close() : setReport(outcome)),
      (error: unknown) => setFailure(asProblem(error)),
    );
  }

  if (catalog.trackers.length === 0) {
    return (
      <Sheet isRoute title={t('exporting.title')} onClose={close}>
        <EmptyState
          compact
          icon="document-outline"
          title={t('exporting.empty.title')}
          text={t('exporting.empty.text')}
        />
      </Sheet>
    );
  }

  // A CSV has only rows of entries, so a tracker without any isn't in it.
  const empty = format === 'csv' && counts ? trackers.filter(({ id }) => !counts.get(id)).length : 0;
  const facts = [
    t('common.trackers', { count: trackers.length - empty }),
    counts && t('common.entries', { count: entries }),
    empty > 0 && t('exporting.trackers.empty', { count: empty }),
  ];
  const isPreviewed = format === 'pdf' && !app.services.printer.toPdf;
  return (
    <Sheet
      isRoute
      title={t('exporting.title')}
      width={560}
      onClose={close}
      onSubmit={submit}
      pinned={<FailureBanner failure={failure ?? counted.error} />}
      footer={
        <>
          <FooterNote>
            {trackers.length === 0 ? t('exporting.trackers.needed') : facts.filter(Boolean).join(' · ')}
          </FooterNote>
          <Button
            kind="main"
            size="large"
            label={t(isPreviewed ? 'exporting.preview.open' : `exporting.formats.${format}.action`)}
            disabled={!isReady}
            dataSet={{ autofocus: true }}
            onPress={submit}
          />
        </>
      }
    >
      <Field
        hideLabel
        label={t('exporting.format')}
        hint={t(`exporting.formats.${format}.holds`, { most: MAX_REPORT_ROWS })}
      >
        <Tiles
          label={t('exporting.format')}
          choices={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`exporting.formats.${value}.name`),
            icon: `${FORMAT_ICONS[value]}-outline` as const,
          }))}
          value={format}
          onChange={setFormat}
        />
      </Field>
      <DateChoice value={dates} onChange={setDates} />
      {format === 'pdf' && (
        <>
          <TextField
            label={t('exporting.report.person')}
            autoComplete="name"
            maxLength={MAX_NAME_LENGTH}
            value={person}
            onChangeText={setPerson}
          />
          <SwitchRow label={t('exporting.report.withAppendix')} value={withAppendix} onChange={setWithAppendix} />
        </>
      )}
      {hidden > 0 && (
        <Banner
          icon="eye-off"
          text={t('lock.hidden.leftOut', { count: hidden })}
          action={{ label: t('common.pages.showHidden'), onPress: () => setPreference(SHOW_HIDDEN, true) }}
        />
      )}
      <TrackerTicks
        trackers={offered}
        chosen={trackers}
        counts={counts}
        onTick={(more) => setTicks({ ...ticks, ...more })}
      />
      {report && <ReportPreview report={report} onClose={() => setReport(undefined)} />}
    </Sheet>
  );
}
