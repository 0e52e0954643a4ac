import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { kindOf } from '@/lib/kinds';
import { previewFormat } from '@/lib/trackers/form/describe';
import { previewOf, type CheckedForm } from '@/lib/trackers/form/draft';
import { kindChangeProblem } from '@/lib/trackers/kind-change';
import { joinParts } from '@/lib/units/format';
import { loggedValuesQuery } from '@/queries/logged-values';

const MOST_EXAMPLES = 3;

/** How a tracker's commonest entries will read as the kind that the form has, or why they can't. */
export function KindChangePreview({ tracker, checked }: { tracker: Tracker; checked: CheckedForm }): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const logged = useLiveQuery(loggedValuesQuery(tracker)).last?.data;
  if (!logged) return null;

  const changed = previewOf(checked);
  const problem = kindChangeProblem(tracker, changed, logged, catalog);
  if (problem) return <Banner tone="warning" text={t(problem.key, problem.params)} />;

  const written = (as: Tracker, value: number): string => {
    const { entryParts, numberParts } = kindOf(as);
    return joinParts((entryParts ?? numberParts)(previewFormat(format, checked), as, value));
  };
  const examples = logged.values
    .filter(({ entries }) => entries > 0)
    .slice(0, MOST_EXAMPLES)
    .map(({ value, entries }) =>
      t('editor.readings.change.example', {
        before: written(tracker, value),
        after: written(changed, value),
        count: entries,
      }),
    );
  return (
    <Banner
      title={t('editor.readings.change.title')}
      text={[...examples, t('editor.readings.change.kept')].join('\n')}
    />
  );
}
