import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../testing';
import { Button, useToast } from '.';

function RemoveButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  const toast = {
    message: 'Removed',
    action: { label: 'Undo', onPress: onUndo },
  };
  return <Button label="Remove" onPress={() => showToast(toast)} />;
}

test('Undo runs its action and closes the toast', async () => {
  const onUndo = jest.fn();
  await renderComponent(<RemoveButton onUndo={onUndo} />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
