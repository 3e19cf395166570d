import { getRemainingDayCount } from './retention';
import { DAY_MILLISECONDS } from './time';

it.each([
  [-5, 30],
  [0, 30],
  [1, 29],
  [29.9, 1],
  [45, 0],
])('after %d days, reports %d days left', (elapsedDayCount, expected) => {
  expect(getRemainingDayCount(0, elapsedDayCount * DAY_MILLISECONDS)).toBe(expected);
});
