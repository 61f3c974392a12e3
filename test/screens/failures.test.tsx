import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, wait } from './support/open-app';

const SAVE = 'POST /departments';
const saves = (api) => api.calls.filter(({ method }) => method === 'POST');

async function fillDepartmentForm() {
  const api = await openApp('/departments', { '/departments': [{ id: 'd1', name: 'Library' }] });
  fireEvent.press(screen.getByRole('button', { name: 'Add department' }));
  fireEvent.changeText(await screen.findByLabelText('Name', {}, { timeout: 20_000 }), 'Science');
  return api;
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(100);
}

test('a slow save is sent once, however often it is pressed', async () => {
  const api = await fillDepartmentForm();
  api.delayNext(5000, SAVE);
  await press('Save');
  await press('Save');
  await wait(5000);
  expect(saves(api)).toHaveLength(1);
  expect(await screen.findByText('Science')).toBeOnTheScreen();
});

test('a timeout keeps the input, and Retry sends the same key', async () => {
  const api = await fillDepartmentForm();
  api.failNext('timeout', SAVE);
  await press('Save');
  expect(screen.getByText('The server is taking too long to answer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Science');
  await press('Retry');
  const [first, second] = saves(api);
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test.each([
  [400, { field: 'name' }],
  [422, { field: 'name' }],
  [422, { field: 'somethingElse' }],
  [403, {}],
  [409, {}],
])('a refusal with %i %j is shown, and keeps the input', async (status, details) => {
  const api = await fillDepartmentForm();
  api.refuseNext(status, { code: 'refused', message: 'Not this way', ...details }, SAVE);
  await press('Save');
  expect(screen.getByText('Not this way')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('aria-invalid', details.field === 'name');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Science');
});

test('an unreachable server disables saving until it is back', async () => {
  const api = await fillDepartmentForm();
  api.setReachable(false);
  await press('Save');
  expect(screen.getAllByText("You're offline — changes can't be saved")).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  api.setReachable(true);
  await wait(3000);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
