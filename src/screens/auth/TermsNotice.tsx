import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TARGET_SIZE, spacing } from '../../theme/spacing';

const LINKED_PAGES = ['terms', 'privacy'] as const;

/** Ends a form that can create an account. */
export function TermsNotice(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const { openLegalPage } = useOpenUrl();
  return (
    <Column style={styles.notice}>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('termsNotice')}
      </AppText>
      <Row gap="xxs" isWrapping style={styles.links}>
        {LINKED_PAGES.map(page => (
          <Tappable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
            <AppText variant="captionStrong" color="brand" style={styles.underlined}>
              {t(`settings:${page}`)}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto' },
  links: { justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  underlined: { textDecorationLine: 'underline' },
});
