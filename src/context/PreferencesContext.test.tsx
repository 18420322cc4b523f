import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useI18n } from '../i18n';
import { PreferencesProvider } from './PreferencesContext';

const mockLocale = { languageCode: 'en' };

jest.mock('expo-localization', () => ({
  getLocales: () => [mockLocale],
  useLocales: () => [mockLocale],
}));

function BackLabel() {
  return <Text>{useI18n().t('common.back')}</Text>;
}

function createElement() {
  return (
    <PreferencesProvider>
      <BackLabel />
    </PreferencesProvider>
  );
}

test('follows a change of the system language without a restart', async () => {
  render(createElement());
  await screen.findByText('Back');

  mockLocale.languageCode = 'ja';
  screen.rerender(createElement());

  expect(await screen.findByText('戻る')).toBeOnTheScreen();
});
