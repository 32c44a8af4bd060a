import { compareNames } from './text';

it('orders the numbers in names by value', () => {
  expect(['Box 10', 'Box 2'].sort(compareNames)).toEqual(['Box 2', 'Box 10']);
});
