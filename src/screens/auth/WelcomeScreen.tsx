import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { SegmentRing } from '../../components/atoms/SegmentRing';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Screen } from '../../components/organisms/Screen';
import { spacing } from '../../theme/spacing';
import { ARABIC_FONT } from '../../theme/typography';
import { InviteWaitingBanner } from './InviteWaitingBanner';
import { LanguageGrid } from './LanguageGrid';

const ARABIC_APP_NAME = 'حلقة';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <Screen>
      <InviteWaitingBanner />
      <HeroCard>
        <Column gap="xs" style={styles.hero}>
          <SegmentRing size={136} isOnHero>
            <AppText aria-hidden color="heroAccent" style={styles.mark}>
              {ARABIC_APP_NAME}
            </AppText>
          </SegmentRing>
          <AppText role="heading" variant="headline" color="onHero" isCentered>
            {t('appName')}
          </AppText>
          <AppText color="onHeroMuted" isCentered>
            {t('tagline')}
          </AppText>
        </Column>
      </HeroCard>
      <LanguageGrid />
      <Button
        variant="plain"
        size="small"
        icon={CirclePlay}
        label={t('takeTour')}
        onPress={() => navigation.navigate('Tour')}
      />
      <Column gap="xs" style={styles.actions}>
        <Button label={t('signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button variant="tonal" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxs },
  mark: { fontFamily: ARABIC_FONT.bold, fontWeight: 'normal', fontSize: 40, lineHeight: 72 },
  actions: { marginTop: 'auto' },
});
