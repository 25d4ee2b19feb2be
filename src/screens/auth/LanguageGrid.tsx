import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import { LANGUAGES } from '../../features/accounts/profile';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useSettingsStore } from '../../store/settingsStore';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

export function LanguageGrid(): ReactElement {
  const { t } = useTranslation('auth');
  const { colors, language: currentLanguage } = useTheme();
  return (
    <Column gap="xs">
      <AppText variant="label" color="accent">
        {t('chooseLanguage')}
      </AppText>
      <Row role="radiogroup" aria-label={t('chooseLanguage')} gap="xs" isWrapping>
        {LANGUAGES.map(language => {
          const isSelected = language === currentLanguage;
          return (
            <Tappable
              key={language}
              role="radio"
              aria-checked={isSelected}
              onPress={() => useSettingsStore.setState({ language })}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.accentFill : colors.section },
              ]}
            >
              {isSelected && <Icon icon={Check} color="onAccentFill" size={17} />}
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccentFill' : 'text'}
                maxScale={1.5}
                style={styles.name}
              >
                {LANGUAGE_NAMES[language]}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 48,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
