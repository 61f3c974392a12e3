import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { ApiError } from '@/api/client';
import { useConnection } from '@/stores/connection';
import { useOverlays } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import {
  enabledButtons,
  nameOf,
  OFFLINE,
  press,
  sheets,
  textFields,
  texts,
  TOO_SLOW,
  withRole,
} from './in-view';
import { settle } from './open-app';

const TYPED = '7';

const toast = () => useOverlays.getState().toast?.text;
const isWrite = ({ method }) => method !== 'GET';
// The days of a calendar, like the lines of a form, differ only by their numbers and values.
const kindOf = (name) => name.replace(/\d+|\w+day|: .*/g, '');
const sheetTitles = () => sheets().map((sheet) => texts(sheet)[0]);

async function setOnline(online) {
  act(() => useConnection.setState({ online }));
  await settle();
}

function typeEverywhere() {
  const untyped = textFields().filter(({ props }) => props.value !== TYPED);
  act(() => untyped.forEach(({ props }) => props.onChangeText(TYPED)));
}

async function pressAndConfirm(name) {
  await press(name);
  for (let asked; (asked = useOverlays.getState().question);) await press(asked.confirmLabel);
}

/** With a write on its way: lets it fail in each way, sending it again each time. */
async function failInEachWay(api, name) {
  const typed = () => textFields().map(({ props }) => props.value);
  const before = typed();
  const form = screen.UNSAFE_root.findAll(({ props }) => props.form?.pending)[0]?.props.form;
  const refuse = async (status, field?) => {
    const message = `Refused with ${status}`;
    api.endHeld(new ApiError('refused', status, { code: 'refused', message, field }));
    await settle();
    expect(texts()).toContain(message);
    expect([name, toast()]).toEqual([name, field ? undefined : message]);
    act(() => useOverlays.setState({ toast: null }));
  };

  api.endHeld(new ApiError('timeout'));
  await settle();
  expect([name, toast()]).toEqual([name, TOO_SLOW]);
  await press('Retry');
  const [first, again] = api.calls.filter(isWrite).slice(-2);
  expect(again).toEqual(first);
  await refuse(403);

  if (!form) return;
  const [shownField] = form.shownFields;
  for (const [status, field] of [[409], [422, 'notOnScreen'], [400, shownField ?? 'none']]) {
    await pressAndConfirm(name);
    await refuse(status, field);
  }
  expect(typed()).toEqual(before);
}

/** A picker's options can't be disabled, so one that saves at once must be turned down. */
async function expectRefusedOffline(api, option) {
  await setOnline(false);
  await pressAndConfirm(option);
  expect([api.isHolding(), toast()]).toEqual([false, OFFLINE]);
  await setOnline(true);
}

// Many screens share a sheet, such as the picker of an account.
const exploredSheets = new Set();

async function closeSheetsBeyond(titles) {
  while (sheetTitles().some((title, index) => title !== titles[index]))
    await pressAndConfirm('Close');
}

/** Tries what is in front. `open` brings it back after a button has closed it. */
async function explore(api, open = async () => {}) {
  const place = sheetTitles();
  const look = [place.at(-1), ...[...enabledButtons(), ...textFields()].map(nameOf)].join();
  if (place.length > 0 && exploredSheets.has(look)) return;
  exploredSheets.add(look);
  const comeBack = async () => {
    await closeSheetsBeyond(place);
    if (sheets().length < place.length) await open();
  };

  typeEverywhere();
  await setOnline(false);
  expect(texts()).toContain(OFFLINE);
  const enabledOffline = enabledButtons().map(nameOf);
  await setOnline(true);

  const nameFor = (kind) =>
    enabledButtons()
      .map(nameOf)
      .findLast((name) => kindOf(name) === kind);
  for (const kind of new Set(enabledButtons().map(nameOf).map(kindOf))) {
    if (kind === 'Close' || kind === 'Back') continue;
    await comeBack();
    typeEverywhere();
    const name = nameFor(kind);
    if (!name) continue;
    const isPicker = place.length > 0 && withRole('searchbox').length > 0;
    await pressAndConfirm(name);
    if (api.isHolding()) {
      await failInEachWay(api, name);
      if (isPicker) await comeBack().then(() => expectRefusedOffline(api, name));
      else expect(enabledOffline).not.toContain(name);
    } else if (sheetTitles().some((title, index) => title !== place[index])) {
      await explore(api, () => comeBack().then(() => press(nameFor(kind))));
    } else if (isPicker) {
      // Its other options would do the same.
      return;
    }
  }
}

/**
 * Presses each button of the screen, and of each sheet and menu that one opens. Whichever writes
 * must be disabled offline, and must show each kind of failure.
 */
export async function tryEveryWrite(api) {
  // Other screens have their own turn.
  const waysOut = [
    ...['push', 'replace', 'navigate', 'dismissTo', 'dismissAll', 'back', 'setParams'].map((move) =>
      jest.spyOn(router, move),
    ),
    ...[useSession, usePreferences].map((store) => jest.spyOn(store, 'setState')),
  ].map((way) => way.mockImplementation(() => {}));
  api.hold(isWrite);
  await explore(api).finally(() => waysOut.forEach((way) => way.mockRestore()));
}
