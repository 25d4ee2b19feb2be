import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { StarShape } from '../../../components/atoms/StarShape';
import { lightColors as colors } from '../../../theme/colors';

/** Degrees from the top of the sun's path. */
const PRAYER_ANGLES = [-72, -36, 0, 72];
const NEXT_PRAYER_ANGLE = 36;

/** A mosque under the sun's path, with a mark for each of the five prayers. */
export function PrayerDrawing(): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M-132 10A132 132 0 0 1 132 10"
        stroke={colors.heroAccentTrack}
        strokeWidth={2.5}
        strokeDasharray="1 8"
        fill="none"
      />
      <G transform="translate(0 10)">
        {PRAYER_ANGLES.map(angle => (
          <Circle
            key={angle}
            cy={-132}
            r={7}
            fill={colors.brandSoft}
            transform={`rotate(${angle})`}
          />
        ))}
        <G transform={`rotate(${NEXT_PRAYER_ANGLE})`}>
          <Circle cy={-132} r={27} fill={colors.heroOverlay} />
          <StarShape x={0} y={-132} radius={20} color={colors.heroAccent} />
        </G>
      </G>
      {[1, -1].map(side => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Rect x={90} y={-6} width={15} height={132} fill={colors.brandSoft} />
          <Path d="M89-6 97.5-40 106-6Z" fill={colors.heroAccent} />
          <Path d="M87 18H108M87 56H108" stroke={colors.background} strokeWidth={6} />
          <Path d="M44 78C42 60 56 54 66 46 76 54 88 60 87 78Z" fill={colors.heroAccent} />
          <Rect x={40} y={78} width={50} height={48} fill={colors.track} />
          <Path d="M61 114V100Q61 94 68 90 75 94 75 100V114Z" fill={colors.brandFill} />
        </G>
      ))}
      <Path d="M-42 42C-62 2-20-12 0-36 20-12 62 2 42 42Z" fill={colors.heroAccent} />
      <Path d="M0-34V-48" stroke={colors.heroAccent} strokeWidth={3} />
      <Path d="M2-72A12 12 0 1 0 12-57 9.5 9.5 0 0 1 2-72Z" fill={colors.heroAccent} />
      <Rect x={-48} y={46} width={96} height={80} fill={colors.background} />
      <Path d="M-48 44H48" stroke={colors.brandSoft} strokeWidth={8} />
      <Path d="M-17 126V96Q-17 80 0 70 17 80 17 96V126Z" fill={colors.brandFill} />
      <Path d="M-126 128H126" stroke={colors.brandSoft} strokeWidth={6} />
    </G>
  );
}
