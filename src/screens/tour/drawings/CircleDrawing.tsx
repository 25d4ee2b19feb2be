import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { JUZ_COUNT } from '../../../features/quran/juzPages';
import { lightColors as colors } from '../../../theme/colors';
import { MushafOnStand } from './MushafOnStand';

const READ_JUZ_COUNT = 19;
const TAKEN_JUZ_COUNT = 25;
const READER_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const READER_FILLS = [colors.heroAccent, colors.brandSoft, colors.background, colors.brandSoft];

function getSegmentColor(index: number): string {
  if (index < READ_JUZ_COUNT) return colors.heroAccent;
  return index < TAKEN_JUZ_COUNT ? colors.heroAccentTrack : colors.heroOverlay;
}

/** Eight readers around the ring of thirty juz. */
export function CircleDrawing(): ReactElement {
  return (
    <G>
      <Circle r={120} stroke={colors.heroOverlay} strokeWidth={2} fill="none" />
      {Array.from({ length: JUZ_COUNT }, (_, index) => (
        <Rect
          key={index}
          x={-6.5}
          y={-90}
          width={13}
          height={17}
          rx={3}
          fill={getSegmentColor(index)}
          transform={`rotate(${((index + 0.5) * 360) / JUZ_COUNT})`}
        />
      ))}
      <G transform="translate(0 -1) scale(0.5)">
        <MushafOnStand />
      </G>
      {READER_ANGLES.map((angle, index) => (
        <G key={angle} transform={`rotate(${angle}) translate(0 -120) rotate(${-angle})`}>
          <Circle r={20} fill={READER_FILLS[index % READER_FILLS.length]} />
          <Circle cy={-5.5} r={5.5} fill={colors.brandFill} />
          <Path d="M-10 10C-10-1 10-1 10 10Q0 14-10 10Z" fill={colors.brandFill} />
        </G>
      ))}
    </G>
  );
}
