import { screen } from '@testing-library/react-native';

import { createOrder, renderComponent } from '../../testing';
import { DeliveryWindowCard } from './DeliveryWindowCard';

function createWindow(
  fromDate: string,
  toDate: string,
  reason: string | null = null,
) {
  return { fromDate, toDate, reason, createdAt: '2027-01-20T03:00:00Z' };
}

const firstWindow = createWindow('2027-02-23', '2027-03-09');

test('shows the first estimate without a history', async () => {
  await renderComponent(
    <DeliveryWindowCard
      order={createOrder('confirmed', { deliveryWindows: [firstWindow] })}
    />,
  );

  expect(screen.getByText('23 Feb – 9 Mar 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Changes to this estimate')).toBeNull();
});

test('lists each change with its old dates, new dates and reason, newest first', async () => {
  const deliveryWindows = [
    firstWindow,
    createWindow('2027-04-01', '2027-04-15', 'Reason: snow'),
    createWindow('2027-12-20', '2028-01-10', 'Reason: parts'),
  ];
  await renderComponent(
    <DeliveryWindowCard
      order={createOrder('confirmed', { deliveryWindows })}
    />,
  );

  expect(
    screen
      .getAllByText(/^(Was|Moved to|Reason)/)
      .map(text => text.props.children),
  ).toEqual([
    'Was 1 Apr – 15 Apr 2027',
    'Moved to 20 Dec 2027 – 10 Jan 2028',
    'Reason: parts',
    'Was 23 Feb – 9 Mar 2027',
    'Moved to 1 Apr – 15 Apr 2027',
    'Reason: snow',
  ]);
});

test('shows no estimate once the delivery is scheduled', async () => {
  await renderComponent(
    <DeliveryWindowCard
      order={createOrder('delivery_scheduled', {
        deliveryWindows: [firstWindow],
      })}
    />,
  );

  expect(screen.queryByText('Estimated delivery')).toBeNull();
});
