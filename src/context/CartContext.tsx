import { createContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { countUnits } from '../utils/cart';
import type { CartLine } from '../utils/cart';
import { readStoredJson, writeStoredJson } from '../utils/storage';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

export const CART_STORAGE_KEY = 'cart';

interface Cart {
  lines: CartLine[];
  /** False until the stored cart has been read. */
  isLoaded: boolean;
  /** Replaces the line of the same product, or inserts `line` at `index`, by default last. */
  saveLine(line: CartLine, index?: number): void;
  removeProducts(productIds: readonly string[]): void;
  replaceLines(lines: CartLine[]): void;
}

const CartContext = createContext<Cart | null>(null);

/** The cart belongs to the device. It survives restarts and sign-in, and is emptied when a session ends. */
export function CartProvider({ children }: PropsWithChildren): ReactNode {
  const { token } = useSession();
  const [lines, setLines] = useState<CartLine[]>();

  const [previousToken, setPreviousToken] = useState(token);
  if (token !== previousToken) {
    setPreviousToken(token);
    if (previousToken !== null) {
      setLines([]);
    }
  }

  useEffect(() => {
    void readStoredJson<CartLine[]>(CART_STORAGE_KEY).then(storedLines =>
      setLines(current => current ?? storedLines ?? []),
    );
  }, []);

  useEffect(() => {
    if (lines) {
      void writeStoredJson(CART_STORAGE_KEY, lines);
    }
  }, [lines]);

  const cart = useMemo<Cart>(
    () => ({
      lines: lines ?? [],
      isLoaded: lines !== undefined,
      saveLine: (line, index = Infinity) =>
        setLines((current = []) =>
          current.some(({ productId }) => productId === line.productId)
            ? current.map(other =>
                other.productId === line.productId ? line : other,
              )
            : [...current.slice(0, index), line, ...current.slice(index)],
        ),
      removeProducts: productIds =>
        setLines(current =>
          current?.filter(({ productId }) => !productIds.includes(productId)),
        ),
      replaceLines: setLines,
    }),
    [lines],
  );

  return <CartContext value={cart}>{children}</CartContext>;
}

export function useCart(): Cart {
  return useRequiredContext(CartContext, 'CartProvider');
}

export function useCartUnitCount(): number {
  return countUnits(useCart().lines);
}
