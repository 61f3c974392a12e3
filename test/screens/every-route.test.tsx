import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { i18n } from '@/locales';
import { APP_FOLDER, openApp } from './support/open-app';

const ROUTE_FILES = readdirSync(APP_FOLDER, { recursive: true }).filter((file) =>
  /(^|\/)[^_+/][^/]*\.tsx$/.test(file),
);
const language = Platform.OS === 'ios' ? 'en' : 'ar';

function addressOf(file) {
  const path = file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '');
  return `/${path.replace('[id]', '00000000-0000-4000-8000-000000000000').replace('[kind]', 'items')}`;
}

test.each(ROUTE_FILES)('%s renders with its records', async (file) => {
  await openApp(
    addressOf(file) + (file.includes('ledger') ? '?type=expense' : ''),
    {},
    { role: file.startsWith('(auth)') ? null : 'admin', language },
  );
  expect(screen).toHavePathname(addressOf(file));
  expect(screen.queryByText(i18n.t('failure.title'))).toBeNull();
  expect(screen.queryByLabelText(i18n.t('loading'))).toBeNull();
  expect(screen.getAllByRole('button')).not.toHaveLength(0);
});
