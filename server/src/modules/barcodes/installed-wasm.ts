import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

/** Left to itself, zxing-wasm would fetch its binary from a CDN. */
export async function installedWasm(
  part: 'reader' | 'writer',
): Promise<{ wasmBinary: ArrayBuffer }> {
  const path = createRequire(import.meta.url).resolve(`zxing-wasm/${part}/zxing_${part}.wasm`);
  return { wasmBinary: new Uint8Array(await readFile(path)).buffer };
}
