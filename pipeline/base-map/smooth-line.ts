import type { Position } from 'geojson';

const STEPS_PER_SEGMENT = 12;

type Vector = readonly [x: number, y: number];

function subtractPositions([toX = 0, toY = 0]: Position, [fromX = 0, fromY = 0]: Position): Vector {
  return [toX - fromX, toY - fromY];
}

function resizeVector([x, y]: Vector, length: number): Vector {
  const scale = length / (Math.hypot(x, y) || 1);
  return [x * scale, y * scale];
}

/** Returns a cubic Hermite curve through every one of `positions`, so that stations stay on their line. */
export function smoothLine(positions: readonly Position[]): Position[] {
  return positions.flatMap((start, index) => {
    const end = positions[index + 1];
    if (!end) return [start];

    const chord = subtractPositions(end, start);
    const chordLength = Math.hypot(...chord);
    const startTangent = resizeVector(subtractPositions(end, positions[index - 1] ?? start), chordLength);
    const endTangent = resizeVector(subtractPositions(positions[index + 2] ?? end, start), chordLength);

    return Array.from({ length: STEPS_PER_SEGMENT }, (_, stepIndex) => {
      const t = stepIndex / STEPS_PER_SEGMENT;
      return ([0, 1] as const).map(
        (axis) =>
          (start[axis] ?? 0) +
          t ** 2 * (3 - 2 * t) * chord[axis] +
          t * (1 - t) ** 2 * startTangent[axis] -
          t ** 2 * (1 - t) * endTangent[axis],
      );
    });
  });
}
