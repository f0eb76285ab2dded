import { createFixThrottle } from './fix-throttle';

const FIRST_FIX = { lat: 37.5, lng: 127, accuracyM: 10, timestamp: 1_000_000 };

it.each([
  ['rejects a fix at the same position 29 s later', { timestamp: 1_029_000 }, false],
  ['accepts a fix at the same position 30 s later', { timestamp: 1_030_000 }, true],
  ['accepts a fix 110 m away at once', { lat: 37.501 }, true],
  ['accepts a fix after the clock was set back', { timestamp: 0 }, true],
])('%s', (_name, changes, expected) => {
  const acceptFix = createFixThrottle();
  acceptFix(FIRST_FIX);

  expect(acceptFix({ ...FIRST_FIX, ...changes })).toBe(expected);
});
