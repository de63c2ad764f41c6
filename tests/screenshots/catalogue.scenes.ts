import { curriculum } from '@warraq/domain/curriculum';
import { schoolLabel } from '@warraq/domain/school-words';
import { subjectNames } from '@warraq/domain/subjects';

import { scene } from './scene';

const sixthScientific = curriculum.find(
  ({ grade, branch }) => grade === 6 && branch === 'scientific',
);

scene('catalogue', async ({ app, server, language, snap }) => {
  const seller = await server.openShop({ language });
  await seller.addSection({ nameAr: 'الكتب الدراسية', nameEn: 'School books' });
  const { stage, grade, branch } = sixthScientific;
  const { chemistry, english } = subjectNames[language];
  await seller.addProduct({ name: chemistry, kind: 'book', stage, grade, branch });
  await app.open('/menu', { as: seller });
  await app.press('menu.tools.title');
  await app.press('catalogue.title.book');

  await app.press('menu.editor.grade');
  await snap('grades');
  await app.page.getByRole('radio', { name: schoolLabel(sixthScientific, language) }).click();
  await app.press('catalogue.add.book', { count: 6 });
  await snap('no-price');
  await app.fill('catalogue.priceForAll', '5000');
  await app.page.getByLabel(app.t('catalogue.priceOf', { name: english })).fill('7500');
  await snap('books');
  await app.press('catalogue.add.book', { count: 6 });
  await snap('added');
  await app.tab('catalogue.kinds.notes').click();
  await snap('notes');
  await app.tab('catalogue.kinds.stationery').click();
  await snap('stationery');
  await app.press('common.back');
});
