import { screen } from 'expo-router/testing-library';
import { i18n } from '@/locales';
import { openApp } from './support/open-app';
import { ROUTES } from './support/routes';

test.each(ROUTES)('$pattern renders in Arabic', async ({ path, address, signedIn }) => {
  await openApp(address, {}, { signedIn, language: 'ar' });
  expect(screen).toHavePathname(path);
  expect(screen.queryByText(i18n.t('failure.title'), { exact: false })).toBeNull();
  expect(screen.queryByLabelText(i18n.t('loading'))).toBeNull();
  expect(screen.getAllByRole('button')).not.toHaveLength(0);
});
