import { buildSpace } from '@test/factories';

import { validateSpaceFields } from './space';

function validateName(name: string, usedNames: string[] = []) {
  const otherSpaces = usedNames.map(usedName => buildSpace({ name: usedName }));
  return validateSpaceFields(buildSpace({ name }), otherSpaces).name;
}

it('trims the name', () => {
  expect(validateName('  Closet ')).toBe('Closet');
});

it('counts the name length in code points', () => {
  expect(validateName('📦'.repeat(30))).toBe('📦'.repeat(30));
});

it('rejects a name of 31 code points', () => {
  expect(() => validateName('📦'.repeat(31))).toThrow('too_long');
});

it.each([
  ['closet ', 'Closet'],
  ['Шкаф', 'шкаф'],
  ['ΚΗΠΟΣ', 'κηπος'],
  ['Cafe\u0301', 'café'],
])('rejects "%s" as a duplicate of "%s"', (name, usedName) => {
  expect(() => validateName(name, [usedName])).toThrow('duplicate_name');
});

it('accepts names that differ only by an accent', () => {
  expect(validateName('Café', ['Cafe'])).toBe('Café');
});
