import { assignColumns, matchColumns } from './columns';

function listFields(columns) {
  return columns.map(column => column.field);
}

describe('matchColumns', () => {
  it.each([
    'Purchase date',
    'PURCHASE_DATE',
    'purchaseDate',
    'Purchase date (dd/mm)',
    'HB.purchase_time',
  ])('matches "%s" to purchaseDate', header => {
    expect(listFields(matchColumns([header]))).toEqual(['purchaseDate']);
  });

  it.each([
    [['Description'], ['name']],
    [
      ['Description', 'Item'],
      ['memo', 'name'],
    ],
    [
      ['Item #', 'Description'],
      ['memo', 'name'],
    ],
    [['Location'], ['spaceName']],
    [
      ['Location', 'Room'],
      ['containerName', 'spaceName'],
    ],
    [
      ['Price', 'Purchase price'],
      ['memo', 'unitPrice'],
    ],
    [
      ['Name', 'Name'],
      ['name', 'memo'],
    ],
    [
      ['Type', 'Depth', 'URL'],
      ['memo', 'memo', 'memo'],
    ],
    [
      ['ID', 'SID', 'HB.import_ref'],
      [null, null, null],
    ],
  ])('matches %j to %j', (headers, expectedFields) => {
    expect(listFields(matchColumns(headers))).toEqual(expectedFields);
  });
});

describe('assignColumns', () => {
  const columns = matchColumns(['Name', 'Brand', 'Color']);

  it('moves the previous column of a field into the memo', () => {
    expect(listFields(assignColumns(columns, 'name', [1]))).toEqual([
      'memo',
      'name',
      'memo',
    ]);
  });

  it('leaves out a column that is removed from the memo', () => {
    expect(listFields(assignColumns(columns, 'memo', [2]))).toEqual([
      'name',
      null,
      'memo',
    ]);
  });
});
