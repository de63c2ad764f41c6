import { aWorkbook } from '../server/spreadsheets/builders';
import { scene } from './scene';

const files = {
  ar: {
    notebook: 'دفتر 100 ورقة',
    notebooks: 'الدفاتر',
    sound: `الاسم;القسم;السعر;الوصف;مخفي;الباركود
دفتر 100 ورقة;الدفاتر;1,750;غلاف مقوّى وورق أبيض مسطّر، يناسب المدارس والجامعات;نعم;
موسوعة تاريخ العراق من الحضارات القديمة إلى العصر الحديث في اثني عشر مجلداً، طبعة فاخرة ومنقّحة;الموسوعات;10,000,000;;;
قلم حبر أزرق;الأقلام;500;;;`,
    faulty: `الاسم;القسم;السعر;النوع;المرحلة
ملزمة الفيزياء;الملازم;8000;ملزمة
مسطرة;الأدوات;1600;قرطاسية
ألف ليلة وليلة;الروايات;مجاناً;رواية`,
  },
  en: {
    notebook: 'A4 notebook',
    notebooks: 'Notebooks',
    sound: `Name;Section;Price;Description;Hidden;Barcode
A4 notebook;Notebooks;1,750;A hard cover and ruled white paper, for school and university;Yes;
The history of Iraq from the first cities to the present day, in twelve bound volumes, revised and illustrated edition;Encyclopaedias;10,000,000;;;
Blue ink pen;Pens;500;;;`,
    faulty: `Name;Section;Price;Type;Stage
Physics notes;Study notes;8000;Study notes
Ruler;Tools;1600;Stationery
The Thousand and One Nights;Novels;free;Novel`,
  },
};

function csv(content: string, encoding: BufferEncoding = 'utf8') {
  return { name: 'Prices 2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content, encoding) };
}

scene('spreadsheet', async ({ app, server, language, snap }) => {
  await app.open('/spreadsheet', { as: await server.pendingShop({ language }) });
  await app.press('spreadsheet.edit.action');
  await snap('columns');
  await app.press('common.done');
});

scene('spreadsheet-import', async ({ app, server, language, snap }) => {
  const { notebook, notebooks, sound } = files[language];
  const seller = await server.pendingShop({ language });
  await seller.addSection({ nameAr: notebooks });
  await seller.addProduct({ name: notebook });
  await app.open('/spreadsheet', { as: seller });

  await app.chooseFile(app.button('spreadsheet.choose'), csv(sound));
  await app.button('spreadsheet.apply').waitFor();
  await snap('added');

  await app.tab('spreadsheet.counts.updated').click();
  await app.scrollToEnd();
  await snap('changed');

  await app.fail('/products/import');
  await app.press('spreadsheet.apply');
  await app.heading('spreadsheet.unconfirmed.title').waitFor();
  await app.button('spreadsheet.unconfirmed.action').click({ trial: true });
  await snap('unconfirmed');

  await app.mendNetwork();
  await app.press('spreadsheet.unconfirmed.action');
  await app.press('spreadsheet.apply');
  await app.heading('spreadsheet.done.title').waitFor();
});

scene('spreadsheet-supplier', async ({ app, server, language, snap }) => {
  const headings = ['المادة', 'سعر المفرد', 'سعر الجملة', 'الصف'];
  const rows = [
    ['قائمة أسعار 2027'],
    headings,
    ['قلم جاف', 500, 350],
    ['دفتر 60 ورقة', 1_000, 800],
    ['ملزمة الفيزياء', 8_000, 6_500, 'السادس العلمي'],
    ['المجموع', 9_500, 7_650],
  ];
  const buffer = aWorkbook([{ rows }], 'xls');
  const seller = await server.pendingShop({ language });
  await seller.addSection({ nameAr: 'القرطاسية' });
  await seller.addProduct({ name: 'دفتر (60) ورقة' });
  await app.open('/spreadsheet', { as: seller });

  await app.chooseFile(app.button('spreadsheet.choose'), {
    name: 'prices-2027.xls',
    mimeType: 'application/vnd.ms-excel',
    buffer,
  });
  await app.tab('spreadsheet.columns.sheets').click();
  await snap('columns');

  await app.page.getByRole('button', { name: 'سعر الجملة' }).click();
  await snap('column');
  await app.page.getByRole('radio', { checked: true }).click();

  await app.tab('spreadsheet.columns.oneSection').click();
  await app.page.getByRole('button', { name: 'القرطاسية' }).click();
  await snap('section');

  await app.press('spreadsheet.columns.preview', { count: 3 });
  await app.button('spreadsheet.apply').waitFor();
  await snap('preview');
  await app.scrollToEnd();
  await snap('rows');

  await app.tab('spreadsheet.counts.leftOutCount').click();
  await app.scrollToEnd();
});

scene('spreadsheet-questions', async ({ app, server, language, snap }) => {
  const seller = await server.pendingShop({ language });
  await seller.addSection({ nameAr: 'الأقلام' });
  const { id } = await seller.addProduct({ name: 'قلم', soldOut: true });
  await app.open('/spreadsheet', { as: seller });

  const rows = [
    ['اسم الكتاب', 'الصف', 'السعر'],
    ['الرياضيات', 6, 3_000],
    ['العلوم', 6, 4_000],
  ];
  await app.chooseFile(app.button('spreadsheet.choose'), {
    name: 'books.xls',
    mimeType: 'application/vnd.ms-excel',
    buffer: aWorkbook([{ name: 'الكتب', rows }], 'xls'),
  });
  await app.press('spreadsheet.columns.preview', { count: 2 });
  await snap('stage');
  await app.scrollToEnd();
  await snap('titles');

  await app.open('/spreadsheet', { as: seller });
  const oldExport = `Name,Section,Price,Type,Stage,Grade,Branch,Description,Sold out,Hidden,ID
قلم,الأقلام,750,,,,,,No,No,${id}`;
  await app.chooseFile(app.button('spreadsheet.choose'), csv(oldExport));
  await app.button('spreadsheet.apply').waitFor();
});

scene('spreadsheet-checking', async ({ app, server, language, snap }) => {
  const { faulty } = files[language];
  await app.open('/spreadsheet', { as: await server.pendingShop({ language }) });

  await app.chooseFile(app.button('spreadsheet.choose'), csv(faulty));
  await app.text('spreadsheet.fixProblems').waitFor();
  await snap('problems');

  await app.chooseFile(app.button('spreadsheet.chooseAnother'), csv(`\uFEFF${faulty}`, 'utf16le'));
  await app.heading('spreadsheet.encoding.title').waitFor();
  await snap('encoding');

  await app.chooseFile(app.button('spreadsheet.chooseAnother'), csv('Name,Price\n??? ???,500'));
  await app.heading('spreadsheet.refused').waitFor();
  await snap('refused');

  await app.goOffline();
  await app.chooseFile(app.button('spreadsheet.chooseAnother'), csv(faulty));
  await app.heading('spreadsheet.notChecked').waitFor();
  await snap('offline');

  await app.mendNetwork();
  await app.hold('/products/import');
  await app.press('common.retry');
});
