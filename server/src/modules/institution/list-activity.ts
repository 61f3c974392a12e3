import {
  plusDays,
  translate,
  type Day,
  type MessageKey,
  type MessageParams,
  type Page,
} from '@stewardry/contract';
import type { Activity, ActivityQuery } from '@stewardry/contract/institution';
import { fetchPage, matchesByIndex, searchable, type OrgContext } from '#platform';
import { memberName } from './names';
import { startOfDay } from './start-of-day';

export async function listActivity(
  { db, org, language }: OrgContext,
  query: ActivityQuery,
): Promise<Page<Activity>> {
  const startOf = (day: Day): string => startOfDay(org.timeZone, day);
  let log = db
    .selectFrom(searchable('activity', query.q).as('a'))
    .selectAll('a')
    .select(memberName('a.memberId').as('memberName'))
    .where('a.orgId', '=', org.id)
    .where(matchesByIndex('a.search', query.q));
  if (query.memberId) log = log.where('a.memberId', '=', query.memberId);
  if (query.module) log = log.where('a.module', '=', query.module);
  if (query.from) log = log.where('a.at', '>=', startOf(query.from));
  if (query.to) log = log.where('a.at', '<', startOf(plusDays(query.to, 1)));

  const { items, nextCursor } = await fetchPage(log, query, {
    direction: 'desc',
    keys: [
      ['a.at', 'timestamptz'],
      ['a.id', 'uuid'],
    ],
  });
  const sentences = items.map(({ messageKey, params, ...entry }) => {
    const values = { currency: org.currency, ...(params as MessageParams) };
    return { ...entry, text: translate(language, messageKey as MessageKey, values) };
  });
  return { items: sentences, nextCursor };
}
