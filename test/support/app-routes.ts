import { readdirSync } from 'node:fs';

/** Each of the app's route files: its address, such as `/orders/[id]`, and whether it needs a sign-in. */
export const APP_ROUTES = readdirSync('mobile/app', { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file))
  .map((file) => ({
    pattern: `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`,
    signedIn: !file.startsWith('(auth)'),
  }))
  .sort((first, second) => first.pattern.localeCompare(second.pattern));
