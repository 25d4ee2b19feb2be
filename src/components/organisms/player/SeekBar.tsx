import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getVerseCount, type VerseKey } from '../../../features/quran/verses';
import { formatPlaybackTime } from '../../../features/recitation/formatMeasures';
import { findVerseAtPosition } from '../../../features/recitation/surahIndex';
import { usePlaybackState, useRecitation } from '../../../hooks/useRecitation';
import { radius } from '../../../theme/radius';
import { MIN_TARGET_SIZE } from '../../../theme/spacing';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../atoms/AppText';
import { ProgressBar } from '../../atoms/ProgressBar';
import { Row } from '../../atoms/Row';

const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The position in the surah. While it is dragged, it names the verse under the thumb. */
export function SeekBar({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation('recitation');
  const { colors, direction } = useTheme();
  const { playback } = useRecitation();
  const index = usePlaybackState(state => state.index);
  const playerPositionMs = usePlaybackState(state => state.positionMs);
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
  const bounds = useRef({ pageX: 0, width: 1 });

  const durationMs = index?.durationMs ?? 0;
  const positionMs = draggedPositionMs ?? playerPositionMs;
  const fraction = index ? Math.min(positionMs / durationMs, 1) : 0;
  const verseNumber =
    index && draggedPositionMs !== null ? findVerseAtPosition(index, positionMs) : verse.verse;
  const verseCount = getVerseCount(verse.surah);
  const verseText = t('verseOfCount', { verse: verseNumber, verseCount });

  function getTouchedPositionMs({ nativeEvent }: GestureResponderEvent): number {
    const { pageX, width } = bounds.current;
    const fromLeft = Math.min(Math.max((nativeEvent.pageX - pageX) / width, 0), 1);
    return (direction === 'rtl' ? 1 - fromLeft : fromLeft) * durationMs;
  }

  return (
    <View>
      <View
        accessible
        // iOS maps no trait to role="slider".
        accessibilityRole="adjustable"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={verseCount}
        aria-valuenow={verseNumber}
        aria-valuetext={verseText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.skipVerse(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => (bounds.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => index !== null}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          bounds.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedPositionMs(getTouchedPositionMs(event));
          // True keeps Android's scroll view from taking over the drag.
          return true;
        }}
        onResponderMove={event => setDraggedPositionMs(getTouchedPositionMs(event))}
        onResponderRelease={event => {
          playback.seek(getTouchedPositionMs(event));
          setDraggedPositionMs(null);
        }}
        onResponderTerminate={() => setDraggedPositionMs(null)}
        style={styles.slider}
      >
        <ProgressBar fraction={fraction} color="heroAccent" trackColor="heroOverlay" height={6} />
        <View
          style={[
            styles.thumb,
            { start: `${fraction * 100}%`, backgroundColor: colors.heroAccent },
          ]}
        />
      </View>
      <Row aria-hidden gap="xs">
        <AppText variant="caption" color="onHeroMuted" isTabular maxScale={1.3}>
          {formatPlaybackTime(positionMs)}
        </AppText>
        <AppText
          variant="captionStrong"
          color="onHero"
          isCentered
          maxScale={1.3}
          style={styles.verse}
        >
          {verseText}
        </AppText>
        <AppText variant="caption" color="onHeroMuted" isTabular maxScale={1.3}>
          {formatPlaybackTime(durationMs)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
  },
  verse: { flex: 1 },
});
