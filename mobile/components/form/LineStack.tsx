/** A stack of the many lines of a form. */
export { Stack as LineStack } from '../layout/Stack';
