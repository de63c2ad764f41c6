import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  aProduct,
  aSection,
  menuOf,
  offers,
  pens,
  physics,
  plan,
  problemsOf,
  updatedBy,
} from './builders';

describe('matching', () => {
  test('a row with an id of this shop renames that product', async () => {
    const pen = aProduct();

    const updated = await updatedBy(`ID,Name\n${pen.id.toUpperCase()},Gel pen`, menuOf([pen]));

    expect(updated).toEqual([{ ...pen, name: 'Gel pen' }]);
  });

  test.each([randomUUID(), 'SKU-17'])('a row with an unknown id matches by name', async (id) => {
    const pen = aProduct();

    const updated = await updatedBy(`ID,Name,Price\n${id},Pen,750`, menuOf([pen]));

    expect(updated).toEqual([{ ...pen, price: 750 }]);
  });

  test.each([
    ['Blue Pen', 'BLUE PEN'],
    ['ملزمة الأحياء 2', 'ملزمه الاحياء ٢'],
    ["Teacher's guide - 2", 'Teacher’s guide – 2'],
    ['قلم', '\uFED7\uFEE0\uFEE2'],
  ])('%s spelt as %s is the same product, and keeps its name', async (name, spelling) => {
    const result = await plan(`Name,Price\n${spelling},500`, menuOf([aProduct({ name })]));

    expect(result).toMatchObject({ unchanged: 1, additions: [], updates: [] });
  });

  test('the section tells two products of one name apart', async () => {
    const onOffer = aProduct({ sectionId: offers.id });

    const updated = await updatedBy(
      'Name,Section,Price\nPen,Offers,250',
      menuOf([aProduct(), onOffer]),
    );

    expect(updated).toEqual([{ ...onOffer, price: 250 }]);
  });

  test('the grade tells two products of one name apart', async () => {
    const sixth = physics(6);

    const updated = await updatedBy(
      'Name,Grade,Price\nPhysics,6,9000',
      menuOf([physics(5), sixth]),
    );

    expect(updated).toEqual([{ ...sixth, price: 9000 }]);
  });

  test('the teacher tells two products of one name apart', async () => {
    const byHuda = aProduct({ author: 'Huda' });

    const updated = await updatedBy(
      'Name,Teacher,Price\nPen,HUDA,750',
      menuOf([aProduct({ author: 'Samir' }), byHuda]),
    );

    expect(updated).toEqual([{ ...byHuda, price: 750 }]);
  });

  test('the type tells study notes from the book of the same name', async () => {
    const file = 'Name,Section,Type,Grade,Price\nPhysics,Pens,ملزمة,السادس العلمي,9000';

    expect(await plan(file, menuOf([physics(6)]))).toMatchObject({
      additions: [{ product: { kind: 'notes' } }],
      updates: [],
    });
  });

  test('a book and study notes of one name may share a file', async () => {
    const file =
      'Name,Section,Type,Stage,Price\nMaths,Pens,Book,Primary,3000\nMaths,Pens,Notes,Primary,9000';

    expect(await problemsOf(file)).toEqual([]);
  });

  test('several matches are a problem on that row', async () => {
    const problems = await problemsOf('Name,Price\nPhysics,9000', menuOf([physics(5), physics(6)]));

    expect(problems).toEqual([[2, 'name', 'several_matches']]);
  });

  test('a new product listed twice is a problem on the second row', async () => {
    const problems = await problemsOf('Name,Section,Price\nPen,Pens,500\npen,Pens,750');

    expect(problems).toEqual([[3, 'name', 'repeated_product']]);
  });

  test("a new product listed under both of its section's names is listed twice", async () => {
    const problems = await problemsOf('Name,Section,Price\nPen,Pens,500\nPen,الأقلام,500');

    expect(problems).toEqual([[3, 'name', 'repeated_product']]);
  });

  test('a copied row that kept its id is a problem', async () => {
    const pen = aProduct();

    const problems = await problemsOf(`ID,Name\n${pen.id},Pen\n${pen.id},Pencil`, menuOf([pen]));

    expect(problems).toEqual([[3, 'id', 'repeated_id']]);
  });
});

