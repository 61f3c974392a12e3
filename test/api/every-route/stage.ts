import { jsonClient } from '../../../dev/json-client';
import { addressOf, setScene } from '../../../dev/route-examples';
import { createInstitution } from '../../support/institution';

/** An institution in which every route has something to work on. */
export async function stage(server) {
  const institution = await createInstitution(server);
  const buyer = await institution.addMember('purchasing');
  const base = `${server.url}/orgs/${institution.id}`;
  const [api, buying] = [institution.admin, buyer].map(({ user }) => jsonClient(base, user.token));
  const scene = await setScene(api, buying, new Date().toISOString().slice(0, 10));
  return { ...institution, base, scene };
}

export function send(client, endpoint, example) {
  let { body } = example;
  if (example.file) {
    body = new FormData();
    body.append(endpoint.upload, new Blob([example.file]), 'file.csv');
  }
  return client.send(endpoint.method, addressOf(endpoint, example), body);
}

/** A hash of every row of every institution. */
export async function fingerprint(server) {
  const [{ hashes }] = await server.sql(`
    select string_agg(query_to_xml(
      format('select sum(hashtextextended(t::text, 0)) from %I t', relname), false, true, '')::text, '') as hashes
    from pg_class where relkind = 'r'
      and (relname = 'orgs' or oid in (select attrelid from pg_attribute where attname = 'org_id'))`);
  return hashes;
}

/** Each value within a body, objects and arrays too, as `[path, value]`. */
export function valuesIn(body, path = []) {
  return Object.entries(body ?? {}).flatMap(([key, value]) => [
    [[...path, key], value],
    ...(typeof value === 'object' ? valuesIn(value, [...path, key]) : []),
  ]);
}

export function withValue(body, [key, ...rest], value) {
  const copy = Array.isArray(body) ? [...body] : { ...body };
  copy[key] = rest.length > 0 ? withValue(body[key], rest, value) : value;
  return copy;
}
