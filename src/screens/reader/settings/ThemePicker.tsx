import Check from 'lucide-react-native/icons/check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Tappable } from '../../../components/atoms/Tappable';
import { READER_THEMES } from '../../../features/reader/readerSettings';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { radius } from '../../../theme/radius';
import { READER_PALETTES } from '../../../theme/readerColors';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/useTheme';

export function ThemePicker(): ReactElement {
  const { t } = useTranslation('quran');
  const { colors, isLargeText } = useTheme();
  const chosenTheme = useReaderSettingsStore(settings => settings.theme);
  return (
    <Row role="radiogroup" aria-label={t('paper')} gap="xs" isWrapping style={styles.options}>
      {READER_THEMES.map(theme => {
        const isChosen = theme === chosenTheme;
        const palette = theme === 'auto' ? colors : READER_PALETTES[theme];
        return (
          <Tappable
            key={theme}
            role="radio"
            aria-checked={isChosen}
            onPress={() => useReaderSettingsStore.setState({ theme })}
            style={[
              styles.option,
              isLargeText && styles.wideOption,
              {
                backgroundColor: colors.section,
                borderColor: isChosen ? colors.brand : colors.transparent,
              },
            ]}
          >
            <View
              aria-hidden
              style={[
                styles.swatch,
                { backgroundColor: palette.background, borderColor: colors.outline },
              ]}
            >
              {isChosen && <Icon icon={Check} size={18} />}
              {!isChosen && theme === 'auto' && <Icon icon={SunMoon} size={18} />}
            </View>
            <AppText variant="tiny" isCentered>
              {t(`${theme}Theme`)}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  wideOption: { flexBasis: '40%' },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
