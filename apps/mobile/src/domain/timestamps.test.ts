import { getNextTimestamp } from './timestamps';

const NOW = new Date('2027-01-16T20:00:00.000Z');

it.each([
  [undefined, '2027-01-16T20:00:00.000Z'],
  ['2027-01-16T19:00:00.000Z', '2027-01-16T20:00:00.000Z'],
  ['2027-01-16T20:00:00.000Z', '2027-01-16T20:00:00.001Z'],
  ['2027-01-16T20:00:30.000Z', '2027-01-16T20:00:30.001Z'],
])('at 20:00, follows %s with %s', (previousTimestamp, expected) => {
  expect(getNextTimestamp(NOW, previousTimestamp)).toBe(expected);
});
