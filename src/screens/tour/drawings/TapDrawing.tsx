import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { UnitStatus } from '../../../features/groups/group';
import { lightColors as colors } from '../../../theme/colors';

const GRID: UnitStatus[][] = [
  ['done', 'done', 'taken', 'done'],
  ['done', 'taken', 'done', 'free'],
  ['taken', 'free', 'free', 'free'],
];
const CELL_PITCH = 52;
const CELL_STYLES = {
  done: { fill: colors.brandFill, stroke: colors.onBrandFill, mark: 'M14 23l6 6 11-12' },
  taken: { fill: colors.accentFill, stroke: colors.onAccentFill, mark: 'M11 32H25' },
  free: { fill: colors.section, stroke: colors.outline, mark: 'M16 22H28M22 16V28' },
};

/** A group's grid under the "+1" button. */
export function TapDrawing(): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G transform="rotate(-5) translate(-122 -120)">
        <Rect width={232} height={208} rx={26} fill={colors.background} />
        <Path d="M21 23H211" stroke={colors.track} strokeWidth={10} />
        <Path d="M21 23H128" stroke={colors.brandFill} strokeWidth={10} />
        {GRID.flatMap((statuses, row) =>
          statuses.map((status, column) => {
            const { fill, stroke, mark } = CELL_STYLES[status];
            return (
              <G
                key={`${row}/${column}`}
                transform={`translate(${16 + column * CELL_PITCH} ${44 + row * CELL_PITCH})`}
              >
                <Rect width={44} height={44} rx={13} fill={fill} />
                <Path d={mark} stroke={stroke} strokeWidth={3.5} fill="none" />
                {status === 'taken' && <Circle cx={22} cy={17} r={6} fill={stroke} />}
              </G>
            );
          }),
        )}
      </G>
      <G transform="translate(72 76)">
        <Circle r={66} stroke={colors.heroAccentTrack} strokeWidth={2} fill="none" />
        <Circle r={55} fill={colors.heroAccentTrack} />
        <Circle r={44} fill={colors.heroAccent} />
        <Path
          d="M-23 1H-3M-13-9V11M8-10l9-6V17"
          stroke={colors.onAccentFill}
          strokeWidth={6}
          fill="none"
        />
      </G>
    </G>
  );
}
