import { createHash } from 'node:crypto';

/** Seeded choices. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  readonly fraction = (): number =>
    createHash('sha256')
      .update(`${this.seed}/${this.throws++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;

  below(limit: number): number {
    return Math.floor(this.fraction() * limit);
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const names = Object.keys(weights) as Name[];
    return this.pick(
      names.flatMap((name) => Array<Name>(weights[name]).fill(name)),
    ) as Name;
  }
}
