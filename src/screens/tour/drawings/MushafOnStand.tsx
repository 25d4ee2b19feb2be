import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { lightColors as colors } from '../../../theme/colors';

const LINE_OFFSETS = [0, 12, 24, 36, 48];

/** An open mushaf on a folding stand, 200 wide, centred on the origin. */
export function MushafOnStand({ hasHighlight }: { hasHighlight?: boolean }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-58 82 46 30" stroke={colors.accent} strokeWidth={13} />
      <Path d="M58 82-46 30" stroke={colors.heroAccent} strokeWidth={13} />
      {[1, -1].map(side => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path
            d="M0-46 97-58V34L0 52Z"
            fill={colors.heroAccent}
            stroke={colors.heroAccent}
            strokeWidth={6}
          />
          <Path d="M0-50 92-64V27C58 25 24 32 0 46Z" fill={colors.track} />
          <Path
            d="M0-52C20-70 52-76 85-72V19C52 16 20 24 0 44Z"
            fill={side === 1 ? colors.card : colors.background}
          />
          {hasHighlight && side === 1 && (
            <Path
              d="M32-25.5Q44-29 56-29.5"
              stroke={colors.heroAccent}
              strokeWidth={13}
              fill="none"
            />
          )}
          {LINE_OFFSETS.map(offset => (
            <Path
              key={offset}
              d={`M13 ${offset - 41}Q38 ${offset - 56} 72 ${offset - 54}`}
              stroke={colors.brandFill}
              strokeWidth={3}
              strokeDasharray={offset % 24 === 0 ? '14 7 22 7' : '26 7 10 7'}
              fill="none"
            />
          ))}
        </G>
      ))}
      <Path d="M0-51V43" stroke={colors.track} strokeWidth={2} />
    </G>
  );
}
