import { invalid } from '#platform';

/** Refuses, on its field, a record that is unknown or archived. */
export function usable<Found extends { name: string; archived: boolean }>(
  field: string,
  found: Found | undefined,
): Found {
  if (!found) throw invalid(field, 'common.unknownRecord');
  if (found.archived) throw invalid(field, 'common.archivedRecord', { name: found.name });
  return found;
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
