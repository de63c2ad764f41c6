import { startTestServer } from '../test-server';

const server = await startTestServer();

// Ctrl-C ends the Jest worker too. Waiting for that lets the database be dropped.
process.on('SIGINT', () => {});
process.once('disconnect', () => server.close().finally(() => process.exit()));
process.send?.(server.url);
