// Posts a folder of real books through the API, and compares the trial balance with its balances.csv.
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { decimal } from '@stewardry/contract';
import {
  accountsApi,
  journalApi,
  reportsApi,
  type AccountType,
  type EntryInput,
} from '@stewardry/contract/books';
import { signInApi } from '@stewardry/contract/identity';
import { orgsApi } from '@stewardry/contract/institution';
import Papa from 'papaparse';
import { apiCaller, overHttp, type Caller } from '../dev/api-caller';
import { throwawayDatabase } from '../dev/postgres';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../dev/sample/logins';
import { StartProblem } from '../dev/start-problem';
import { terminalMailer } from '../dev/terminal-senders';
import { createApp } from '../server/src/app';
import { openDatabase } from '../server/src/platform';

const USAGE = 'Usage: npm run books:compare -- <folder> [--currency USD] [--throwaway]';
const LOGIN = { email: SAMPLE_LOGINS.admin.email, password: SAMPLE_PASSWORD };

interface Books {
  name: string;
  currency: string;
  accounts: { code: string; name: string; type: AccountType; parent_code: string }[];
  journal: Record<
    'entry' | 'date' | 'reference' | 'account_code' | 'debit' | 'credit' | 'memo',
    string
  >[];
  balances: Record<'account_code' | 'as_of' | 'debit_minus_credit', string>[];
}

async function readRows<Row>(folder: string, file: string): Promise<Row[]> {
  const text = await readFile(resolve(folder, file), 'utf8').catch(() => '');
  const { data } = Papa.parse<Row>(text, { header: true, skipEmptyLines: true });
  if (data.length === 0) throw new StartProblem(`${resolve(folder, file)} is missing or empty.`);
  return data;
}

async function postBooks(call: Caller, { accounts, journal }: Books): Promise<void> {
  const ids = new Map<string, string>();
  async function addUnder(parentCode: string): Promise<void> {
    for (const { code, name, type } of accounts.filter((row) => row.parent_code === parentCode)) {
      const body = { code, name, type, parentId: ids.get(parentCode) };
      ids.set(code, (await call(accountsApi.create, { body })).id);
      await addUnder(code);
    }
  }
  await addUnder('');

  const entries = new Map<string, EntryInput>();
  for (const { entry, date, reference, account_code: code, ...line } of journal) {
    const lines = [
      ...(entries.get(entry)?.lines ?? []),
      { ...line, accountId: ids.get(code) ?? code },
    ];
    entries.set(entry, { date, reference, status: 'posted', lines });
  }
  for (const body of entries.values()) await call(journalApi.create, { body });
  console.log(`Posted ${entries.size} entries to ${ids.size} accounts.`);
}

async function findDifferences(call: Caller, { balances }: Books): Promise<string[]> {
  const found = new Map<string, string>();
  for (const to of new Set(balances.map((row) => row.as_of))) {
    for (const { code, debit, credit } of (await call(reportsApi.trialBalance, { query: { to } }))
      .rows) {
      found.set(`${code} at ${to}`, decimal(debit).minus(credit).toFixed());
    }
  }
  return balances.flatMap((row) => {
    const place = `${row.account_code} at ${row.as_of}`;
    const [expected, actual = 'no such account'] = [
      decimal(row.debit_minus_credit).toFixed(),
      found.get(place),
    ];
    return actual === expected ? [] : `${place}: expected ${expected}, found ${actual}`;
  });
}

async function compare(server: string, books: Books): Promise<void> {
  const transport = overHttp(server);
  const { token } = await apiCaller(transport)(signInApi.withPassword, { body: LOGIN });
  const body = { name: books.name, currency: books.currency, fiscalStartMonth: 1 };
  const { id: orgId } = await apiCaller(transport, { token })(orgsApi.create, { body });
  const call = apiCaller(transport, { token, orgId });
  await postBooks(call, books);
  const differences = await findDifferences(call, books);
  const { length } = books.balances;
  console.log(
    [...differences, `${length - differences.length} of ${length} balances match.`].join('\n'),
  );
  if (differences.length > 0) process.exitCode = 1;
}

async function compareOnOwnServer(books: Books): Promise<void> {
  const { url, drop } = await throwawayDatabase();
  const db = openDatabase(url);
  const clock = { now: (): Date => new Date() };
  const app = await createApp({ db, mail: terminalMailer, clock, publicUrl: 'http://localhost' });
  try {
    const server = await app.listen({ host: '127.0.0.1', port: 0 });
    await apiCaller(overHttp(server))(signInApi.signUp, { body: LOGIN });
    await compare(server, books);
  } finally {
    await app.close();
    await db.close();
    await drop();
  }
}

async function compareOnRunningServer(books: Books): Promise<void> {
  const server = `http://127.0.0.1:${process.env.PORT || 3000}`;
  await fetch(`${server}/health`).catch(() => {
    throw new StartProblem(
      `Nothing answers at ${server}: start \`npm run dev\`, or add --throwaway.`,
    );
  });
  await compare(server, books);
  console.log(`To browse them, sign in as ${LOGIN.email} and switch to ${books.name}.`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { throwaway: { type: 'boolean' }, currency: { type: 'string', default: 'USD' } },
  });
  const [folder] = positionals;
  if (!folder) throw new StartProblem(USAGE);
  const books: Books = {
    name: basename(resolve(folder)),
    currency: values.currency,
    accounts: await readRows(folder, 'accounts.csv'),
    journal: await readRows(folder, 'journal.csv'),
    balances: await readRows(folder, 'balances.csv'),
  };
  await (values.throwaway ? compareOnOwnServer(books) : compareOnRunningServer(books));
}

await main().catch((error: unknown) => {
  console.error(error instanceof StartProblem ? error.message : error);
  process.exitCode = 1;
});
