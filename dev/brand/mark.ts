export const GOLD = '#fed65b';
export const EMERALD_DARK = '#003527';
export const EMERALD = '#064e3b';

const SEGMENT_COUNT = 30;
const SEGMENT_DEGREES = 360 / SEGMENT_COUNT;
const GAP_DEGREES = 2.6;
const STAR_POINT_COUNT = 8;
/** The notch radius of a star made of two squares, relative to its tip radius. */
const STAR_NOTCH_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Radii relative to the outer radius of the ring. */
const RING_INNER_RADIUS = 0.76;
const STAR_RADIUS = 0.52;
const STAR_HOLE_RADIUS = 0.39;

/** Returns SVG path data, which Android vector drawables also accept, centred in a square. */
export function createMarkPath(canvasSize: number, diameter: number): string {
  const outerRadius = diameter / 2;

  function formatPoint(relativeRadius: number, degrees: number): string {
    const radians = (degrees * Math.PI) / 180;
    const x = canvasSize / 2 + outerRadius * relativeRadius * Math.sin(radians);
    const y = canvasSize / 2 - outerRadius * relativeRadius * Math.cos(radians);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }

  function formatArc(relativeRadius: number, isClockwise: boolean, degrees: number): string {
    const radius = (outerRadius * relativeRadius).toFixed(2);
    return `A${radius},${radius} 0 0 ${Number(isClockwise)} ${formatPoint(relativeRadius, degrees)}`;
  }

  function formatSegment(index: number): string {
    const start = index * SEGMENT_DEGREES + GAP_DEGREES / 2;
    const end = start + SEGMENT_DEGREES - GAP_DEGREES;
    const outerEdge = `M${formatPoint(1, start)}${formatArc(1, true, end)}`;
    const innerEdge = `L${formatPoint(RING_INNER_RADIUS, end)}${formatArc(RING_INNER_RADIUS, false, start)}`;
    return `${outerEdge}${innerEdge}Z`;
  }

  /** A `winding` of -1 cuts a hole under the non-zero fill rule. */
  function formatStar(tipRadius: number, winding: 1 | -1): string {
    const vertices = Array.from({ length: STAR_POINT_COUNT * 2 }, (_, index) => {
      const radius = index % 2 === 0 ? tipRadius : tipRadius * STAR_NOTCH_RATIO;
      return formatPoint(radius, (winding * index * 180) / STAR_POINT_COUNT);
    });
    return `M${vertices.join('L')}Z`;
  }

  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => formatSegment(index));
  return [...segments, formatStar(STAR_RADIUS, 1), formatStar(STAR_HOLE_RADIUS, -1)].join('');
}
