import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppProvider } from '@/components/startup/app-provider';
import { Button, EmptyState, FailureBanner, ListCard, loadIcons, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { SPACE } from '@/constants/tokens';
import { ServicesContext, type App } from '@/context/app';
import { asProblem } from '@/context/notices';
import { themedStyles, useFormatContext } from '@/hooks';
import { findCheckin } from '@/lib/checkins/checkins';
import { neededBy, subjectsOf, type WidgetKind } from '@/lib/surfaces/subjects';
import { Problem } from '@/lib/text/problem';
import type { Services } from '@/platform/types';
import { openApp } from '@/runtime/open-app';

interface SubjectsProps {
  kind: WidgetKind;
  /** Null where there is nothing to pick yet. */
  onPick(subjectId: string | null): void;
}

function Subjects({ kind, onPick }: SubjectsProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const subjects = subjectsOf(format, kind);
  if (subjects.length === 0) {
    const lack = neededBy(kind);
    return (
      <EmptyState icon="apps-outline" title={t(`widgets.blank.${lack}.title`)} text={t(`widgets.blank.${lack}.text`)}>
        <Button kind="main" label={t('widgets.gallery.add')} onPress={() => onPick(null)} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="heading" level={1}>
        {t(`widgets.kinds.${kind}.name`)}
      </Text>
      <Text tone="supporting">{t('widgets.choose')}</Text>
      <ListCard>
        {subjects.map(({ id, name }) => {
          const tracker = catalog.trackerById.get(id);
          const icon = (tracker ?? findCheckin(catalog, id))?.icon ?? 'apps';
          return <ListRow key={id} title={name} icon={icon} color={tracker?.color} onPress={() => onPick(id)} />;
        })}
      </ListCard>
    </>
  );
}

function Page({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.page}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

/** What Android shows when a widget is placed or edited. It is a window of its own, outside the app's routes. */
export function WidgetSetup({ services, ...picking }: SubjectsProps & { services: Services }): ReactNode {
  const [opened, setOpened] = useState<App | Problem>();
  useEffect(() => {
    const opening = Promise.all([openApp(services).catch(asProblem), loadIcons().catch(asProblem)]);
    void opening.then(([app]) => setOpened(app));
  }, [services]);
  if (!opened) return null;
  const app = opened instanceof Problem ? null : opened;
  return (
    <ServicesContext value={services}>
      <AppProvider app={app}>
        <Page>{opened instanceof Problem ? <FailureBanner failure={opened} /> : <Subjects {...picking} />}</Page>
      </AppProvider>
    </ServicesContext>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  content: { gap: SPACE.md, padding: SPACE.lg },
}));
