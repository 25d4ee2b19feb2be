import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { JUZ_COUNT } from '../../features/quran/juzPages';
import { useTheme } from '../../theme/useTheme';

export type RingSegment = { fraction: number; isTaken?: boolean };

type Props = PropsWithChildren<{
  size: number;
  /** Clockwise from the top. The default is Halqa's mark: thirty full segments. */
  segments?: RingSegment[];
  isOnHero?: boolean;
}>;

const FULL_RING: RingSegment[] = Array.from({ length: JUZ_COUNT }, () => ({ fraction: 1 }));
const VIEW_SIZE = 100;
const STROKE_WIDTH = 10;
const RING_RADIUS = (VIEW_SIZE - STROKE_WIDTH) / 2;
const SEGMENT_SHARE = 0.82;

function formatPoint(turns: number): string {
  const angle = turns * 2 * Math.PI;
  const x = VIEW_SIZE / 2 + RING_RADIUS * Math.sin(angle);
  const y = VIEW_SIZE / 2 - RING_RADIUS * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns one path with an arc per segment, each filled to its fraction. */
function buildArcs(fractions: number[]): string {
  const arcs = fractions.map((fraction, index) => {
    if (fraction === 0) return '';
    const start = (index + (1 - SEGMENT_SHARE) / 2) / fractions.length;
    const end = start + (fraction * SEGMENT_SHARE) / fractions.length;
    return `M${formatPoint(start)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${formatPoint(end)}`;
  });
  return arcs.join('');
}

export function SegmentRing({
  size,
  segments = FULL_RING,
  isOnHero,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const layers = [
    { color: isOnHero ? colors.heroOverlay : colors.track, fractions: segments.map(() => 1) },
    {
      color: isOnHero ? colors.heroAccentTrack : colors.accentFill,
      fractions: segments.map(segment => (segment.isTaken ? 1 : 0)),
    },
    {
      color: isOnHero ? colors.heroAccent : colors.brand,
      fractions: segments.map(segment => segment.fraction),
    },
  ];
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {layers.map(({ color, fractions }) => (
          <Path
            key={color}
            d={buildArcs(fractions)}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            fill="none"
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
