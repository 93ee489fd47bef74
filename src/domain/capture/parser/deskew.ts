import { sumBy } from '../../collection';
import type { Box } from './box';
import type { Point, TextLine } from './text-line';

/** Text that slopes more than this against the page is decoration, such as a stamp or a logo. */
const MAX_SLOPE = 0.15;
const MIN_LINE_COUNT_FOR_PERSPECTIVE = 6;

export interface LevelLine extends Box {
  text: string;
  confidence: number;
}

/** A line reduced to the stroke through its middle. */
interface Midline {
  line: TextLine;
  start: Point;
  end: Point;
  height: number;
}

const getDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);
const getMidpoint = (from: Point, to: Point) => ({
  x: (from.x + to.x) / 2,
  y: (from.y + to.y) / 2,
});
const getLength = ({ start, end }: Midline) => getDistance(start, end);
const getAngle = ({ start, end }: Midline) => Math.atan2(end.y - start.y, end.x - start.x);
const getSlope = (midline: Midline) => Math.tan(getAngle(midline));
const getCenter = ({ start, end }: Midline) => getMidpoint(start, end);

/** Returns no midline for corners that enclose no area. */
function toMidlines(line: TextLine): Midline[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = line.corners;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return [];
  const midline = {
    line,
    start: getMidpoint(topLeft, bottomLeft),
    end: getMidpoint(topRight, bottomRight),
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  };
  const area = midline.height * getLength(midline);
  return area > 0 && Number.isFinite(area) ? [midline] : [];
}

/** The median angle, weighted by length because the angle of a short line is mostly noise. */
function estimateTilt(midlines: readonly Midline[]): number {
  let remainingLength = sumBy(midlines, getLength) / 2;
  const median = [...midlines]
    .sort((first, second) => getAngle(first) - getAngle(second))
    .find((midline) => (remainingLength -= getLength(midline)) <= 0);
  return median ? getAngle(median) : 0;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/**
 * In a photo taken from one side the rows converge, so their slope changes down the page. Fits
 * that slope by weighted least squares, and returns a function giving a point's levelled y.
 */
function fitPerspective(midlines: readonly Midline[]): (point: Point) => number {
  const samples = midlines
    .map((midline) => ({
      ...getCenter(midline),
      slope: getSlope(midline),
      weight: getLength(midline) ** 2,
    }))
    .filter(({ slope }) => Math.abs(slope) <= MAX_SLOPE);
  if (samples.length < MIN_LINE_COUNT_FOR_PERSPECTIVE) return ({ y }) => y;

  const totalWeight = sumBy(samples, ({ weight }) => weight);
  const getMean = (getValue: (sample: Point & { slope: number }) => number) =>
    sumBy(samples, (sample) => sample.weight * getValue(sample)) / totalWeight;
  const meanX = getMean(({ x }) => x);
  const meanY = getMean(({ y }) => y);
  const meanSlope = getMean(({ slope }) => slope);
  const varianceY = getMean(({ y }) => (y - meanY) ** 2);
  const covariance = getMean(({ y, slope }) => (y - meanY) * (slope - meanSlope));
  const slopePerPixel = varianceY > 1 ? covariance / varianceY : 0;
  return ({ x, y }) => y - (meanSlope + slopePerPixel * (y - meanY)) * (x - meanX);
}

/** Removes the photo's tilt and perspective, so that the text of one row has one `centerY`. */
export function deskewLines(lines: readonly TextLine[]): LevelLine[] {
  const midlines = lines.flatMap(toMidlines);
  const tilt = estimateTilt(midlines);
  const rotatedMidlines = midlines.map((midline) => ({
    ...midline,
    start: rotatePoint(midline.start, -tilt),
    end: rotatePoint(midline.end, -tilt),
  }));
  const getLevelY = fitPerspective(rotatedMidlines);
  return rotatedMidlines.map((midline) => ({
    text: midline.line.text,
    confidence: midline.line.confidence,
    left: Math.min(midline.start.x, midline.end.x),
    right: Math.max(midline.start.x, midline.end.x),
    centerY: getLevelY(getCenter(midline)),
    height: midline.height,
  }));
}
