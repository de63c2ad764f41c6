import type * as PreviewKeys from '@warraq/dev-app/browser/preview-keys';
import type * as Locales from '@warraq/mobile/i18n/locales';
import * as tsx from 'tsx/cjs/api';

// Expo projects are CommonJS, and Playwright cannot import their TypeScript from an ES module.
const load = (path: string) => tsx.require(path, import.meta.url);

export const { previewKeys }: typeof PreviewKeys = load('@warraq/dev-app/browser/preview-keys');
export const { locales }: typeof Locales = load('@warraq/mobile/i18n/locales');
