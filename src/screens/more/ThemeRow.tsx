import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { useSettingsStore } from '../../store/settingsStore';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const preference = useSettingsStore(state => state.theme) ?? 'system';
  return (
    <ChoiceRow
      icon={SunMoon}
      title={t('theme')}
      options={[
        { value: 'system', icon: Smartphone, title: t('themeSystem') },
        { value: 'light', icon: Sun, title: t('themeLight') },
        { value: 'dark', icon: Moon, title: t('themeDark') },
      ]}
      value={preference}
      onChange={theme => useSettingsStore.setState({ theme })}
    />
  );
}
