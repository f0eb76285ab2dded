const ROOF = 'M31 20Q50 24 69 20Q73 33 88 34Q84 42 73 42H27Q16 42 12 34Q27 33 31 20Z';
const PIN = 'M50 47A15 15 0 0 1 65 62Q65 72 50 86Q35 72 35 62A15 15 0 0 1 50 47Z';
const PIN_HOLE = 'M50 56A6 6 0 0 1 50 68A6 6 0 0 1 50 56Z';

/** A hanok roof over a map pin, on a 100 by 100 grid, filled with the even-odd rule. */
export const BRAND_MARK_PATH = ROOF + PIN + PIN_HOLE;
