// Exports the Android and iOS Hermes bundles, with source maps, to dist/.
import { runExpo } from './run-expo';

runExpo(['export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  NODE_ENV: 'production',
});
