const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 150;

const names = new Map<string, string>();

/** A name makes each connection plan a statement once. Bulk statements vary too much to keep. */
export function statementName(text: string, parameterCount: number): string | undefined {
  if (!names.has(text) && names.size < MAX_STATEMENTS && parameterCount <= MAX_PARAMETERS) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}
