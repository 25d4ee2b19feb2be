import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { useSettingsStore } from '../../store/settingsStore';

export function TextSizeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const chosenScale = useSettingsStore(state => state.minFontScale);
  return (
    <ChoiceRow
      icon={ALargeSmall}
      title={t('textSize')}
      options={[
        { value: 0, title: t('textSizeSystem') },
        { value: 1.25, title: t('textSizeLarge') },
        { value: 1.6, title: t('textSizeVeryLarge') },
      ]}
      value={chosenScale}
      onChange={minFontScale => useSettingsStore.setState({ minFontScale })}
    />
  );
}
