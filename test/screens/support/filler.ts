import { randomUUID } from 'node:crypto';
import * as z from 'zod';

const TEXTS = {
  uuid: randomUUID,
  date: () => '2027-03-01',
  'date-time': () => '2027-03-01T09:00:00.000Z',
  decimal: () => '12.5',
};

function fill(schema, name = '', within = '') {
  if (name === 'nextCursor') return null;
  // No device stores it, and a screen is to look the same from the stored copy.
  if (name === 'monthlySalary') return undefined;
  if (schema.anyOf) return fill(schema.anyOf[0], name);
  // Each section of a statement has the type that it is named for.
  const ownType =
    name === 'type' && schema.enum?.find((type) => within.startsWith(type.slice(0, 5)));
  if (schema.enum) return ownType || schema.enum[0];
  const [type] = [schema.type].flat();
  if (type === 'array') return [fill(schema.items, name)];
  if (type === 'string')
    return TEXTS[schema.format]?.() ?? (/^check(In|Out)$/.test(name) ? '08:00' : `Some ${name}`);
  if (type === 'boolean') return false;
  if (type === 'integer' || type === 'number') return name.endsWith('ear') ? 2027 : 1;
  const keys = schema.propertyNames?.enum ?? Object.keys(schema.properties ?? {});
  return Object.fromEntries(
    keys.map((key) => [
      key,
      fill(schema.properties?.[key] ?? schema.additionalProperties, key, name),
    ]),
  );
}

const fillers = new Map();

/** A reply of the right shape that means nothing, with one row in each list. */
export function fillerFor({ reply }) {
  if (!fillers.has(reply))
    fillers.set(reply, fill(z.toJSONSchema(reply, { unrepresentable: 'any' })));
  return fillers.get(reply);
}
