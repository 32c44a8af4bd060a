import { setTimeZone } from '@test/setTimeZone';
import { planFile } from '@test/spreadsheets';

function planDates(texts: string[], answer?) {
  const rows = texts.map(text => `Lamp\t${text}`);
  const plan = planFile(['Name\tBought', ...rows].join('\n'), {
    formatAnswers: { 1: answer },
  });
  return { ...plan, dates: plan.changes.map(values => values.purchaseDate) };
}

function listOptionValues({ questions }) {
  return questions.flatMap(({ options }) => options.map(({ value }) => value));
}

it.each([
  '2021-11-24',
  '2021/11/24',
  '2021. 11. 24.',
  '20211124',
  '2021年11月24日',
  '２０２１－１１－２４',
  '24.11.2021',
  '11/24/2021',
  '11/24/21',
  '11/24/2021 1:26 PM',
  '24 Nov 2021',
  '24-NOV-21',
  'Nov. 24, 2021',
  'Wednesday, November 24th, 2021',
  '2021-11-24 23:30:00',
  '2021-11-24T00:00:00.000Z',
  '2021-11-25T02:00:00Z',
  '44524',
  '1637805600',
  '1637805600000',
])('reads "%s" as 2021-11-24 in New York', text => {
  setTimeZone('America/New_York');

  expect(planDates([text])).toMatchObject({
    dates: ['2021-11-24'],
    questions: [],
  });
});

it.each([
  '2021',
  'Nov 2021',
  '11/24',
  '2021-02-30',
  '2021-13-01',
  '1.64E+12',
  '24 Foo 2021',
])('rejects "%s"', text => {
  expect(planDates([text]).warnings).toMatchObject([
    { code: 'invalid_value', text },
  ]);
});

it.each(['', '-', 'N/A'])('reads "%s" as no date', text => {
  expect(planDates([text])).toMatchObject({ dates: [null], warnings: [] });
});

it('accepts today and rejects tomorrow', () => {
  expect(planDates(['2026-06-15', '2026-06-16']).warnings).toMatchObject([
    { rowNumber: 3, code: 'future_date' },
  ]);
});

it('reads a distant two-digit year in the previous century', () => {
  expect(planDates(['24/11/98']).dates).toEqual(['1998-11-24']);
});

it('settles the order of a column from any one of its values', () => {
  expect(planDates(['03/04/2021', '03/24/2021'])).toMatchObject({
    dates: ['2021-03-04', '2021-03-24'],
    questions: [],
  });
});

it('asks nothing when both orders give the same date', () => {
  expect(planDates(['03/03/2021']).questions).toEqual([]);
});

it.each([
  ['an ISO date', ['2021-03-24']],
  ['a month name', ['24 Mar 2021']],
  ['values in both orders', ['24/03/2021', '03/24/2021']],
])('does not settle the order from %s', (_variant, otherTexts) => {
  const plan = planDates([...otherTexts, '03/04/2021']);

  expect(listOptionValues(plan)).toEqual(['2021-04-03', '2021-03-04']);
});

it('asks whether a two-digit year comes first', () => {
  expect(listOptionValues(planDates(['21-11-02']))).toEqual([
    '2002-11-21',
    '2021-11-02',
  ]);
});

it('applies the answer only to the ambiguous values of a mixed column', () => {
  const { dates } = planDates(
    ['24/03/2021', '03/25/2021', '03/04/2021'],
    'month_first',
  );

  expect(dates).toEqual(['2021-03-24', '2021-03-25', '2021-03-04']);
});
