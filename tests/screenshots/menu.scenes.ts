import { randomUUID } from 'node:crypto';

import { addSampleMenu } from '@warraq/dev-server/samples/sample-menu';
import type { Product } from '@warraq/domain/menu';
import { gradeName, stageNames } from '@warraq/domain/school-words';

import type { Preview } from '../browser/preview';
import { setAfternoon } from './afternoon-shop';
import { scene } from './scene';
import type { Stage } from './scene';

const wording = {
  ar: {
    emptySection: 'الحقائب المدرسية',
    search: 'سادس ملزمه',
    longName:
      'ملزمة الفيزياء للصف السادس العلمي، الأستاذ عبد الرحمن عبد الكريم الموسوي، الجزء الثاني مع حلول الأسئلة الوزارية سنة 2027',
  },
  en: {
    emptySection: 'School bags',
    search: 'sixth notes',
    longName:
      'Physics notes for the sixth scientific grade by Abdulrahman Abdulkarim al-Musawi, part two with solved exam papers, 2027',
  },
};

async function stockedShop(
  { server, language }: Stage,
  kind: 'openShop' | 'pendingShop' = 'openShop',
) {
  const seller = await server[kind]({ language });
  const products = await addSampleMenu(server.context, seller.shop);
  const [physicsNotes] = products.filter(({ name }) => name.endsWith('2027'));
  return { ...seller, physicsNotes };
}

const radio = (app: Preview, name: string) => app.page.getByRole('radio', { name }).last();
const closeSheet = (app: Preview) => app.page.mouse.click(180, 40);
const rowOf = (app: Preview, { name }: Product) => app.words(name);
const sectionOptions = (app: Preview) =>
  app.page.getByRole('button', { name: app.t('menu.sections.options', { name: '' }) });

scene('menu', async (stage) => {
  const { app, snap } = stage;
  await setAfternoon(stage);
  await app.open('/menu', { as: await stockedShop(stage, 'pendingShop') });
  await snap('pending');
  await app.tab('orders.title').click();
  await app.heading('menu.readiness.title').waitFor();
  await app.scrollToEnd();
  await snap('readiness');
  await app.open('/menu', { as: await stockedShop(stage) });
});

scene('menu-empty', async ({ app, server, language, snap }) => {
  const seller = await server.pendingShop({ language });
  await app.open('/sections', { as: seller });
  await snap('sections');
  await app.open('/menu', { as: seller });
});

scene('menu-first-section', async ({ app, server, language }) => {
  const seller = await server.pendingShop({ language });
  await seller.addSection({ nameAr: wording[language].emptySection });
  await app.open('/menu', { as: seller });
});

scene('menu-loading', async ({ app, server, language }) => {
  await app.hold('/products');
  await app.open('/menu', { as: await server.openShop({ language }) });
});

scene('menu-error', async ({ app, server, language }) => {
  await app.fail('/products', 500, { code: 'internal', message: '' });
  await app.open('/menu', { as: await server.openShop({ language }) });
  await app.heading('errors.loadFailed').waitFor();
});

scene('menu-offline', async (stage) => {
  const { app } = stage;
  const seller = await stockedShop(stage);
  await app.open('/menu', { as: seller });
  await app.goOffline();
  await app.toggle('menu.hiddenSwitch', { name: seller.physicsNotes.name }).click();
});

scene('menu-two-banners', async (stage) => {
  const { app, server, language, snap } = stage;
  await app.open('/menu', { as: await server.pendingShop({ language }) });
  await app.goOffline();
  await snap('empty');

  await app.mendNetwork();
  await app.open('/menu', { as: await stockedShop(stage, 'pendingShop') });
  await app.goOffline();
  await snap('filled');
  await app.press('menu.tools.title');
  await app.press('menu.tools.select');
  await app.press('menu.selection.all');
});

scene('menu-tools', async (stage) => {
  const { app, snap } = stage;
  await app.open('/menu', { as: await stockedShop(stage) });
  await sectionOptions(app).first().click();
  await snap('section');
  await closeSheet(app);
  await app.press('menu.tools.title');
});

scene('menu-search', async (stage) => {
  const { app, language, snap } = stage;
  const seller = await stockedShop(stage);
  await app.open('/menu', { as: seller });
  await app.fill('menu.search', wording[language].emptySection);
  await app.heading('menu.noMatches.title').waitFor();
  await snap('no-matches');
  await app.fill('menu.search', wording[language].search);
  await rowOf(app, seller.physicsNotes).waitFor();
});

