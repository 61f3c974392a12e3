import pg from 'pg';
import type { Refusal } from '../refusal';

/** For `.catch`: turns the violation of a named constraint into its refusal. */
export function explainViolation(
  refusals: Record<string, () => Refusal>,
): (error: unknown) => never {
  return (error) => {
    const constraint = error instanceof pg.DatabaseError ? error.constraint : undefined;
    throw refusals[constraint ?? '']?.() ?? error;
  };
}
