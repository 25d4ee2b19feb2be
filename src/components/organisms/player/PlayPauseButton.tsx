import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePlaybackState, useRecitation } from '../../../hooks/useRecitation';
import { radius } from '../../../theme/radius';
import { useTheme } from '../../../theme/useTheme';
import { Icon } from '../../atoms/Icon';
import { Tappable } from '../../atoms/Tappable';

const MODES = {
  playing: { icon: Pause, labelKey: 'pause' },
  paused: { icon: Play, labelKey: 'play' },
  failed: { icon: RotateCw, labelKey: 'common:retry' },
} as const;

export function PlayPauseButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation(['recitation', 'common']);
  const { colors } = useTheme();
  const { playback } = useRecitation();
  const isWaiting = usePlaybackState(
    state => state.isPlaying && (state.isBuffering || !state.index),
  );
  const mode = usePlaybackState(state => {
    if (state.failure) return 'failed';
    return state.isPlaying ? 'playing' : 'paused';
  });
  return (
    <Tappable
      aria-label={t(MODES[mode].labelKey)}
      aria-busy={isWaiting}
      onPress={mode === 'playing' ? playback.pause : playback.resume}
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentFill }]}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={colors.onAccentFill} />
      ) : (
        <Icon icon={MODES[mode].icon} color="onAccentFill" size={Math.round(size * 0.46)} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
