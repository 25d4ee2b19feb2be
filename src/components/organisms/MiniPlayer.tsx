import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { VerseKey } from '../../features/quran/verses';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQuranNames } from '../../hooks/useQuranNames';
import { usePlaybackState, useRecitation } from '../../hooks/useRecitation';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useRecitationStore } from '../../store/recitationStore';
import { radius } from '../../theme/radius';
import { getShadow } from '../../theme/shadows';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Tappable } from '../atoms/Tappable';
import { PlayerSheet } from './player/PlayerSheet';
import { PlayPauseButton } from './player/PlayPauseButton';
import { SkipButton } from './player/SkipButton';

type Props = { style?: StyleProp<ViewStyle> };

const PLAY_BUTTON_SIZE = 48;
const MAX_TEXT_SCALE = 1.3;

function ActiveMiniPlayer({ verse, style }: Props & { verse: VerseKey }): ReactElement {
  const { t } = useTranslation('recitation');
  const { colors } = useTheme();
  const { getReciterName } = useRecitationText();
  const { playback } = useRecitation();
  const sheet = useDisclosure();
  const reciterId = useRecitationStore(state => state.reciterId);
  const isPlaying = usePlaybackState(state => state.isPlaying);
  const failure = usePlaybackState(state => state.failure);
  const title = useQuranNames().getVerseName(verse);

  return (
    <>
      <Row
        gap="xxs"
        style={[styles.bar, getShadow(colors), { backgroundColor: colors.brandFill }, style]}
      >
        <Tappable aria-label={t('openPlayer', { title })} onPress={sheet.open} style={styles.text}>
          <AppText
            variant="bodyStrong"
            color="onBrandFill"
            numberOfLines={1}
            maxScale={MAX_TEXT_SCALE}
          >
            {title}
          </AppText>
          <Row gap="xxs">
            <AppText
              style={styles.subtitle}
              role={failure ? 'alert' : undefined}
              variant="caption"
              color={failure ? 'heroAccent' : 'onHeroMuted'}
              numberOfLines={failure ? undefined : 1}
              maxScale={MAX_TEXT_SCALE}
            >
              {failure ? t(failure) : getReciterName(reciterId)}
            </AppText>
            {!failure && <Icon icon={ChevronUp} color="onHeroMuted" size={18} />}
          </Row>
        </Tappable>
        {isPlaying ? (
          <SkipButton step={1} fill="transparent" />
        ) : (
          <IconButton
            icon={X}
            fill="transparent"
            color="onBrandFill"
            label={t('stop')}
            onPress={playback.stop}
          />
        )}
        <PlayPauseButton size={PLAY_BUTTON_SIZE} />
      </Row>
      <PlayerSheet verse={verse} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

/** The bar that controls the recitation and opens the player sheet. Renders nothing while idle. */
export function MiniPlayer({ style }: Props): ReactElement | null {
  const verse = usePlaybackState(state => state.verse);
  return verse && <ActiveMiniPlayer verse={verse} style={style} />;
}

/** For the tab bar: leaves room for the dock's raised circle. */
export function DockedMiniPlayer(): ReactElement {
  return <MiniPlayer style={styles.docked} />;
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.hero, padding: spacing.xs, paddingStart: spacing.lg },
  docked: { marginHorizontal: spacing.sm, marginTop: spacing.xxs, marginBottom: spacing.md },
  subtitle: { flexShrink: 1 },
  text: { flex: 1, minHeight: PLAY_BUTTON_SIZE, justifyContent: 'center' },
});
