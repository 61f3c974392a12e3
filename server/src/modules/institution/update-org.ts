import { isDeepStrictEqual } from 'node:util';
import { minorUnitOf } from '@stewardry/contract';
import { orgChanges, type Org, type OrgChanges } from '@stewardry/contract/institution';
import { checked, explainViolation, nextVersion, Refusal, type OrgContext } from '#platform';
import { logActivity } from './activity';
import { getOrg } from './orgs';

const SETTINGS = [
  'name',
  'address',
  'currency',
  'fiscalStartMonth',
  'timeZone',
  'approvalThreshold',
] as const;

const explainFrozen = explainViolation({
  orgs_currency_frozen: () => new Refusal(409, 'institution.currencyFrozen', { field: 'currency' }),
  orgs_start_month_frozen: () =>
    new Refusal(409, 'institution.startMonthFrozen', { field: 'fiscalStartMonth' }),
});

export async function updateOrg(ctx: OrgContext, changes: OrgChanges): Promise<Org> {
  const { db, org } = ctx;
  const { version, ...before } = await db
    .selectFrom('orgs')
    .select([...SETTINGS, 'version'])
    .where('id', '=', org.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const after = await db
    .updateTable('orgs')
    .set({ ...changes, version: nextVersion({ version }, changes.version) })
    .where('id', '=', org.id)
    .returning(SETTINGS)
    .executeTakeFirstOrThrow()
    .catch(explainFrozen);

  // From here on, the reply included, money is in the new currency, and the threshold must fit it.
  org.minorUnit = minorUnitOf(after.currency);
  checked(orgChanges, { approvalThreshold: after.approvalThreshold }, org.minorUnit, 422);

  if (!isDeepStrictEqual(before, after)) {
    const link = '/settings/institution';
    await logActivity(ctx, 'institution.log.settingsChanged', { link, before, after });
  }
  return getOrg(ctx);
}
