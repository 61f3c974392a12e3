import { sql, type RawBuilder } from 'kysely';

/** For a select list: the name of the member whose id stands in `column`. */
export function memberName<Name extends string | null = string>(column: string): RawBuilder<Name> {
  return sql`(
    select coalesce(named_user.name, named.email)
    from members named left join users named_user on named_user.id = named.user_id
    where named.org_id = current_org() and named.id = ${sql.ref(column)})`;
}

/** For a select list: the name of the department whose id stands in `column`. */
export function departmentName<Name extends string | null = string | null>(
  column: string,
): RawBuilder<Name> {
  return sql`(
    select named.name from departments named
    where named.org_id = current_org() and named.id = ${sql.ref(column)})`;
}
