import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { press, sheets, texts } from './support/in-view';
import { openApp, settle } from './support/open-app';

async function pressBack() {
  // While a sheet is open, Android tells only that.
  const sheet = sheets().at(-1);
  act(
    () =>
      void (sheet ? sheet.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')),
  );
  await settle();
}

test.each([
  ['a screen', '/suppliers', 'Add supplier'],
  ['a sheet', '/departments', 'Add department'],
])('Back leaves a form in %s, but asks first once it holds input', async (_kind, list, add) => {
  await openApp(list);
  await press(add);
  await pressBack();
  expect(screen.queryByLabelText('Name')).toBeNull();

  await press(add);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Science');
  await pressBack();
  expect(texts()).toContain('Discard your changes?');
  await pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Science');

  await pressBack();
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen).toHavePathname(list);
});
