import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent, setOnline } from '../../testing';
import { RemoteImage } from '.';

async function renderFailedImage() {
  await renderComponent(
    <RemoteImage imageKey="public/car.webp" label="Car" />,
    { isOnline: false },
  );
  fireEvent(screen.getByLabelText('Car'), 'error', {
    nativeEvent: { error: 'offline' },
  });
}

test('shows a placeholder when the image fails', async () => {
  await renderFailedImage();

  expect(screen.getByLabelText('Image unavailable')).toBeOnTheScreen();
});

test('loads a failed image again on reconnection', async () => {
  await renderFailedImage();

  await setOnline(true);

  expect(screen.getByLabelText('Car')).toHaveProp('source', [
    { uri: 'https://api.ruri.test/media/public/car.webp?redirect=true' },
  ]);
});
