// Writes the routes' types to .expo/types, so that a link to a missing screen fails the type check.
import { runExpo } from './run-expo';

runExpo(['customize', 'tsconfig.json']);
