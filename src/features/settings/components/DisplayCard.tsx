import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { THEMES } from '../../../data/settings';
import { LANGUAGES, type LocalizedText } from '../../../domain/language';
import { TEMPERATURE_UNITS } from '../../../domain/temperature';
import { useLanguage, useSetting } from '../../../shared/hooks/useAppState';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { SettingsCard } from '../../../shared/ui/SettingsCard';
import { ChoiceField } from './ChoiceField';

/** Not translated, so that each user can find their language in any interface language. */
const LANGUAGE_NAMES: LocalizedText = { en: 'English', zh: '简体中文' };

export function DisplayCard(): ReactElement {
  const { t } = useTranslation('settings');
  const saveSettings = useUpdateSettings();
  const currentLanguage = useLanguage();
  const currentTheme = useSetting('theme');
  const currentUnit = useSetting('unit');
  return (
    <SettingsCard title={t('display.title')}>
      <ChoiceField
        label={t('display.language')}
        values={LANGUAGES}
        getLabel={language => LANGUAGE_NAMES[language]}
        value={currentLanguage}
        onChange={language => saveSettings({ language })}
      />
      <ChoiceField
        label={t('display.theme')}
        values={THEMES}
        getLabel={theme => t(`display.themes.${theme}`)}
        value={currentTheme}
        onChange={theme => saveSettings({ theme })}
      />
      <ChoiceField
        label={t('display.unit')}
        values={TEMPERATURE_UNITS}
        getLabel={unit => `°${unit}`}
        value={currentUnit}
        onChange={unit => saveSettings({ unit })}
      />
    </SettingsCard>
  );
}
