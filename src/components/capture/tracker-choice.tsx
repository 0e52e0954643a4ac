import { matchSorter } from 'match-sorter';
import { useState, type ReactNode } from 'react';

import { Button, Chip, Column, Icon, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import type { LogPrefill } from '@/context/log-prefills';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext } from '@/hooks';
import { linkHost } from '@/lib/attachments/content';
import { isLoggable } from '@/lib/kinds';
import { trackersOnShow } from '@/lib/trackers/groups';
import { goBack, openNewTracker } from '@/operations/navigation';

const MOST_WITHOUT_SEARCH = 8;

/** Asks which tracker to log to when Quick Log is opened without one. */
export function TrackerChoice({ prefill, onPick }: { prefill: LogPrefill; onPick(id: string): void }): ReactNode {
  const { t, catalog } = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const [search, setSearch] = useState('');
  const trackers = trackersOnShow(catalog, showHidden).filter(isLoggable);
  const shown = search.trim() ? matchSorter(trackers, search.trim(), { keys: ['name'] }) : trackers;
  const { photos = [], texts = [] } = prefill;

  const pinned = (
    <>
      <Row gap="sm" wrap>
        {photos.length > 0 && <Chip icon="image" text={t('attachments.photos', { count: photos.length })} />}
        {texts.map((text, index) => (
          <Chip key={index} icon={linkHost(text) ? 'link' : 'document-text'} text={linkHost(text) ?? text} />
        ))}
      </Row>
      {trackers.length > MOST_WITHOUT_SEARCH && (
        <TextField
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          leading={<Icon name="search" size={18} />}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => shown.length > 0 && onPick(shown[0].id)}
        />
      )}
    </>
  );

  return (
    <Sheet
      isRoute
      width={440}
      title={t('attachments.pickTracker')}
      pinned={pinned}
      onClose={() => goBack('/trackers')}
      footer={<Button icon="add" label={t('common.newTracker')} onPress={() => openNewTracker(catalog)} />}
    >
      <Column>
        {shown.map(({ id, name, icon, color }) => (
          <ListRow key={id} title={name} icon={icon} color={color} onPress={() => onPick(id)} />
        ))}
        {shown.length === 0 && (
          <Text tone="supporting">{t(trackers.length > 0 ? 'common.noMatches' : 'attachments.noTrackers')}</Text>
        )}
      </Column>
    </Sheet>
  );
}
