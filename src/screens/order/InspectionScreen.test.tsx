import { act, fireEvent, screen } from '@testing-library/react-native';

import { INSPECTION_ITEMS } from '../../components/order/inspection';
import type { Order } from '../../hooks/useOrders';
import type { Schemas } from '../../services/api';
import {
  createOrder,
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
} from '../../testing';

const route = { name: 'Inspection', params: { orderId: 'order-1' } } as const;
const PATH = '/orders/order-1/inspection';
const NOTE_LABEL = 'What is wrong, and where?';

const openOrder = createOrder('delivery_scheduled', {
  canInspect: true,
  nextStep: {
    action: 'inspect_vehicle',
    actor: 'customer',
    dueDate: '2099-03-02',
  },
});

function createInspectedOrder(
  paintResult: Partial<Schemas['InspectionResult']> = {},
) {
  return createOrder('delivered', {
    inspectionResults: INSPECTION_ITEMS.map(item => ({
      id: item,
      item,
      deliveryDate: '2027-02-01',
      hasDefect: false,
      note: null,
      resolution: null,
      resolvedAt: null,
      createdAt: '2027-02-01T03:00:00Z',
      ...(item === 'paint' && paintResult),
    })),
  });
}

async function renderInspection(order: Order) {
  mockOrders(order);
  await renderApp({ isSignedIn: true, route });
  await screen.findByText('Paint');
}

async function selectOutcome(name: string, itemCount = 7) {
  for (const radio of screen
    .getAllByRole('radio', { name })
    .slice(0, itemCount)) {
    await act(async () => fireEvent.press(radio));
  }
}

async function reportScratch(note = 'Scratch on the door') {
  await selectOutcome('OK');
  await selectOutcome('Problem', 1);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), note),
  );
}

test('the next step on delivery day opens the inspection', async () => {
  mockOrders(openOrder);
  await renderApp({ isSignedIn: true, tab: 'Orders' });

  await pressButton('Start inspection');

  expect(getCurrentRoute()).toMatchObject(route);
});

test('lists the items without a form before delivery day', async () => {
  await renderInspection(createOrder('delivery_scheduled'));

  expect(screen.getByText('Opens on delivery day')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('requires an answer for every item', async () => {
  await renderInspection(openOrder);
  await selectOutcome('OK', 5);

  await pressButton('Submit (5 of 7 checked)');

  expect(screen.getAllByText('Choose OK or Problem')).toHaveLength(2);
  expect(getRequestBodies('post', PATH)).toEqual([]);
});

test('names the unchecked items on submission', async () => {
  await renderInspection(openOrder);
  await selectOutcome('OK', 5);

  await pressButton('Submit (5 of 7 checked)');

  expect(
    screen.getByText('Not checked yet: Keys, Documents'),
  ).toBeOnTheScreen();
});

test('requires a note for a problem', async () => {
  await renderInspection(openOrder);
  await reportScratch('　');

  await pressButton('Submit inspection');

  expect(
    screen.getByText('Describe the problem so that we can fix it'),
  ).toBeOnTheScreen();
});

describe('a submitted problem', () => {
  const note = 'Scratch on the door';

  beforeEach(async () => {
    mockApi
      .onPost(PATH)
      .reply(200, createInspectedOrder({ hasDefect: true, note }));
    await renderInspection(openOrder);
    await reportScratch(note);
    await pressButton('Submit inspection');
    await screen.findByText('We have your report');
  });

  test('is sent with its note', () => {
    expect(getRequestBodies('post', PATH)).toMatchObject([
      {
        results: [
          { item: 'paint', hasDefect: true, note },
          ...Array(6).fill({ hasDefect: false, note: null }),
        ],
      },
    ]);
  });

  test('is shown in the report', () => {
    expect(screen.getByText(note)).toBeOnTheScreen();
  });
});

test('needs no note for a problem that was changed to OK', async () => {
  mockApi.onPost(PATH).reply(200, createInspectedOrder());
  await renderInspection(openOrder);
  await reportScratch('');
  await selectOutcome('OK', 1);

  await pressButton('Submit inspection');

  expect(await screen.findByText('No problems found')).toBeOnTheScreen();
});

test('keeps the notes when the inspection has closed meanwhile', async () => {
  mockApi.onPost(PATH).reply(...createProblem(409, 'inspection_not_open'));
  await renderInspection(openOrder);
  await reportScratch();
  mockOrders(createOrder('delivered'));

  await pressButton('Submit inspection');

  expect(
    await screen.findByText(/already been submitted or is closed/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Scratch on the door',
  );
});

test('shows how a defect was resolved', async () => {
  await renderInspection(
    createInspectedOrder({
      hasDefect: true,
      note: 'Scratch',
      resolution: 'Polished out',
      resolvedAt: '2027-02-05T03:00:00Z',
    }),
  );

  expect(screen.getByText('Resolved on 5 Feb 2027')).toBeOnTheScreen();
  expect(screen.getByText('Polished out')).toBeOnTheScreen();
});

test('offers support once the inspection has closed', async () => {
  mockOrders(createOrder('delivered'));
  await renderApp({ isSignedIn: true, route });

  expect(
    await screen.findByText('The inspection is not open'),
  ).toBeOnTheScreen();
});
