import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/organisms/ChoiceRow';
import { listTranslationIds, TRANSLATIONS } from '../../../features/quran/editions';
import { useTranslationChoice } from '../../../hooks/useTranslationChoice';
import { LANGUAGE_NAMES } from '../../../i18n/languageNames';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { useTheme } from '../../../theme/useTheme';

export function TranslationRow(): ReactElement {
  const { t } = useTranslation('quran');
  const { language } = useTheme();
  const options = listTranslationIds(language).map(id => ({
    value: id,
    title: TRANSLATIONS[id].name,
    subtitle: LANGUAGE_NAMES[TRANSLATIONS[id].language],
  }));
  return (
    <ChoiceRow
      icon={Languages}
      title={t('translation')}
      options={options}
      value={useTranslationChoice().id}
      onChange={translationId =>
        useReaderSettingsStore.setState({ translationId, showTranslation: true })
      }
    />
  );
}
