import { orderPrintJob } from '../support/sample-files';
import { scene } from './scene';

scene('print-job', async ({ app, server, language, snap }) => {
  const name = { ar: 'ملزمة الفيزياء [1] #2.pdf', en: 'Chapter 3.pdf' }[language];
  const seller = await server.openShop({ language });
  const { order } = await orderPrintJob(server.customer, seller, {
    name,
    copies: 2,
    binding: true,
  });
  const open = () => app.open(`/order/${order.id}`, { as: seller });
  await open();
  const download = app.button('printing.downloadFile', { name });

  await download.click();
  await app.text('printing.downloaded').waitFor();
  await snap('downloaded');

  await open();
  await app.fail('/print-files', 404);
  await download.click();
  await app.text('printing.fileGone').waitFor();
  await snap('gone');

  await app.hold('/print-files');
  await download.click();
});
