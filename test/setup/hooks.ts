import { format } from 'node:util';

import { setTimeZone } from '../setTimeZone';

// React and the libraries report misuse on the console, so any such output fails the test.
const consoleMessages: string[] = [];
console.warn = console.error = (...values) => {
  consoleMessages.push(format(...values));
};

afterEach(() => {
  setTimeZone('UTC');
  expect(consoleMessages.splice(0)).toEqual([]);
});
