import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { LANGUAGES } from '../../features/accounts/profile';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useSettingsStore } from '../../store/settingsStore';
import { useTheme } from '../../theme/useTheme';

const OPTIONS = LANGUAGES.map(value => ({ value, title: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow
      icon={Languages}
      title={t('language')}
      options={OPTIONS}
      value={useTheme().language}
      onChange={language => useSettingsStore.setState({ language })}
    />
  );
}
