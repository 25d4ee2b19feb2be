import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';

type Props = { x: number; y: number; radius: number; color: string };

const VERTEX_COUNT = 16;
/** The inner vertices lie where the sides of two overlaid squares cross. */
const INNER_RADIUS_RATIO = 0.765;
const CORNER_RATIO = 0.08;

/** A filled eight-pointed star with rounded points, for use inside an Svg. */
export function StarShape({ x, y, radius, color }: Props): ReactElement {
  const cornerRadius = radius * CORNER_RATIO;
  const points = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index / VERTEX_COUNT) * 2 * Math.PI;
    const distance = (radius - cornerRadius) * (index % 2 === 0 ? 1 : INNER_RADIUS_RATIO);
    return `${(x + distance * Math.sin(angle)).toFixed(2)},${(y - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return (
    <Polygon
      points={points.join(' ')}
      fill={color}
      stroke={color}
      strokeWidth={cornerRadius * 2}
      strokeLinejoin="round"
    />
  );
}
