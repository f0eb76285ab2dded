import type { Coordinates } from '@/core/geo/coordinates';

import type { MapPoint } from './map-point';
import { getMarkerDiameter } from './marker-sizes';
import { projectCoordinates, type Point, type Size } from './projection';

export const LABEL_FONT_SIZES = { city: 13, province: 12, district: 12, place: 11, station: 10 } as const;

export type LabelKind = keyof typeof LABEL_FONT_SIZES;

/** Leaves room for the stacked marks of Thai. */
export const LABEL_LINE_HEIGHT_RATIO = 1.3;

const MAX_LABEL_COUNT = 60;
const MAX_LINE_WIDTH_PX = 104;
const MARKER_GAP_PX = 3;

/** How far the name of an area may move from its centre to get clear of a marker. */
const AREA_SHIFTS_PX = [2, 10, 18, 26];

/** Below, right, left, above, then the corners. */
const DIRECTIONS = [
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
  [0.7, 0.7],
  [-0.7, 0.7],
  [0.7, -0.7],
  [-0.7, -0.7],
] as const;
const SIDE_COUNT = 4;

export type LabelCandidate = Coordinates &
  Readonly<{
    key: string;
    kind: LabelKind;
    text: string;
    /** The radius of the marker or dot that the label stands beside. The name of an area has none. */
    symbolRadius?: number;
  }>;

/** A rectangle, by its centre. */
type Box = Point & Size;

/** `box` is in pixels from the label's coordinates. */
export type MapLabel = LabelCandidate & Readonly<{ box: Box; lineCount: number }>;

const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uF900-\uFFEF]/g;
const WIDE_LETTER_PATTERN = /[A-Zmw]/g;
const NARROW_LETTER_PATTERN = /[ fijlrt.,'\u0E31\u0E34-\u0E3A\u0E47-\u0E4E-]/g;

/** React Native cannot measure text before it renders. The estimate errs on the wide side. */
function estimateWidthEm(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (
    0.64 * (text.length + 1) +
    0.38 * countMatches(FULL_WIDTH_PATTERN) +
    0.2 * countMatches(WIDE_LETTER_PATTERN) -
    0.24 * countMatches(NARROW_LETTER_PATTERN)
  );
}

function measureLabel({ text, kind }: LabelCandidate): Size & Pick<MapLabel, 'lineCount'> {
  const fontSize = LABEL_FONT_SIZES[kind];
  const textWidth = Math.ceil(estimateWidthEm(text) * fontSize);
  const lineCount = textWidth > MAX_LINE_WIDTH_PX ? 2 : 1;
  const height = Math.ceil(lineCount * fontSize * LABEL_LINE_HEIGHT_RATIO);
  return { width: Math.min(textWidth, MAX_LINE_WIDTH_PX), height, lineCount };
}

function listOffsets({ symbolRadius }: LabelCandidate, { width, height }: Size): Point[] {
  const listOffsetsAt = (distance: number): Point[] =>
    DIRECTIONS.map(([x, y]) => ({ x: x * (distance + width / 2), y: y * (distance + height / 2) }));

  if (symbolRadius === undefined) return [{ x: 0, y: 0 }, ...AREA_SHIFTS_PX.flatMap(listOffsetsAt)];
  return listOffsetsAt(symbolRadius + MARKER_GAP_PX).slice(0, SIDE_COUNT);
}

function areIntersecting(a: Box, b: Box): boolean {
  return 2 * Math.abs(a.y - b.y) < a.height + b.height && 2 * Math.abs(a.x - b.x) < a.width + b.width;
}

/** Positions `candidates` in order, and drops each one that would cover a marker or an earlier label. */
export function layOutLabels(
  candidates: readonly LabelCandidate[],
  markers: readonly MapPoint[],
  zoom: number,
): MapLabel[] {
  const labels: MapLabel[] = [];
  const occupiedBoxes = markers.map((marker): Box => {
    const diameter = getMarkerDiameter(marker, zoom);
    return { ...projectCoordinates(marker, zoom), width: diameter, height: diameter };
  });

  for (const candidate of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const { width, height, lineCount } = measureLabel(candidate);
    const origin = projectCoordinates(candidate, zoom);
    const createBox = ({ x, y }: Point): Box => ({ x: origin.x + x, y: origin.y + y, width, height });
    const freeOffset = listOffsets(candidate, { width, height }).find((offset) => {
      const box = createBox(offset);
      return !occupiedBoxes.some((occupiedBox) => areIntersecting(box, occupiedBox));
    });
    if (!freeOffset) continue;
    occupiedBoxes.push(createBox(freeOffset));
    labels.push({ ...candidate, lineCount, box: { ...freeOffset, width, height } });
  }
  return labels;
}
