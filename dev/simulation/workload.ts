import { buyCar } from './carPurchase';
import {
  getData,
  PurchaseError,
  selectId,
  type UnreliableNetwork,
} from './network';
import type { Offer, Purchase } from './purchase';
import type { Random } from './random';
import { buyGoods } from './shopPurchase';

const REFERRER_COUNT = 5;
/** Customers choose among a few slots at a time, so that they compete for the seats. */
const OPEN_SLOT_COUNT = 3;
const PURCHASES_PER_SLOT = 12;
const PURCHASES_PER_SCHEDULER_RUN = 25;

/** The customers and the operator of one run. */
export class Workload {
  readonly bankTransfers: string[] = [];
  readonly failures: string[] = [];
  private operatorToken = '';
  private offer!: Offer;

  constructor(
    private readonly network: UnreliableNetwork,
    private readonly random: Random,
    private readonly purchaseCount: number,
  ) {}

  async loadOffer(): Promise<void> {
    const { network, random } = this;
    this.operatorToken = await network.signIn(random, 'operator', 'operator');
    const api = network.createApi(random);
    const slotIds = [];
    for (const { id } of (await getData(api.GET('/stores'))).items) {
      const slots = await getData(api.GET('/stores/{id}/slots', selectId(id)));
      slotIds.push(...slots.items.map(slot => slot.id));
    }
    const referralCodes = [];
    for (let index = 0; index < REFERRER_COUNT; index++) {
      const token = await network.signIn(
        random,
        `referrer-${index}`,
        'customer',
      );
      const user = await getData(network.createApi(random, token).GET('/me'));
      referralCodes.push(user.referralCode);
    }
    this.offer = {
      models: (await getData(api.GET('/catalogue'))).models,
      products: (await getData(api.GET('/products'))).items,
      shippingJpy: (await getData(api.GET('/shop-terms'))).shippingJpy,
      slotIds,
      referralCodes,
    };
  }

  async runPurchase(index: number): Promise<void> {
    const { network, offer, bankTransfers } = this;
    const random = this.random.createChild(index);
    const networkRandom = random.createChild('network');
    const token = await network.signIn(networkRandom, `${index}`, 'customer');
    const purchase: Purchase = {
      index,
      random,
      offer,
      bankTransfers,
      customer: network.createApi(networkRandom, token),
      operator: network.createApi(networkRandom, this.operatorToken),
      usesStatements: random.drawChance(40),
      allowsPendingCard: index < this.purchaseCount / 2,
    };
    await Promise.all([
      random.drawChance(40) ? buyCar(purchase) : buyGoods(purchase),
      random.drawChance(30) &&
        bookTestDrive({ ...purchase, random: random.createChild('booking') }),
      index % PURCHASES_PER_SCHEDULER_RUN === 0 && this.runScheduledTasks(),
    ]).catch(error => {
      if (!(error instanceof PurchaseError)) {
        throw error;
      }
      this.failures.push(`purchase ${index}: ${error.message}`);
    });
  }

  async runScheduledTasks(): Promise<void> {
    await this.network.postDevRoute(this.random, '/dev/scheduled-tasks');
  }
}

async function bookTestDrive(purchase: Purchase): Promise<void> {
  const { customer, index, offer, random } = purchase;
  const slotIndex =
    Math.floor(index / PURCHASES_PER_SLOT) +
    random.drawInteger(1, OPEN_SLOT_COUNT);
  // Counted from the end, because cancellation is closed for the earliest slots.
  const slotId = offer.slotIds.at(-slotIndex % offer.slotIds.length)!;
  const { data: booking } = await customer.POST('/test-drive-bookings', {
    body: { slotId },
  });
  if (booking && random.drawChance(40)) {
    await customer.POST(
      '/test-drive-bookings/{id}/cancel',
      selectId(booking.id),
    );
  }
}
