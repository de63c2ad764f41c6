import { expect, test } from 'vitest';

import { addedBy, aWorkbook, contentsOf, problemsOf } from './builders';

const list = 'Name,Section,Price\nPrinter,Office,250';

test.each([
  'الأسعار بالألف دينار',
  'المبالغ بآلاف الدنانير',
  'قائمة القرطاسية بالدولار',
  'Prices are in thousands',
  'Price list (USD)',
  'Currency:,$',
])('the title "%s" is a problem', async (title) => {
  expect(await problemsOf(`${title}\n${list}`)).toEqual([[1, 'price', 'price_unit']]);
});

test('a footer that puts the prices in dollars is a problem', async () => {
  expect(await problemsOf(`${list}\n\nملاحظة: الأسعار بالدولار`)).toEqual([
    [4, 'price', 'price_unit'],
  ]);
});

test.each(['السعر (ألف دينار)', 'السعر بالدولار', 'Price $', "Price '000"])(
  'the heading "%s" is a problem even when the seller matches it as the price',
  async (heading) => {
    const contents = await contentsOf(
      list.replace('Price', () => heading),
      { columns: 'name,section,price' },
    );

    expect(contents.problems).toMatchObject([{ row: 1, code: 'price_unit', value: heading }]);
  },
);

test('a sheet whose name puts its prices in dollars is a problem', async () => {
  const rows = list.split('\n').map((line) => line.split(','));

  expect(await problemsOf(aWorkbook([{ name: 'بالدولار', rows }]))).toEqual([
    [1, 'price', 'price_unit'],
  ]);
});

test.each([
  'مكتبة ألف باء',
  'الأسعار تتغير حسب سعر الدولار',
  'التوصيل مجاني فوق 50 ألف',
  'نقبل الدفع بالدولار',
  'Prices are in dinars',
])('the title "%s" leaves the prices in dinars', async (title) => {
  expect(await addedBy(`${title}\n${list}`)).toEqual(['Printer, Office, 250']);
});
