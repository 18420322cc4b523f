import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { pressButton, renderComponent } from '../../testing';
import { Button, ConfirmSheet, SelectField } from '.';

function DeleteButton({ onConfirm = () => {}, isLoading = false }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        isLoading={isLoading}
        title="Delete it?"
        confirmLabel="Delete"
        onClose={() => setIsOpen(false)}
        onConfirm={onConfirm}
      />
    </>
  );
}

function ColourField() {
  const [value, setValue] = useState<string>();
  const options = [
    { value: 'red', label: 'Red' },
    { value: 'blue', label: 'Blue' },
  ];
  return (
    <SelectField
      label="Colour"
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}

test('calls onConfirm when the user confirms', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<DeleteButton onConfirm={onConfirm} />);
  await pressButton('Open');

  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a select field shows the option chosen in its sheet', async () => {
  await renderComponent(<ColourField />);

  fireEvent.press(screen.getByRole('button', { name: 'Colour' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Blue' }));

  expect(
    screen.getByRole('button', { name: 'Colour' }),
  ).toHaveAccessibilityValue({ text: 'Blue' });
  await waitFor(() => expect(screen.queryByRole('radio')).toBeNull());
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  async function openSheet({ isLoading = false } = {}) {
    await renderComponent(<DeleteButton isLoading={isLoading} />);
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Open');
  }

  async function pressBack() {
    const listener = jest.mocked(BackHandler.addEventListener).mock
      .lastCall![1] as () => boolean;
    return act(async () => listener());
  }

  // The library's mock renders a sheet inside the screen that it hides.
  function querySheetTitle() {
    return screen.queryByText('Delete it?', { includeHiddenElements: true });
  }

  test('the back button closes the sheet and not the screen', async () => {
    await openSheet();

    expect(await pressBack()).toBe(true);

    expect(querySheetTitle()).toBeNull();
  });

  test('the back button is ignored while a request is running', async () => {
    await openSheet({ isLoading: true });

    await pressBack();

    expect(querySheetTitle()).toBeOnTheScreen();
  });

  test('an open sheet hides the screen from TalkBack', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});
