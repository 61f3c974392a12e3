import { translate, type Day, type MessageKey } from '../core';

export const FILE_FORMATS = ['xlsx', 'csv'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
} as const;
export type FileExtension = keyof typeof MEDIA_TYPES;

/** `trial-balance-2027-03-09.csv`: plain letters, which survive every file system and mail program. */
export function fileName(title: MessageKey, today: Day, extension: FileExtension): string {
  return `${translate('en', title).toLowerCase().replace(/\W+/g, '-')}-${today}.${extension}`;
}
