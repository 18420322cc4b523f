import { createHash } from 'node:crypto';

/** A reproducible sequence of random choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an independent sequence, whose choices do not depend on how tasks interleave. */
  createChild(name: string | number): Random {
    return new Random(`${this.seed}/${name}`);
  }

  drawInteger(min: number, max: number): number {
    const input = `${this.seed}#${this.drawCount++}`;
    const value = createHash('sha256').update(input).digest().readUInt32BE();
    return min + (value % (max - min + 1));
  }

  drawChance(percent: number): boolean {
    return this.drawInteger(1, 100) <= percent;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)]!;
  }
}
