import { planFile } from '@test/spreadsheets';

function planColumn(header: string, texts: string[], answer?) {
  const rows = texts.map(text => `Lamp\t${text}`);
  return planFile([`Name\t${header}`, ...rows].join('\n'), {
    formatAnswers: { 1: answer },
  });
}

describe('prices', () => {
  it.each([
    '1249.5',
    '1249,50',
    '1.2495E+03',
    '$1,249.50',
    'US$ 1,249.50',
    '1.249,50 €',
    '1\u202F249,50 EUR',
    'CHF 1’249.50',
    '１２４９．５',
  ])('reads "%s" as 1249.50', text => {
    expect(planColumn('Price', [text])).toMatchObject({
      changes: [{ unitPrice: 1_249_500 }],
      questions: [],
    });
  });

  it.each(['about 50', '-5', '(5.00)', '10-20', '5k', '#VALUE!'])(
    'rejects "%s"',
    text => {
      expect(planColumn('Price', [text]).warnings).toMatchObject([
        { code: 'invalid_value', text },
      ]);
    },
  );

  it('asks about a price that its column does not settle', () => {
    expect(planColumn('Price', ['20', '1.249']).questions).toMatchObject([
      { text: '1.249', options: [{ value: 1249 }, { value: 1_249_000 }] },
    ]);
  });

  it('reads an ambiguous price as answered', () => {
    expect(planColumn('Price', ['1.249'], ',').changes).toMatchObject([
      { unitPrice: 1_249_000 },
    ]);
  });

  it('settles the decimal separator from another price', () => {
    expect(planColumn('Price', ['1.249', '16,55'])).toMatchObject({
      changes: [{ unitPrice: 1_249_000 }, { unitPrice: 16_550 }],
      questions: [],
    });
  });
});

describe('quantities', () => {
  it.each([
    ['3', 3],
    ['3.0', 3],
    ['3,00', 3],
    ['x3', 3],
    ['3 pcs', 3],
    ['1,200', 1200],
  ])('reads "%s" as %d', (text, quantity) => {
    expect(planColumn('Qty', [text]).changes).toMatchObject([{ quantity }]);
  });

  it.each(['0', '1.5', '2 pairs', '100000'])('rejects "%s"', text => {
    expect(planColumn('Qty', [text]).warnings).toMatchObject([
      { code: 'invalid_value', text },
    ]);
  });

  it('asks whether 1.000 is one or a thousand', () => {
    expect(planColumn('Qty', ['1.000']).questions).toMatchObject([
      { options: [{ value: 1 }, { value: 1000 }] },
    ]);
  });
});
