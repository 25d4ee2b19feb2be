import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import { useSettingsStore } from '../store/settingsStore';
import { createTheme, ThemeContext } from '../theme/useTheme';

/** Provides the language, layout direction, colours and text size. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { locale, display, components } = useServices();
  const language = useSettingsStore(state => state.language) ?? locale.getPreferredLanguage();
  const preference = useSettingsStore(state => state.theme) ?? 'system';
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const minFontScale = useSettingsStore(state => state.minFontScale);
  const fontScale = Math.max(display.useFontScale(), minFontScale);
  const theme = useMemo(
    () => createTheme(scheme, language, fontScale),
    [scheme, language, fontScale],
  );
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => void i18n.changeLanguage(language), [i18n, language]);
  useEffect(() => display.setColorScheme(preference), [display, preference]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <components.DirectionRoot direction={theme.direction}>{children}</components.DirectionRoot>
      </ThemeContext>
    </I18nextProvider>
  );
}
