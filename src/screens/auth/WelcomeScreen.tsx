import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { SegmentRing } from '../../components/atoms/SegmentRing';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Screen } from '../../components/organisms/Screen';
import { usePendingLinkStore } from '../../store/pendingLinkStore';
import { spacing } from '../../theme/spacing';
import { ARABIC_FONT } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { LanguageGrid } from './LanguageGrid';

const ARABIC_APP_NAME = 'حلقة';
const MIN_HEIGHT_FOR_MARK = 720;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const hasInvite = usePendingLinkStore(state => state.path?.startsWith('join/'));
  // The languages must be visible without scrolling.
  const hasRoomForMark = useWindowDimensions().height / fontScale >= MIN_HEIGHT_FOR_MARK;
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('signUp')}
            onPress={() => navigation.navigate('SignUp', { email: '' })}
          />
          <Button
            variant="tonal"
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn', { email: '' })}
          />
        </>
      }
    >
      <HeroCard>
        <Column gap="xs" style={styles.hero}>
          {hasRoomForMark && (
            <SegmentRing size={136} isOnHero>
              <AppText aria-hidden color="heroAccent" style={styles.mark}>
                {ARABIC_APP_NAME}
              </AppText>
            </SegmentRing>
          )}
          <AppText role="heading" variant="headline" color="onHero" isCentered>
            {t('appName')}
          </AppText>
          <AppText
            variant={hasInvite ? 'bodyStrong' : 'body'}
            color={hasInvite ? 'heroAccent' : 'onHeroMuted'}
            maxScale={1.3}
            isCentered
          >
            {t(hasInvite ? 'inviteWaiting' : 'tagline')}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxs },
  mark: { fontFamily: ARABIC_FONT.bold, fontWeight: 'normal', fontSize: 40, lineHeight: 72 },
});
