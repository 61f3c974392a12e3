import AsyncStorage from '@react-native-async-storage/async-storage';
import { lightFormat } from 'date-fns/lightFormat';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { OFFLINE, texts, TOO_SLOW } from './support/in-view';
import { openApp, restartOver, wait } from './support/open-app';
import { ID } from './support/routes';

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
  expect(screen.getByText(TOO_SLOW)).toBeOnTheScreen();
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
  expect(texts()).toContain(OFFLINE);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  api.setReachable(true);
  await wait(3000);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Retry saves what was typed after the timeout', async () => {
  const api = await fillDepartmentForm();
  api.failNext('timeout', SAVE);
  await press('Save');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Physics');
  await press('Retry');
  expect(saves(api).map(({ body }) => body.name)).toEqual(['Science', 'Physics']);
});

test('a network that answers nothing counts as offline', async () => {
  const api = await fillDepartmentForm();
  api.isReachable = async () => false;
  api.failNext('timeout', SAVE);
  await press('Save');
  expect(texts()).toContain(OFFLINE);
});

test('"Last synced" is when the list in view was read, whatever was read since', async () => {
  const api = await openApp('/departments');
  const readAt = [Date.now() - 2000, Date.now()].map((at) => lightFormat(at, 'HH:mm'));
  await restartOver(api, '/tickets');
  await wait(180_000);
  api.setReachable(false);
  await restartOver(api, '/departments');
  expect(screen.getByText(new RegExp(`^Last synced .* (${readAt.join('|')})$`))).toBeOnTheScreen();
});

test('the device stores no salary, and drops a record that is refused later', async () => {
  const path = `/employees/${ID}`;
  const fields = { fullName: 'Ada Byron', monthlySalary: '4321.00' };
  const stored = async () => {
    await wait(2000);
    return AsyncStorage.getItem('stewardry.cache');
  };
  const api = await openApp(path, {}, { fields });
  expect(texts()).toContain('$4,321.00');
  expect(await stored()).toContain('Ada Byron');
  expect(await stored()).not.toContain('4321.00');

  api.refuseNext(403, { code: 'common.forbidden', message: 'No' }, `GET ${path}`);
  await restartOver(api, path);
  expect(await stored()).not.toContain('Ada Byron');
});

test('a toast stands above the keyboard', async () => {
  const keyboard = (event) =>
    act(() => void DeviceEventEmitter.emit(event, { endCoordinates: { height: 336 } }));
  const api = await openApp('/suppliers/new');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Acme');
  keyboard('keyboardDidShow');
  api.failNext('timeout', 'POST /suppliers');
  await press('Save');
  const place = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  keyboard('keyboardDidHide');
  expect(place.bottom + place.marginBottom).toBeGreaterThan(336);
});

test('a long form points to its marked fields from beside its button, until they are mended', async () => {
  await openApp('/suppliers/new');
  await press('Save');
  expect(texts()).toContain('Check the marked fields above.');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Acme');
  await wait(100);
  expect(texts()).not.toContain('Check the marked fields above.');
});