describe('a matched product', () => {
  test('keeps whatever the file has no column for', async () => {
    const book = { ...physics(6), description: 'New edition', soldOut: true, hidden: true };

    expect(await updatedBy('Name,Price\nPhysics,750', menuOf([book]))).toEqual([
      { ...book, price: 750 },
    ]);
  });

  test('keeps its type when that cell is empty', async () => {
    expect(await plan('Name,Type\nPen,', menuOf([aProduct()]))).toMatchObject({ unchanged: 1 });
  });

  test('loses the school details that its new type does not have', async () => {
    const book = physics(6);

    const updated = await updatedBy(`ID,Type\n${book.id},Other`, menuOf([book]));

    expect(updated).toMatchObject([{ kind: 'other', stage: 'none', grade: null, branch: null }]);
  });

  test('moves to the section in its row', async () => {
    const pen = aProduct();

    const updated = await updatedBy(`ID,Section\n${pen.id},Offers`, menuOf([pen]));

    expect(updated).toEqual([{ ...pen, sectionId: offers.id }]);
  });
});

describe('a new product', () => {
  test('with no type is Other', async () => {
    const { additions } = await plan('Name,Section,Price\nNovel,Offers,5000');

    expect(additions).toMatchObject([{ product: { name: 'Novel', kind: 'other' } }]);
  });

  test('with a stage and no type is a book', async () => {
    const { additions } = await plan('Name,Section,Price,Stage\nMaths,Offers,5000,Primary');

    expect(additions).toMatchObject([{ product: { kind: 'book', stage: 'primary' } }]);
  });

  test('with a grade and no stage takes the stage chosen for the file', async () => {
    const file = 'اسم الكتاب,الصف,السعر\nرياضيات,الصف السادس,3000\nفيزياء,سادس علمي,3000\nقلم,,500';

    const { additions } = await plan(file, menuOf([]), { section: 'Books', stage: 'primary' });

    expect(additions.map(({ product }) => product.stage)).toEqual([
      'primary',
      'preparatory',
      'none',
    ]);
  });

  test('that is no book goes without the subject in its row', async () => {
    const { additions } = await plan('Name,Section,Price,Subject\nPrism,Offers,5000,Physics');

    expect(additions).toMatchObject([{ product: { kind: 'other', subject: null } }]);
  });

  test.each(['PENS', 'الاقلام'])('goes into the existing section called %s', async (section) => {
    const result = await plan(`Name,Section,Price\nPen,${section},500`);

    expect(result).toMatchObject({
      newSections: [],
      additions: [{ product: { sectionId: pens.id } }],
    });
  });

  test('has its missing section made once, after the others', async () => {
    const { newSections } = await plan('Name,Section,Price\nA4,Paper,500\nA3,paper,750');

    expect(newSections).toMatchObject([{ nameAr: 'Paper', sortOrder: 1 }]);
  });

  test.each([
    ['Name,Section,Price\nRuler,,500', 'section', 'required'],
    ['Name,Section,Price,Stage,Grade\nMaths,Books,500,,6', 'stage', 'stage_required'],
    ['Name,Section,Price,Type,Stage\nMaths,Books,500,Book,', 'stage', 'stage_required'],
    ['Name,Section,Price,Type,Stage\nMaths,Books,500,Other,Primary', 'stage', 'stage_not_allowed'],
    [
      'Name,Section,Price,Type,Stage,Grade\nMaths,Books,500,Book,Intermediate,5',
      'grade',
      'grade_not_in_stage',
    ],
    [
      'Name,Section,Price,Type,Stage,Branch\nMaths,Books,500,Book,Primary,Literary',
      'branch',
      'branch_not_allowed',
    ],
  ])('from %j has a problem with its %s: %s', async (file, column, code) => {
    expect(await problemsOf(file)).toEqual([[2, column, code]]);
  });

  test('is a problem when two sections have the name in its row', async () => {
    const menu = menuOf([], [offers, aSection('Offers')]);

    const problems = await problemsOf('Name,Section,Price\nPen,Offers,500', menu);

    expect(problems).toEqual([[2, 'section', 'several_sections']]);
  });

  test('is a problem when it needs a 201st section', async () => {
    const sections = Array.from({ length: 199 }, (_, index) => aSection(`Section ${index}`));

    const problems = await problemsOf(
      'Name,Section,Price\nA,First,500\nB,Second,500',
      menuOf([], sections),
    );

    expect(problems).toEqual([[3, 'section', 'too_many_sections']]);
  });

  test("is a problem when it would be the shop's 10,001st", async () => {
    const products = Array.from({ length: 9_999 }, (_, index) =>
      aProduct({ name: `Pen ${index}` }),
    );

    const problems = await problemsOf(
      'Name,Section,Price\nA,Pens,500\nB,Pens,500',
      menuOf(products),
    );

    expect(problems).toEqual([[3, 'name', 'too_many_products']]);
  });
});
