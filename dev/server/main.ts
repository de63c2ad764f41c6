import { launchDevServer } from './launch';

await launchDevServer();
