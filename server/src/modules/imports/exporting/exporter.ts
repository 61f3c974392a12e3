import type { InputOf, Page } from '@stewardry/contract';
import type { EXPORTED_LISTS, ListName, ScreenFilters } from '@stewardry/contract/imports';
import type { OrgContext } from '#platform';
import { everyPage } from '../every-page';
import type { ExportTable } from './export-table';
import { listTable, type ListColumns } from './list-table';

export type Exporter<Input> = (ctx: OrgContext, input: Input) => ExportTable | Promise<ExportTable>;

export type ListExporters = {
  [Name in ListName]: Exporter<
    InputOf<(typeof EXPORTED_LISTS)[Name]> & { query: ScreenFilters<Name> }
  >;
};

/** Pages through a module's own list, so that filters and visibility are decided only there. */
export function paged<Query, Item>(
  list: (ctx: OrgContext, query: Query) => Promise<Page<Item>>,
  columns: ListColumns<NoInfer<Item>>,
): (ctx: OrgContext, input: { query: Query }) => ExportTable {
  return (ctx, { query }) =>
    listTable(
      ctx,
      columns,
      everyPage((paging) => list(ctx, { ...query, ...paging })),
    );
}

/** For a list that belongs to the record in the path. */
export function pagedWithin<Query, Item>(
  list: (ctx: OrgContext, id: string, query: Query) => Promise<Page<Item>>,
  columns: ListColumns<NoInfer<Item>>,
): (ctx: OrgContext, input: { params: { id: string }; query: Query }) => ExportTable {
  return (ctx, input) =>
    paged<Query, Item>((_ctx, query) => list(ctx, input.params.id, query), columns)(ctx, input);
}
