import { useState, type ReactNode } from 'react';

import { Banner, ListCard, Row, Segmented } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/app';
import { useT } from '@/hooks';
import { WIDGET_KINDS } from '@/lib/surfaces/subjects';
import type { WidgetSize } from '@/lib/surfaces/tree';

import { WidgetCard } from './widget-card';

const SIZES: WidgetSize[] = ['small', 'medium'];

const GUIDES = [
  { name: 'iphone', icon: 'logo-apple', system: 'ios' },
  { name: 'android', icon: 'logo-android', system: 'android' },
  { name: 'watch', icon: 'watch', system: 'ios' },
  { name: 'siri', icon: 'mic', system: 'ios' },
] as const;

export function WidgetGallery(): ReactNode {
  const t = useT();
  const { device, surfaces } = useServices();
  const [size, setSize] = useState<WidgetSize>('small');
  return (
    <>
      {!surfaces && (
        <Banner icon="phone-portrait" title={t('widgets.gallery.onPhone')} text={t('widgets.gallery.onPhoneText')} />
      )}
      <Section title={t('widgets.gallery.title')} note={t('widgets.gallery.privacy')}>
        <Segmented
          label={t('widgets.gallery.size')}
          choices={SIZES.map((value) => ({ value, label: t(`widgets.gallery.${value}`) }))}
          value={size}
          onChange={setSize}
        />
        <Row wrap gap="md">
          {WIDGET_KINDS.map((kind) => (
            <WidgetCard key={kind} kind={kind} size={size} />
          ))}
        </Row>
      </Section>
      <Section title={t('widgets.gallery.howTo')}>
        <ListCard>
          {GUIDES.filter(({ system }) => !surfaces || system === device.platform).map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`widgets.guides.${name}.title`)}
              detail={t(`widgets.guides.${name}.text`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