scene('menu-filter', async (stage) => {
  const { app, language, snap } = stage;
  await app.open('/menu', { as: await stockedShop(stage) });
  await app.press('menu.editor.section');
  await snap('section');
  await app.radio('menu.filter.allSections').click();
  await app.press('menu.filter.stage');
  await radio(app, stageNames[language].preparatory).click();
  await radio(app, gradeName('preparatory', 6, language)).click();
  await snap('stage');
  await app.press('menu.filter.show', { count: 3 });
});

scene('menu-selection', async (stage) => {
  const { app, snap } = stage;
  await app.open('/menu', { as: await stockedShop(stage) });
  await app.press('menu.tools.title');
  await app.press('menu.tools.select');
  await app.page.getByRole('checkbox').nth(0).click();
  await app.page.getByRole('checkbox').nth(1).click();
  await app.press('menu.selection.spoken.move');
  await snap('move');
  await closeSheet(app);
  await app.press('menu.selection.spoken.delete');
  await snap('delete');
  await app.press('common.notNow');
});

scene('menu-prices', async (stage) => {
  const { app, snap } = stage;
  await app.open('/menu', { as: await stockedShop(stage) });
  await sectionOptions(app).first().click();
  await app.press('menu.sections.reprice');
  await app.fill('catalogue.prices.amount.raise', '2');
  await snap('preview');
  await app.press('catalogue.prices.apply');
  await app.text('catalogue.prices.changed', { count: 3 }).waitFor();
});

scene('menu-photos', async (stage) => {
  const { app, snap } = stage;
  await app.open('/menu', { as: await stockedShop(stage) });
  await app.press('menu.filter.status.noPhoto');
  await snap('list');
  await app.press('catalogue.photos.start', { count: 2 });
});

scene('menu-longest', async ({ app, server, language, snap }) => {
  const seller = await server.openShop({ language });
  const { longName, emptySection } = wording[language];
  await seller.addSection({ nameAr: longName });
  await seller.addSection({ nameAr: emptySection });
  const product = await seller.addProduct({
    name: longName,
    price: 10_000_000,
    kind: 'notes',
    stage: 'preparatory',
    grade: 6,
    branch: 'scientific',
    soldOut: true,
    hidden: true,
  });
  await app.open(`/product/${product.id}`, { as: seller });
  await snap('editor');
  await app.press('menu.editor.delete');
  await snap('delete');
  await app.open('/sections', { as: seller });
  await snap('sections');
  await app.open('/menu', { as: seller });
});

scene('sections', async (stage) => {
  const { app, language, snap } = stage;
  const seller = await stockedShop(stage);
  await app.open('/sections', { as: seller });
  await app.press('menu.sections.add');
  await snap('add');
  await app.fill('menu.sections.name', wording[language].emptySection);
  await app.press('menu.sections.create');
  const toast = app.text('menu.sections.added');
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
  await app.press('menu.sections.options', { name: wording[language].emptySection });
  await snap('options');
  await app.press('menu.sections.delete');
  await snap('delete');
  await app.press('common.notNow');
});

scene('product-new', async (stage) => {
  const { app, snap } = stage;
  const seller = await stockedShop(stage);
  await app.open('/menu', { as: seller });
  await app.press('common.add');
  await snap('blank');
  await app.fill('menu.editor.price', '1600');
  await app.press('common.save');
  await snap('errors');
  await app.press('common.back');
  await snap('discard');
  await app.open(`/product/new?copyOf=${seller.physicsNotes.id}`, { as: seller });
  await snap('copy');
  await app.press('menu.editor.saveAndAdd');
  await snap('twin');
  await app.press('menu.editor.twinConfirm');
  await app.text('menu.editor.addedSoFar', { count: 1 }).waitFor();
});

scene('product-no-stage', async ({ app, server, language }) => {
  const seller = await server.pendingShop({ language });
  await seller.addSection({ nameAr: 'الملازم', nameEn: 'Notes' });
  await app.open('/product/new', { as: seller });
  await app.fill('menu.editor.name', wording[language].longName);
  await app.fill('menu.editor.price', '8000');
  await app.press('common.save');
  await app.text('errors.fields.stage_required').waitFor();
});

scene('product-edit', async (stage) => {
  const { app, snap } = stage;
  const seller = await stockedShop(stage);
  await app.open(`/product/${randomUUID()}`, { as: seller });
  await snap('missing');
  await app.open(`/product/${seller.physicsNotes.id}`, { as: seller });
  await snap('top');
  await app.press('menu.editor.photo');
  await snap('photo');
  await closeSheet(app);
  await app.press('menu.editor.subject');
  await snap('subject');
  await closeSheet(app);
  await app.scrollToEnd();
});
