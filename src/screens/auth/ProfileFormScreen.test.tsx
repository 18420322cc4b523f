import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createProblem,
  getCurrentRoute,
  mockApi,
  renderApp,
} from '../../testing';
import { createUser } from '../../testing/userFixture';

const options = {
  tab: 'MyPage',
  route: { name: 'ProfileForm' },
  isSignedIn: true,
} as const;

async function editField(label: string, text: string) {
  mockApi.onGet('/me').reply(200, createUser());
  await renderApp(options);
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('shows the saved name on My Page', async () => {
  const profile = {
    nameKanji: '髙橋 太郎',
    nameKana: 'ミホン タロウ',
    phone: '090-1234-5678',
  };
  mockApi.onPut('/me/profile', profile).reply(200, createUser(profile));
  await editField('Full name', '髙橋 太郎');

  pressSave();

  await waitFor(() => expect(getCurrentRoute().name).toBe('MyPage'));
  expect(screen.getByText('髙橋 太郎')).toBeOnTheScreen();
});

test('converts kana on blur, not while typing', async () => {
  await editField('Name in kana', 'やまだ');
  expect(screen.getByLabelText('Name in kana')).toHaveDisplayValue('やまだ');

  fireEvent(screen.getByLabelText('Name in kana'), 'blur');

  await waitFor(() =>
    expect(screen.getByLabelText('Name in kana')).toHaveDisplayValue('ヤマダ'),
  );
});

test.each([
  ['Full name', '　', 'This field is required'],
  ['Full name', 'あ'.repeat(101), 'Use at most 100 characters'],
  ['Name in kana', '山田', 'Use katakana or hiragana'],
  [
    'Phone number',
    '090-1234',
    'Enter a Japanese phone number, such as 090-1234-5678',
  ],
])('explains an invalid %s (case %#)', async (label, text, message) => {
  await editField(label, text);

  pressSave();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  mockApi
    .onPut('/me/profile')
    .reply(...createProblem(503, 'service_unavailable'));
  await editField('Full name', '山田 花子');

  pressSave();

  expect(await screen.findByText(/temporarily unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('山田 花子');
});

test('asks before discarding a change', async () => {
  await editField('Full name', '山田 花子');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('offers Retry when the profile cannot be loaded', async () => {
  mockApi.onGet('/me').networkError();

  await renderApp(options);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
