import type { ReactNode } from 'react';

import { RadioList } from '@/components/ui/radio-list';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/app';
import { setLanguage } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import { LANGUAGE, setPreference, usePreference } from '@/context/preferences';
import { useT } from '@/hooks';
import { LANGUAGES, type Language } from '@/lib/text/locale';

/** Each language is named in itself, so that users can find theirs whatever the current language is. */
const OWN_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguageSettings(): ReactNode {
  const t = useT();
  const { device } = useServices();
  const chosen = usePreference(LANGUAGE);

  const choose = (language: Language | null): void => {
    setPreference(LANGUAGE, language);
    setLanguage(language, device.locale()).catch(notifyFailure);
  };

  return (
    <Section title={t('settings.tabs.language')} note={t('settings.language.regionNote')}>
      <RadioList
        label={t('settings.tabs.language')}
        choices={[
          { value: null, label: t('settings.language.system'), detail: OWN_NAMES[device.locale().language] },
          ...LANGUAGES.map((language) => ({ value: language, label: OWN_NAMES[language] })),
        ]}
        value={chosen}
        onChange={choose}
      />
    </Section>
  );
}
