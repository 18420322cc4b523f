import type { Schemas } from '../services/api';

type Product = Schemas['Product'];

/** Keeps the name, image and price that the customer last saw, so the cart also shows offline. */
export type CartLine = Schemas['ShopOrderItem'];

export const MAX_QUANTITY = 10;

export interface CartEntry {
  storedLine: CartLine;
  /** At the current price, and capped at the current stock. Its quantity is 0 if the product is unavailable. */
  line: CartLine;
  maxQuantity: number;
}

export function getMaxQuantity(product: Product): number {
  return Math.min(product.stock, MAX_QUANTITY);
}

export function createCartLine(product: Product, quantity: number): CartLine {
  return {
    productId: product.id,
    name: product.name,
    imageKey: product.imageKeys[0]!,
    priceJpy: product.priceJpy,
    quantity: Math.min(quantity, getMaxQuantity(product)),
  };
}

/** Compares a stored line with the products on sale. Without `products`, it stays as it is. */
export function createCartEntry(
  storedLine: CartLine,
  products: readonly Product[] | undefined,
): CartEntry {
  if (!products) {
    return { storedLine, line: storedLine, maxQuantity: MAX_QUANTITY };
  }
  const product = products.find(({ id }) => id === storedLine.productId);
  return product
    ? {
        storedLine,
        line: createCartLine(product, storedLine.quantity),
        maxQuantity: getMaxQuantity(product),
      }
    : { storedLine, line: { ...storedLine, quantity: 0 }, maxQuantity: 0 };
}

export function updatePrices(
  lines: readonly CartLine[],
  products: readonly Product[],
): CartLine[] {
  return lines.map(line => ({
    ...line,
    priceJpy: createCartEntry(line, products).line.priceJpy,
  }));
}

export function hasSameItems(
  lines: readonly CartLine[],
  otherLines: readonly CartLine[],
): boolean {
  return (
    lines.length === otherLines.length &&
    lines.every(({ productId, quantity }) =>
      otherLines.some(
        other => other.productId === productId && other.quantity === quantity,
      ),
    )
  );
}

export function countUnits(lines: readonly CartLine[]): number {
  return lines.reduce((count, line) => count + line.quantity, 0);
}

export function calculateSubtotal(lines: readonly CartLine[]): number {
  return lines.reduce((sum, line) => sum + line.priceJpy * line.quantity, 0);
}
