import { readdirSync, readFileSync } from 'node:fs';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { expect, test } from './support/app';

test('the build holds no stand-in and no sample login', () => {
  const files = readdirSync('dist', { recursive: true }).filter((file) =>
    /\.(js|json|html|sql|map)$/.test(file),
  );
  expect(files).toContain('server/main.js');
  const traces = [
    SAMPLE_PASSWORD,
    SAMPLE_LOGINS.admin.email,
    'terminalMailer',
    'refuseNext',
    '../dev/',
    '../test/',
  ];
  const found = files.flatMap((file) => {
    const content = readFileSync(`dist/${file}`, 'utf8');
    return traces.filter((trace) => content.includes(trace)).map((trace) => `${file}: ${trace}`);
  });
  expect(found).toEqual([]);
});

test('pages come with security headers, and an unknown API path is no page', async ({
  request,
}) => {
  const headers = (await request.get('/orders/new')).headers();
  expect(headers['content-type']).toContain('text/html');
  expect(headers['content-security-policy']).toContain("script-src 'self'");
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(await (await request.get('/orgs/none/nothing')).json()).toMatchObject({
    code: 'common.notFound',
  });
});
