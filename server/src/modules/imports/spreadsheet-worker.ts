export { writeWorkbook } from './exporting/write-workbook';
export { readSheets } from './reading/read-sheets';
