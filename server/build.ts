import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import domainPackage from '../domain/package.json';
import serverPackage from './package.json';

const outdir = path.join(import.meta.dirname, 'dist');

// The domain is TypeScript source, so it goes into the bundle. npm packages stay outside it.
const external = Object.keys({
  ...domainPackage.dependencies,
  ...serverPackage.dependencies,
}).filter((name) => name !== domainPackage.name);

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/worker.ts'],
  outdir,
  bundle: true,
  splitting: true,
  external,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'warning',
});
