import { LANGUAGES, type Language } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components';
import { useLanguage, usePreferences } from '@/stores/preferences';

export function LanguageChips({
  onChosen,
}: {
  onChosen?: (language: Language) => void;
}): ReactNode {
  const { t } = useTranslation('identity');
  const choices = LANGUAGES.map((lng) => ({ value: lng, label: t('language.ownName', { lng }) }));
  return (
    <Chips<Language>
      label={t('language')}
      choices={choices}
      value={useLanguage()}
      onChange={(language) => {
        usePreferences.setState({ language });
        onChosen?.(language);
      }}
    />
  );
}
