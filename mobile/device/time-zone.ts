import { isTimeZone } from '@stewardry/contract';
import { getCalendars } from 'expo-localization';

const EARLIER_NAMES: Partial<Record<string, string>> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** Hermes knows only the zones of the phone's system, however old, and throws on any other. */
export function knownTimeZone(name: string): string {
  if (isTimeZone(name)) return name;
  return (
    [EARLIER_NAMES[name], getCalendars()[0]?.timeZone].find((zone) => zone && isTimeZone(zone)) ??
    'UTC'
  );
}
