import { scene } from './scene';

scene('not-found', async ({ app }) => {
  await app.open('/no-such-page');
});
