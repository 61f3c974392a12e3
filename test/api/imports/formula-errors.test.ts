import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { sendFile, workbook } from './support';

const server = testServer();

test("a formula's error in a workbook is reported, and not read as a blank", async () => {
  const { admin } = await createInstitution(server);
  const parts = unzipSync(
    await workbook({
      Suppliers: [
        ['name', 'phone'],
        ['Acme', 1],
      ],
    }),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  const broken = '<c r="B2" t="e"><f>Old!B2</f><v>#REF!</v></c>';
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace(/<c r="B2".*?<\/c>/, broken));

  const { status, body } = await sendFile(admin, 'suppliers', zipSync(parts));
  expect(status).toBe(422);
  expect(body.problems).toMatchObject([{ row: 2, message: expect.stringContaining('#REF!') }]);
});
