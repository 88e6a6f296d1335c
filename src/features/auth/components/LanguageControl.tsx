import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { type Preferences, savePreferences, usePreferences } from '../../../session';
import { type Choice, SegmentedControl } from '../../../ui';

// Each language names itself, so that anyone can find their own.
const LANGUAGES: Choice<Preferences['language']>[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  return (
    <SegmentedControl
      label={t('common.language')}
      choices={LANGUAGES}
      value={usePreferences(state => state.language)}
      onChange={language => savePreferences(keyValueStorage, { language })}
    />
  );
}
