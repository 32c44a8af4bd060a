import { strToU8, zipSync } from 'fflate';

import { readFixture, toBytes } from '@test/spreadsheets';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';
import { readTable } from './table';

function readCells(text: string) {
  const { table } = readTable(toBytes(text));
  return [table.headers, ...table.rows.map(row => row.cells)];
}

it.each([
  ['commas', 'Name,Room\n"Lamp, tall",Office\n'],
  ['semicolons', 'Name;Room\nLamp, tall;Office\n'],
  ['tabs', 'Name\tRoom\nLamp, tall\tOffice\n'],
  ['pipes', 'Name|Room\nLamp, tall|Office\n'],
  ['a byte order mark', '\uFEFF"Name","Room"\n"Lamp, tall",Office'],
  ['CRLF line endings', 'Name;Room\r\nLamp, tall;Office\r\n'],
  ['CR line endings', 'Name;Room\rLamp, tall;Office\r'],
  ['mixed line endings', 'Title\r\nName;Room\nLamp, tall;Office\r\n'],
  ['spaces around cells', ' Name , Room\n "Lamp, tall" , "Office"\n'],
  ['empty rows', '\nName;Room\n;\n  \nLamp, tall;Office\n;\n'],
  ['trailing separators', 'Name;Room;;\nLamp, tall;Office;;\n'],
  ['a title with commas', 'Ours, all, in 2026\n\nName;Room\nLamp, tall;Office'],
  ['a form above the header', 'Name:;Ann\nName;Room\nLamp, tall;Office'],
  ['a sep= line', 'sep=;\nName;Room\nLamp, tall;Office'],
  ['a repeated header row', 'Name;Room\nLamp, tall;Office\nName;Room\n'],
])('reads a file with %s', (_variant, text) => {
  expect(readCells(text)).toEqual([
    ['Name', 'Room'],
    ['Lamp, tall', 'Office'],
  ]);
});

it('finds a header row that has no known header', () => {
  expect(readCells('Inventar;;\nDing;Ort;Preis\nBox;Keller;12,50')).toEqual([
    ['Ding', 'Ort', 'Preis'],
    ['Box', 'Keller', '12,50'],
  ]);
});

it('keeps the line endings inside a quoted cell', () => {
  expect(readCells('Name\r\n"a\r\nb\rc"\r\n')[1]).toEqual(['a\r\nb\rc']);
});

it('reads an inch mark in an unquoted cell as text', () => {
  expect(readCells('Name\r\n27" monitor\r\n55" TV')).toEqual([
    ['Name'],
    ['27" monitor'],
    ['55" TV'],
  ]);
});

it('keeps a leading apostrophe that escapes no formula', () => {
  expect(readCells("Name\n'90s jacket")[1]).toEqual(["'90s jacket"]);
});

it('numbers rows as a spreadsheet app does', () => {
  const { table } = readTable(toBytes('Ours\n\nName\n"Two\nlines"\n\nLamp'));

  expect(table.rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

it('accepts exactly MAX_ROW_COUNT rows, not counting empty ones', () => {
  const { table } = readTable(
    toBytes(`Name\n${'a\n\n'.repeat(MAX_ROW_COUNT)}`),
  );

  expect(table.rows).toHaveLength(MAX_ROW_COUNT);
});

it.each([
  ['Windows-1252', 'not_utf8', readFixture('windows-1252.csv')],
  ['UTF-16', 'not_utf8', Buffer.from('\uFEFFName\nLamp', 'utf16le')],
  ['unmarked UTF-16', 'not_utf8', Buffer.from('Name\nШкаф', 'utf16le')],
  ['a workbook', 'not_utf8', zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
  ['an empty file', 'no_rows', ''],
  ['a header without rows', 'no_rows', 'Name,Room\n,\n'],
  [
    'one row too many',
    'too_many_rows',
    `Name\n${'a\n'.repeat(MAX_ROW_COUNT + 1)}`,
  ],
  [
    'one column too many',
    'too_many_columns',
    `Name\n${'a,'.repeat(MAX_COLUMN_COUNT + 1)}`,
  ],
])('refuses %s with %s', (_variant, code, content) => {
  expect(readTable(toBytes(content))).toEqual({ fileError: { code } });
});

it('refuses an unclosed quote and names its row', () => {
  expect(readTable(toBytes('Name\nLamp\n"Sofa\nTable\n'))).toEqual({
    fileError: { code: 'invalid_quotes', rowNumber: 3 },
  });
});
