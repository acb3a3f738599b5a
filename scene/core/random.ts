import { MathUtils } from 'three';

/** Repeatable random values, so that a site looks the same on every visit. */
export class Random {
  constructor(private seed: number) {}

  getNumber(minimum = 0, maximum = 1): number {
    this.seed += 0x6d2b79f5;
    return MathUtils.lerp(minimum, maximum, MathUtils.seededRandom(this.seed | 0));
  }

  getBoolean(probability: number): boolean {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))] as Item;
  }
}
