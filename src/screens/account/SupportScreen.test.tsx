import Clipboard from '@react-native-clipboard/clipboard';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createText, mockApi, pressButton, renderApp } from '../../testing';

async function pressContact(name: RegExp) {
  mockApi.onGet('/seller').reply(200, {
    phone: '0120-000-000',
    supportEmail: 'support@ruri.example',
    supportHours: createText('Daily'),
  });
  await renderApp({ tab: 'MyPage', route: { name: 'Support' } });
  await pressButton(name);
}

test('calls the seller', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await pressContact(/0120-000-000/);

  expect(openUrl).toHaveBeenCalledWith('tel:0120-000-000');
});

test('copies the address on a device without a mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));

  await pressContact(/support@ruri.example/);

  await waitFor(() =>
    expect(Clipboard.setString).toHaveBeenCalledWith('support@ruri.example'),
  );
});
