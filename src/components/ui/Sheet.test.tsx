import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from '../../testing';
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

async function openSheet() {
  jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Delete it?');
}

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressAndroidBack() {
  const listener = addBackListener.mock.lastCall![1] as () => boolean;
  return act(async () => listener());
}

test('calls onConfirm when the user confirms', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<DeleteButton onConfirm={onConfirm} />);
  await openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('closes on the Android back button and consumes the press', async () => {
  await renderComponent(<DeleteButton />);
  await openSheet();

  expect(await pressAndroidBack()).toBe(true);

  await waitFor(() => expect(screen.queryByText('Delete it?')).toBeNull());
});

test('ignores the Android back button while its request is running', async () => {
  await renderComponent(<DeleteButton isLoading />);
  await openSheet();

  await pressAndroidBack();

  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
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
