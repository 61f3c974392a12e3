export { readSheets as default } from './reading/read-sheets';
