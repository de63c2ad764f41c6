import { describe, expect, test } from 'vitest';

import { aProduct, aWorkbook, menuOf, offers, physics, plan, preview, updatedBy } from './builders';

describe('a list that is imported again means the same products', () => {
  test('when its section was renamed in the file', async () => {
    expect(
      await preview('Name,Section,Price\nPen,Writing,500', menuOf([aProduct()])),
    ).toMatchObject({
      added: 0,
      updates: [{ changes: [{ column: 'section', from: 'Pens', to: 'Writing' }] }],
      similar: { same: 1 },
    });
  });

  test('when its sheet was renamed', async () => {
    const file = aWorkbook([
      {
        name: 'Writing',
        rows: [
          ['Name', 'Price'],
          ['Pen', 500],
        ],
      },
    ]);

    expect(await plan(file, menuOf([aProduct()]))).toMatchObject({ unchanged: 1 });
  });

  test('when its teacher was given a title', async () => {
    const file = 'Name,Teacher,Price\nPen,الأستاذ علي,750';

    expect(await preview(file, menuOf([aProduct({ author: 'علي' })]))).toMatchObject({
      updated: 1,
      similar: { same: 1 },
    });
  });

  test('when a type was added to a row', async () => {
    const updated = await updatedBy(
      'Name,Type\nPen,Stationery',
      menuOf([aProduct({ kind: 'other' })]),
    );

    expect(updated).toMatchObject([{ kind: 'stationery' }]);
  });

  test('when a grade was added to a row', async () => {
    const book = aProduct({ name: 'Physics', kind: 'other' });

    const updated = await updatedBy(
      'Name,Section,Grade\nPhysics,Pens,السادس العلمي',
      menuOf([book]),
    );

    expect(updated).toEqual([{ ...physics(6), id: book.id }]);
  });

  test('when a grade was added in the app, and keeps that grade', async () => {
    const file = 'Name,Section,Stage,Grade\nPhysics,Pens,,';

    expect(await plan(file, menuOf([physics(6)]))).toMatchObject({ unchanged: 1 });
  });

  test('unless the seller says that they are new', async () => {
    const file = 'Name,Section,Price\nPen,Writing,500';

    expect(await preview(file, menuOf([aProduct()]), { similar: 'new' })).toMatchObject({
      added: 1,
      updated: 0,
    });
  });
});

describe("a product's name in a section that the menu lacks is a new product", () => {
  test.each([
    ['a cell', 'Name,Section,Price\nPen,Gifts,750', {}],
    [
      "a sheet's name",
      aWorkbook([
        {
          name: 'Gifts',
          rows: [
            ['Name', 'Price'],
            ['Pen', 750],
          ],
        },
      ]),
      {},
    ],
    ["the seller's choice", 'Name,Price\nPen,750', { section: 'Gifts' }],
  ])('when %s gives the section, and the price differs', async (_source, file, choices) => {
    expect(await preview(file, menuOf([aProduct()]), choices)).toMatchObject({
      updated: 0,
      additions: [{ section: 'Gifts', resembles: { section: 'Pens' } }],
    });
  });

  test('when the old section has other products too', async () => {
    const menu = menuOf([aProduct(), aProduct({ name: 'Ink' })]);

    expect(await preview('Name,Section,Price\nPen,Gifts,500', menu)).toMatchObject({ added: 1 });
  });
});

describe('a new row', () => {
  const menu = menuOf([aProduct({ name: 'دفتر 60 ورقة' })]);

  test.each([
    ['in another of the sections', 'دفتر 60 ورقة,Offers'],
    ['with its words in another order', 'الدفتر (ورقة60),Pens'],
  ])('is pointed out when it has the name of a product %s', async (_how, cells) => {
    expect(await preview(`Name,Section,Price\n${cells},500`, menu)).toMatchObject({
      additions: [{ resembles: { name: 'دفتر 60 ورقة', section: 'Pens' } }],
      similar: { new: 1 },
    });
  });

  test('is pointed out when the product that it resembles has a row of its own', async () => {
    const file = 'Name,Section,Price\nدفتر 60 ورقة,Pens,500\nدفتر 60 ورقة,Offers,250';

    expect(await preview(file, menu)).toMatchObject({ unchanged: 1, similar: { new: 1 } });
  });

  test('changes the product that it resembles when the seller says so', async () => {
    const updated = await updatedBy('Name,Section,Price\nدفتر 60 ورقة,Offers,750', menu, {
      similar: 'same',
    });

    expect(updated).toMatchObject([{ sectionId: offers.id, price: 750 }]);
  });

  test.each([
    ['الرياضيات', 1],
    ['ملزمة الرياضيات', 0],
  ])('called %s resembles %i product called كتاب الرياضيات', async (name, count) => {
    const books = menuOf([aProduct({ name: 'كتاب الرياضيات' })]);

    expect((await preview(`Name,Section,Price\n${name},Pens,500`, books)).similar.new).toBe(count);
  });

  test('for another grade resembles nothing, and shows its grade', async () => {
    const file = 'Name,Section,Price,Grade\nPhysics,Pens,500,الخامس العلمي';

    expect(await preview(file, menuOf([physics(6)]))).toMatchObject({
      additions: [{ school: '5th scientific' }],
      similar: { same: 0, new: 0 },
    });
  });

  test('is added when an earlier row gave their namesake its first grade', async () => {
    const file = 'Name,Section,Price,Grade\nPhysics,Pens,500,خامس علمي\nPhysics,Pens,500,سادس علمي';

    expect(await preview(file, menuOf([physics(null)]))).toMatchObject({ updated: 1, added: 1 });
  });
});
