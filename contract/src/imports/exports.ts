import * as z from 'zod';
import {
  endpoint,
  out,
  paramNames,
  type Endpoint,
  type MessageKey,
  type Permission,
} from '../core';
import { FILE_FORMATS, MEDIA_TYPES } from './formats';
import type { ImportKind } from './kinds';
import {
  EXPORTED_LISTS,
  EXPORTED_REPORTS,
  IMPORTS_OFFERED,
  SCREEN_FILTERS,
  type ListName,
} from './sources';

type MemberEndpoint = Endpoint & { access: Permission };

export interface Export {
  /** The list or report whose filters and permission it shares. */
  source: Endpoint;
  endpoint: MemberEndpoint;
  title: MessageKey;
}

function exportOf(name: string, source: MemberEndpoint, title: MessageKey): [string, Export] {
  const slug = name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
  const params = [...paramNames(source.path).slice(1), 'format'].map((param) => `/:${param}`);
  const filters = (SCREEN_FILTERS as Partial<Record<string, z.ZodRawShape>>)[name];
  const download = endpoint({
    ...source,
    query: filters ? (source.query as z.ZodObject).extend(filters) : source.query,
    path: `/orgs/:orgId/exports/${slug}${params.join('')}`,
    summary: `Export, with the filters of ${source.path}`,
    params: { ...source.params, format: z.enum(FILE_FORMATS) },
    download: [MEDIA_TYPES.csv, MEDIA_TYPES.xlsx],
    reply: out.nothing,
  });
  return [name, { source, endpoint: download, title }];
}

export const EXPORTS: ReadonlyMap<string, Export> = new Map([
  ...Object.entries(EXPORTED_LISTS).map(([name, list]) =>
    exportOf(name, list, `imports.file.${name as ListName}`),
  ),
  ...Object.entries(EXPORTED_REPORTS).map(([name, report]) =>
    exportOf(name, report.endpoint, report.title),
  ),
]);

/** What the screen of a list or a report offers. */
export function spreadsheetsOf(source: Endpoint): {
  imports: readonly ImportKind[];
  exports: Export[];
} {
  return {
    imports: IMPORTS_OFFERED.get(source) ?? [],
    exports: [...EXPORTS.values()].filter((offer) => offer.source === source),
  };
}

export const exportsApi: Record<string, Endpoint> = Object.fromEntries(
  [...EXPORTS].map(([name, offer]) => [name, offer.endpoint]),
);

export const archiveApi = {
  download: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/exports/archive',
    access: 'administer',
    summary: 'Download the whole institution as a ZIP archive of CSV files',
    download: [MEDIA_TYPES.zip],
    reply: out.nothing,
  }),
};
