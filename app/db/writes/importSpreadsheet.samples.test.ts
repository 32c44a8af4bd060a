import { toCalendarDate } from '@app/domain/calendarDate';
import { setTimeZone } from '@test/setTimeZone';
import { importFile, planFile, readFixture } from '@test/spreadsheets';
import { openTestContext } from '@test/testContext';

async function importFixture(fileName: string, options = {}) {
  return importFile(await openTestContext(), readFixture(fileName), options);
}

it('imports plain.csv', async () => {
  const { items } = await importFixture('plain.csv');

  expect(items).toMatchObject([
    {
      name: 'Wool coat',
      spaceName: 'Closet',
      status: 'stored',
      purchaseDate: '2021-11-02',
      memo: 'Dry clean only, size M',
    },
    { name: 'Fondue set', spaceName: 'Kitchen', status: 'to_organize' },
    {
      name: 'Film camera',
      spaceName: 'Closet',
      status: 'keepsake',
      memo: 'From Dad\nNeeds a battery',
    },
  ]);
});

it('imports european-excel.csv', async () => {
  const { items } = await importFixture('european-excel.csv');

  expect(items).toMatchObject([
    {
      name: 'Étagère',
      purchaseDate: '2020-03-24',
      unitPrice: 1_249_500,
      quantity: 1,
    },
    {
      name: 'Шуруповерт',
      purchaseDate: '2022-11-05',
      unitPrice: 16_550,
      quantity: 2,
    },
  ]);
});

it.each([
  ['day_first', '2021-04-03', '2020-12-11'],
  ['month_first', '2021-03-04', '2020-11-12'],
])('imports ambiguous-dates.csv as %s', async (answer, ...expectedDates) => {
  const { items } = await importFixture('ambiguous-dates.csv', {
    formatAnswers: { 2: answer },
  });

  expect(items.map(item => item.purchaseDate)).toEqual(expectedDates);
});

it('imports no-space-column.tsv into the chosen space', async () => {
  const { items } = await importFixture('no-space-column.tsv', {
    defaultSpaceName: 'Closet',
  });

  expect(items).toMatchObject([
    {
      name: 'Linen shirt',
      spaceName: 'Closet',
      memo: 'Brand: Acme\nColor: white',
    },
    {
      name: 'Linen shirt',
      status: 'stored',
      memo: 'Status: incoming\nBrand: Acme\nColor: blue',
    },
    { name: '=SUM(A1:A2)', memo: '' },
  ]);
});

it('imports problem-rows.csv', async () => {
  const { items } = await importFixture('problem-rows.csv');

  expect(items).toMatchObject([
    { name: 'Ladder', purchaseDate: null, memo: 'Purchased: last spring' },
    { name: 'Drill', purchaseDate: null, memo: 'Purchased: 09/30/0202' },
    { name: 'Saw', purchaseDate: null, memo: 'Purchased: 2999-01-01' },
    {
      name: 'Extra long outdoor extension cord with three sockets and a w',
      memo: 'Orange\nName: Extra long outdoor extension cord with three sockets and a wall-mounted reel',
    },
  ]);
});

it('imports homebox.csv', async () => {
  const { items } = await importFixture('homebox.csv');

  expect(items).toMatchObject([
    {
      name: 'Orbital sander',
      spaceName: 'Garage',
      containerName: 'Shelf 2 / Red bin',
      status: 'stored',
      unitPrice: 49_900,
      memo: '125 mm\nPads in lid\nTags: Tools; Power\nSerial number: SN-1\nColor: Green',
    },
    {
      name: 'Monitor',
      spaceName: 'Office',
      quantity: 2,
      status: 'organized',
      disposalMethod: 'sold',
      memo: 'Sold to: Flea market\nSold price: 40',
    },
  ]);
});

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'keeps the dates of homebox.csv in %s',
  async timeZone => {
    setTimeZone(timeZone);

    const { items } = await importFixture('homebox.csv');

    expect(items[0].purchaseDate).toBe('2022-02-14');
    expect(toCalendarDate(items[1].organizedAt)).toBe('2024-05-04');
  },
);

it('imports sortly.csv', async () => {
  const { items } = await importFixture('sortly.csv');

  expect(items).toMatchObject([
    {
      name: 'String lights',
      spaceName: 'Basement',
      containerName: 'Box 4',
      quantity: 3,
      photoPath: null,
    },
    { name: 'Tree stand', spaceName: 'Basement', containerName: '' },
  ]);
});

it('imports zetavg-inventory.csv', async () => {
  const { items } = await importFixture('zetavg-inventory.csv');

  expect(items).toMatchObject([
    { name: 'Winter box', spaceName: 'Collection 0001' },
    {
      name: 'Down jacket',
      spaceName: 'Collection 0001',
      containerName: 'Winter box',
      purchaseDate: '2021-11-02',
      unitPrice: 129_500,
    },
    { name: 'Stapler', spaceName: 'Collection 0002' },
  ]);
});

it.each([
  ['plain.csv', null, []],
  ['european-excel.csv', null, []],
  ['homebox.csv', null, []],
  ['sortly.csv', null, []],
  ['zetavg-inventory.csv', null, []],
  ['ambiguous-dates.csv', 'unanswered_question', []],
  ['no-space-column.tsv', 'missing_space', ['invalid_value']],
  [
    'problem-rows.csv',
    null,
    [
      'missing_name',
      'invalid_value',
      'invalid_value',
      'future_date',
      'too_long',
    ],
  ],
])('plans %s with blocker %s and warnings %j', (fileName, blocker, codes) => {
  expect(planFile(readFixture(fileName))).toMatchObject({
    blocker,
    warnings: codes.map(code => ({ code })),
  });
});
