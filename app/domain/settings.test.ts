import { parseDaySetting } from './settings';

it.each([
  ['1', 1],
  [' 45 ', 45],
  ['3650', 3650],
  ['3,650', 3650],
])('parses the day setting "%s"', (text, expectedDayCount) => {
  expect(parseDaySetting(text)).toBe(expectedDayCount);
});

it.each(['', '0', '3651', '-5', '1.5', '1,5', '1e2', '0x10', 'ten'])(
  'rejects the day setting "%s"',
  text => {
    expect(parseDaySetting(text)).toBeNull();
  },
);
