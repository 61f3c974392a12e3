import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../server/package.json' with { type: 'json' };

const SOURCE = fileURLToPath(new URL('../server/src/', import.meta.url));

/** What a built server loads from node_modules. The contract is bundled in. */
export const RUNTIME_PACKAGES: string[] = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@stewardry/'),
);

export async function buildServer(folder: string): Promise<void> {
  const workers = (await readdir(SOURCE, { recursive: true })).filter((file) =>
    file.endsWith('-worker.ts'),
  );
  await build({
    entryPoints: ['main.ts', ...workers].map((file) => join(SOURCE, file)),
    entryNames: '[name]',
    outdir: folder,
    external: RUNTIME_PACKAGES,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
  await cp(join(SOURCE, 'migrations'), join(folder, 'migrations'), { recursive: true });
}
