import { Refusal } from './refusal';

/** Lets `limit` pieces of heavy work run in this process and `mayWait` more queue, and refuses the rest. */
export function gate(
  limit: number,
  mayWait = 0,
): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const waiting: (() => void)[] = [];
  let running = 0;
  return async (work) => {
    if (running < limit) running += 1;
    else if (waiting.length < mayWait) await new Promise<void>((go) => waiting.push(go));
    else throw new Refusal(429, 'common.busy');
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running -= 1;
    }
  };
}
