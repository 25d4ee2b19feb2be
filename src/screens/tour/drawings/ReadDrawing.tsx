import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { StarShape } from '../../../components/atoms/StarShape';
import { lightColors as colors } from '../../../theme/colors';
import { MushafOnStand } from './MushafOnStand';

const WAVE_HEIGHTS = [4, 14, 26, 12, 38, 22, 30, 10, 4];
const WAVE_PITCH = 12;
const PLAYED_WAVE_COUNT = 5;

/** A mushaf with one word highlighted, in an arch, under a sound wave. */
export function ReadDrawing(): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M-96 132V-34C-96-100-34-108 0-140 34-108 96-100 96-34V132Z"
        fill={colors.heroOverlay}
        stroke={colors.heroAccentTrack}
        strokeWidth={2}
      />
      {WAVE_HEIGHTS.map((height, index) => (
        <Path
          key={index}
          d={`M${(index - 4) * WAVE_PITCH} ${-74 - height / 2}v${height}`}
          stroke={index < PLAYED_WAVE_COUNT ? colors.heroAccent : colors.brandSoft}
          strokeWidth={6}
        />
      ))}
      <G transform="translate(0 36) scale(1.08)">
        <MushafOnStand hasHighlight />
      </G>
      <StarShape x={-118} y={-96} radius={11} color={colors.heroAccent} />
      <StarShape x={112} y={-116} radius={7} color={colors.brandSoft} />
      <StarShape x={128} y={-70} radius={5} color={colors.heroAccent} />
    </G>
  );
}
