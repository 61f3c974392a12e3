import { extname } from 'node:path';
import { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/**
 * Threads for the file `<name>-worker.ts` that lies beside the caller, whose `import.meta.url` is
 * `beside`. The build puts each such file beside the server's own.
 */
export function workerPool<Task, Result>(
  name: string,
  beside: string,
  options: PoolOptions,
): Piscina<Task, Result> {
  const filename = new URL(`./${name}-worker${extname(beside)}`, beside).href;
  return new Piscina({ filename, minThreads: 0, ...options });
}
