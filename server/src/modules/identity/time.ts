export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export function later(now: Date, milliseconds: number): string {
  return new Date(now.getTime() + milliseconds).toISOString();
}
