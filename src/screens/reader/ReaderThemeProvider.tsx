import { useIsFocused } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useReaderSettingsStore } from '../../store/readerSettingsStore';
import { READER_PALETTES } from '../../theme/readerColors';
import { ThemeContext, useTheme, type Theme } from '../../theme/useTheme';

/** Replaces the app's colours with the chosen paper. */
export function ReaderThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appTheme = useTheme();
  const isFocused = useIsFocused();
  const choice = useReaderSettingsStore(settings => settings.theme);
  const theme = useMemo((): Theme => {
    if (choice === 'auto') return appTheme;
    const scheme = choice === 'dark' ? 'dark' : 'light';
    return { ...appTheme, scheme, colors: READER_PALETTES[choice] };
  }, [appTheme, choice]);
  return (
    <ThemeContext value={theme}>
      {isFocused && (
        <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </ThemeContext>
  );
}
