import Papa from 'papaparse';

import { buildItem, CLOSET, NOW } from '@test/factories';
import { planFile } from '@test/spreadsheets';

import { formatCsv } from './formatCsv';

function exportItem(overrides) {
  return formatCsv([buildItem(overrides)], [CLOSET]);
}

function parseFirstRow(csv: string) {
  return Papa.parse(csv, { header: true }).data[0];
}

it('starts with a byte order mark', () => {
  expect(exportItem({})).toMatch(/^\uFEFFName,/);
});

it('writes every field of an item', () => {
  const csv = exportItem({
    id: 'item-id',
    containerName: 'Box 4',
    status: 'organized',
    disposalMethod: 'given_away',
    quantity: 2,
    unitPrice: 129_500,
    purchaseDate: '2021-11-02',
    lastUsedAt: '2025-01-02T03:04:05.000Z',
    lastReviewedAt: '2025-06-07T08:09:10.000Z',
    memo: 'Size M',
    photoPath: 'photos/coat.jpg',
  });

  expect(parseFirstRow(csv)).toEqual({
    Name: 'Wool coat',
    Space: 'Closet',
    'Box or shelf': 'Box 4',
    Status: 'Organized',
    Quantity: '2',
    'Price each': '129.50',
    'Purchase date': '2021-11-02',
    'Where it went': 'Given away',
    'Organized on': NOW,
    'Last used': '2025-01-02T03:04:05.000Z',
    'Last reviewed': '2025-06-07T08:09:10.000Z',
    'Added on': NOW,
    Memo: 'Size M',
    'Last edited in Tuckaway': NOW,
    'Tuckaway photo': 'photos/coat.jpg',
    'Tuckaway ID': 'item-id',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\nsecond line'])(
  'escapes the formula %j',
  memo => {
    expect(parseFirstRow(exportItem({ memo })).Memo).toBe(`'${memo}`);
  },
);

it('quotes a cell that another separator would split into a formula', () => {
  expect(exportItem({ memo: 'a;=1+1' })).toContain(',"a;=1+1",');
});

it.each(['=1+1', "'=1+1", "''=1+1", "' =1", "'90s jacket", "'"])(
  'imports the exported name %j unchanged',
  name => {
    expect(planFile(exportItem({ name })).changes).toMatchObject([{ name }]);
  },
);
