// Writes the types of the app's addresses, so that a link to no screen fails the type check.
import { runExpo } from './expo-cli';

await runExpo(['customize', 'tsconfig.json']);
