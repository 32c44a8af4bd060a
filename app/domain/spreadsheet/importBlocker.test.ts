import { planFile } from '@test/spreadsheets';

import { MAX_BACKUP_ITEM_COUNT } from '../backup/backupDocument';
import { MAX_NEW_SPACE_COUNT } from './importLimits';

const TWO_ITEMS = 'Name,Room\nLamp,Den\nSofa,Den';

it('allows an import that reaches MAX_BACKUP_ITEM_COUNT', () => {
  const totalItemCount = MAX_BACKUP_ITEM_COUNT - 2;

  expect(planFile(TWO_ITEMS, { totalItemCount }).blocker).toBeNull();
});

it('blocks an import that exceeds MAX_BACKUP_ITEM_COUNT', () => {
  const totalItemCount = MAX_BACKUP_ITEM_COUNT - 1;

  expect(planFile(TWO_ITEMS, { totalItemCount }).blocker).toBe(
    'too_many_items',
  );
});

it('blocks an import that exceeds MAX_NEW_SPACE_COUNT', () => {
  const rows = Array.from(
    { length: MAX_NEW_SPACE_COUNT + 1 },
    (_, index) => `Lamp,Den ${index}`,
  );

  expect(planFile(['Name,Room', ...rows].join('\n')).blocker).toBe(
    'too_many_spaces',
  );
});

it('blocks a file without a name column', () => {
  expect(planFile('Ding,Ort\nLampe,Flur').blocker).toBe('missing_name_column');
});
