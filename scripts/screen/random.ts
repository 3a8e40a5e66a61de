import { createHash } from 'node:crypto';

/** A deterministic random number generator: the same seed gives the same sequence. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from `min` to `max`, both included. */
  drawInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE(0) % (max - min + 1));
  }

  drawBoolean(): boolean {
    return this.drawInteger(0, 1) === 1;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }
}
