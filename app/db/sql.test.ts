import { sql } from './sql';

it('binds an interpolated value as a parameter', () => {
  expect(sql`name = ${"' OR TRUE --"}`).toEqual({
    sql: 'name = ?',
    params: ["' OR TRUE --"],
  });
});

it('keeps parameters in order across nested statements', () => {
  expect(sql`${1} + ${sql`(${2} * ${null})`} + ${4}`).toEqual({
    sql: '? + (? * ?) + ?',
    params: [1, 2, null, 4],
  });
});
