import { can, type MessageKey } from '@stewardry/contract';
import {
  IMPORTS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportKind,
  type ImportOptions,
  type importsApi,
} from '@stewardry/contract/imports';
import {
  forbidden,
  gate,
  readUpload,
  Refusal,
  sha256,
  writeOnce,
  type Exchange,
  type OrgContext,
} from '#platform';
import { Findings } from './findings';
import { importFile, refuseFile } from './import-file';
import { withProgress } from './progress';
import type { SheetsFile } from './reading/sheet';
import { vocabularyOf } from './reading/vocabulary';
import { sayFor } from './run';
import { readSheetsAside } from './worker-pool';

const inTurn = gate(2, 10);

function requireImporter({ member }: OrgContext, kind: ImportKind): void {
  if (!can(member.role, IMPORTS[kind].permission)) throw forbidden();
}

/** A bare `?dryRun` may be meant either way, and an import can't be undone. */
function refuseBlankDryRun({ dryRun }: { dryRun?: string }): void {
  if (dryRun !== '') return;
  throw new Refusal(400, 'common.notAChoice', {
    field: 'dryRun',
    params: { choices: 'true, false' },
  });
}

async function readFile(
  ctx: OrgContext,
  kind: ImportKind,
  { encoding }: ImportOptions,
  bytes: Buffer,
): Promise<SheetsFile> {
  const refuse = (key: MessageKey, row?: number): Refusal => {
    const findings = new Findings(sayFor(ctx), new Map());
    findings.problem({ row }, key, { limit: MAX_IMPORT_ROWS, row: row ?? null });
    return refuseFile(findings, null);
  };
  const vocabulary = vocabularyOf(kind);
  const file = await readSheetsAside({ bytes, encoding, vocabulary, maxRows: MAX_IMPORT_ROWS + 1 });
  if ('cause' in file) throw refuse(`imports.${file.cause}`, file.row);
  if (file.sheets.length === 0) throw refuse('imports.emptyFile');
  return file;
}

/** The caller is checked before the upload is read, and no transaction is open while it is. */
export async function receiveImport(exchange: Exchange<typeof importsApi.run>): Promise<void> {
  const { caller, kind, options } = await exchange.transact('read', (ctx, { params, query }) => {
    requireImporter(ctx, params.kind);
    refuseBlankDryRun(exchange.request.query as { dryRun?: string });
    return { caller: ctx, kind: params.kind, options: query };
  });
  const bytes = (await readUpload(exchange, MAX_IMPORT_BYTES))?.bytes;
  if (!bytes) {
    const params = { limit: MAX_IMPORT_MEGABYTES };
    throw new Refusal(413, 'imports.fileTooLarge', { field: 'file', params });
  }
  const json = await inTurn(async () => {
    const file = await readFile(caller, kind, options, bytes);
    return withProgress(caller, kind, (progress) =>
      exchange.transact('write', (ctx) => {
        requireImporter(ctx, kind);
        const save = async (): Promise<string> =>
          exchange.serialize(await importFile(ctx, { kind, options, file }, progress));
        if (options.dryRun) return save();
        return writeOnce(ctx, exchange.request, sha256(bytes).toString('hex'), save);
      }),
    );
  });
  await exchange.sendJson(json);
}
