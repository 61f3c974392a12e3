import { labelSheets } from '@stewardry/contract/barcodes';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { askForCamera, isCameraDenied } from '@/device/camera-permission';
import { printDocument } from '@/device/print';
import { knownTimeZone } from '@/device/time-zone';
import { useOverlays } from '@/stores/overlays';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test('labels print on A4 with their margins, and only a real failure is reported', async () => {
  for (const [code, toast] of [
    ['ERR_PRINT_INCOMPLETE', undefined],
    ['ERR_PDF_NOT_RENDERED', 'Something went wrong.'],
  ]) {
    printAsync.mockRejectedValueOnce({ code });
    printDocument(labelSheets('Labels', []));
    await new Promise(setImmediate);
    expect(useOverlays.getState().toast?.text).toBe(toast);
  }
  const margins = { top: 43, right: 20, bottom: 40, left: 20 };
  expect(printAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, margins });
});

test('the camera counts as denied once refused, and not when a one-time grant has run out', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await isCameraDenied()).toBe(true);
  const lapsed = { status: 'denied', granted: false, canAskAgain: true };
  getCameraPermissionsAsync.mockResolvedValue(lapsed);
  expect(await isCameraDenied()).toBe(false);
  requestCameraPermissionsAsync.mockResolvedValue(lapsed);
  expect(await askForCamera()).toBe(false);
  expect(await isCameraDenied()).toBe(true);
});

test("a time zone that the phone lacks goes by its earlier name, or else gives way to the phone's", () => {
  const { DateTimeFormat } = Intl;
  const oldPhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (/Kyiv|Coyhaique/.test(options.timeZone)) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  const known = ['Asia/Tokyo', 'Europe/Kyiv', 'America/Coyhaique'].map(knownTimeZone);
  oldPhone.mockRestore();
  expect(known).toEqual(['Asia/Tokyo', 'Europe/Kiev', 'UTC']);
});
