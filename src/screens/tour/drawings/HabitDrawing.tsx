import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { StarShape } from '../../../components/atoms/StarShape';
import { lightColors as colors } from '../../../theme/colors';

const DAY_POSITIONS = [-122, -82, -42, -2, 38, 78, 122];
const READ_DAY_COUNT = 6;

/** A lit lantern above a week of reading days. */
export function HabitDrawing(): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G transform="translate(0 -24)">
        <Circle r={96} fill={colors.heroPattern} />
        <Circle r={72} fill={colors.heroOverlay} />
        <Path d="M0-260V-96" stroke={colors.heroAccent} strokeWidth={3} />
        <Circle cy={-88} r={7} stroke={colors.heroAccent} strokeWidth={3.5} fill="none" />
        <Path d="M-30-44C-30-66-10-68 0-82 10-68 30-66 30-44Z" fill={colors.heroAccent} />
        <Path
          d="M-32-38H32L46-10 30 56H-30L-46-10Z"
          fill={colors.background}
          stroke={colors.heroAccent}
          strokeWidth={6}
        />
        <Path d="M-20 54V2Q-20-16 0-28 20-16 20 2V54Z" fill={colors.brandFill} />
        <Path
          d="M1-4C2 10 12 15 12 27A12 12 0 0 1-12 27C-12 16-3 12 1-4Z"
          fill={colors.heroAccent}
        />
        <Path
          d="M-20 64H20L28 76H-28Z"
          fill={colors.heroAccent}
          stroke={colors.heroAccent}
          strokeWidth={4}
        />
      </G>
      <StarShape x={-112} y={-98} radius={10} color={colors.heroAccent} />
      <StarShape x={118} y={-70} radius={7} color={colors.brandSoft} />
      <StarShape x={-124} y={26} radius={5} color={colors.brandSoft} />
      {DAY_POSITIONS.map((x, index) => (
        <G key={x} transform={`translate(${x} 112)`}>
          {index < READ_DAY_COUNT ? (
            <Circle r={15} fill={colors.brandSoft} />
          ) : (
            <StarShape x={0} y={0} radius={21} color={colors.heroAccent} />
          )}
          <Path d="M-6 0l4.5 5 8-9" stroke={colors.brandFill} strokeWidth={3} fill="none" />
        </G>
      ))}
    </G>
  );
}
