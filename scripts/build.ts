// Builds dist/: the server, the web app, and a package.json that names what the server needs.
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import root from '../package.json' with { type: 'json' };
import { buildServer, RUNTIME_PACKAGES } from './build-server';
import { runExpo } from './expo-cli';

const DIST = fileURLToPath(new URL('../dist/', import.meta.url));
const COMPRESSIBLE = /\.(js|css|html|ttf)$/;

async function buildWebApp(folder: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    COMPRESSIBLE.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const path = join(folder, file);
      const content = await readFile(path);
      const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

/** Pins each package to the version that was tested. */
async function writeManifest(): Promise<void> {
  const lockFile = await readFile(new URL('../package-lock.json', import.meta.url), 'utf8');
  const { packages } = JSON.parse(lockFile) as { packages: Record<string, { version: string }> };
  const tested = (name: string): [string, string | undefined] => {
    return [
      name,
      (packages[`server/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version,
    ];
  };
  const { name, version, engines, overrides } = root;
  const manifest = {
    ...{ name, version, engines, overrides },
    private: true,
    type: 'module',
    scripts: { start: 'node server/main.js' },
    dependencies: Object.fromEntries(RUNTIME_PACKAGES.map(tested)),
  };
  await writeFile(join(DIST, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

await rm(DIST, { recursive: true, force: true });
await Promise.all([buildServer(join(DIST, 'server')), buildWebApp(join(DIST, 'web'))]);
await writeManifest();
