// For `node --import`. Unlike `--import tsx`, this lets worker threads run TypeScript too.
import { register } from 'tsx/esm/api';

register();
