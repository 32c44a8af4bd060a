import { CLOSET } from '@test/factories';
import { planFile } from '@test/spreadsheets';

describe('spaces', () => {
  it('reuses a stored space in any letter case', () => {
    const plan = planFile('Name,Room\nCoat,CLOSET', { spaces: [CLOSET] });

    expect(plan).toMatchObject({
      changes: [{ spaceName: 'Closet' }],
      newSpaceNames: [],
    });
  });

  it('creates one space for names that differ in inner whitespace', () => {
    const plan = planFile('Name,Room\nSofa,Living room\nRug,living\u00A0 room');

    expect(plan.newSpaceNames).toEqual(['Living room']);
  });

  it('uses defaultSpaceName only for rows without a space', () => {
    const plan = planFile('Name,Room\nSofa,Den\nRug,', {
      defaultSpaceName: 'Attic',
    });

    expect(plan.changes).toMatchObject([
      { spaceName: 'Den' },
      { spaceName: 'Attic' },
    ]);
  });

  it('does not split the name of a room at a slash', () => {
    expect(planFile('Name,Room\nSofa,Living / Dining').newSpaceNames).toEqual([
      'Living / Dining',
    ]);
  });

  it('truncates a long space name at a code point', () => {
    const plan = planFile(`Name,Room\nSofa,${'📦'.repeat(31)}`);

    expect(plan.newSpaceNames).toEqual(['📦'.repeat(30)]);
  });
});

describe('statuses', () => {
  it.each(['TO ORGANIZE', 'to_organize', 'To organise.'])(
    'reads "%s" as to_organize',
    text => {
      expect(planFile(`Name,Status\nLamp,${text}`).changes).toMatchObject([
        { status: 'to_organize' },
      ]);
    },
  );

  it('keeps a status with a remark in the memo', () => {
    expect(planFile('Name,Status\nLamp,Sold (maybe)').changes).toEqual([
      { name: 'Lamp', memo: 'Status: Sold (maybe)' },
    ]);
  });

  it('reads a disposal method in the status column as organized', () => {
    expect(planFile('Name,Status\nLamp,Given away').changes).toMatchObject([
      { status: 'organized', disposalMethod: 'given_away' },
    ]);
  });

  it('moves the disposal method of an item that is not organized into the memo', () => {
    expect(
      planFile('Name,Status,Where it went\nLamp,Stored,Sold').changes,
    ).toEqual([
      { name: 'Lamp', status: 'stored', memo: 'Where it went: Sold' },
    ]);
  });
});

describe('memos', () => {
  it('puts notes before the labelled columns', () => {
    expect(
      planFile('Name,Brand,Notes\nLamp,Acme,Wobbly').changes,
    ).toMatchObject([{ memo: 'Wobbly\nBrand: Acme' }]);
  });

  it('names the columns that do not fit', () => {
    const plan = planFile(
      `Name,Notes,Brand,Color,Size\nLamp,${'a'.repeat(985)},Acme,Red,M`,
    );

    expect(plan.warnings).toMatchObject([
      { code: 'memo_overflow', text: 'Color, Size' },
    ]);
  });

  it('keeps a cell beyond the last header, with a warning', () => {
    expect(planFile('Name,Room\nLamp, tall,Office')).toMatchObject({
      changes: [{ memo: 'Column 3: Office' }],
      warnings: [{ code: 'extra_cells' }],
    });
  });
});

describe('rows', () => {
  it.each(['Total', '-----'])(
    'skips a row named "%s", with a warning',
    name => {
      expect(planFile(`Name,Room,Price\nLamp,Den,5\n${name},,5`)).toMatchObject(
        {
          addedCount: 1,
          warnings: [{ rowNumber: 3, code: 'non_item_row' }],
        },
      );
    },
  );

  it('imports a row whose ordinary Type column says Folder', () => {
    expect(planFile('Name,Type\nTax papers,Folder').addedCount).toBe(1);
  });

  it('imports only the item rows of Magic Home Inventory', () => {
    const plan = planFile(
      [
        'type,id,property,room,containers,name,depth,image,description',
        'property,1,Home,,,Home,0,,',
        'room,1,Home,Garage,,Garage,1,,',
        'item,7,Home,Garage,Toolbox,Hammer,3,,Claw',
      ].join('\n'),
    );

    expect(plan.changes).toEqual([
      {
        name: 'Hammer',
        spaceName: 'Garage',
        containerName: 'Toolbox',
        memo: 'Claw\nProperty: Home',
      },
    ]);
  });

  it('reads the zero values of Homebox as empty', () => {
    const plan = planFile(
      'HB.name,HB.purchase_price,HB.purchase_time,HB.sold_time,HB.insured\nLamp,0,0001-01-01,0001-01-01,false',
    );

    expect(plan.changes).toEqual([
      { name: 'Lamp', unitPrice: null, purchaseDate: null, memo: '' },
    ]);
  });
});

describe('container ids', () => {
  const header = 'ID,Collection Ref. No.,Name,Container ID';

  it('joins nested containers, outermost first', () => {
    const plan = planFile(`${header}\nc,1,Ring,b\nb,1,Tin,a\na,1,Trunk,`);

    expect(plan.changes[0].containerName).toBe('Trunk / Tin');
  });

  it('stops at a cycle', () => {
    const plan = planFile(`${header}\na,1,Trunk,b\nb,1,Tin,a`);

    expect(plan.changes[0].containerName).toBe('Tin');
  });
});
