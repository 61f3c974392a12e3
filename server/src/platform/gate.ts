import { Refusal } from './refusal';

/** Lets at most `limit` pieces of heavy work run in this process, and refuses more at once. */
export function gate(limit: number): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let running = 0;
  return async (work) => {
    if (running >= limit) throw new Refusal(429, 'common.busy');
    running += 1;
    try {
      return await work();
    } finally {
      running -= 1;
    }
  };
}
