/** Names, for a refusal, a field of one of the rows that a command was given. */
export type FieldAt = (index: number, name: string) => string;

export const inLines: FieldAt = (index, name) => `lines.${index}.${name}`;

export const inBody: FieldAt = (_index, name) => name;
