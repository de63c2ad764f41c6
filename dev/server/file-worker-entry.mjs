// The file worker is a process of its own, so it needs its own TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('@warraq/server/worker');
