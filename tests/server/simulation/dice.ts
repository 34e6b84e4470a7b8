import { scatter } from '@bahane/domain';

/** Choices that depend only on the words of the seed. */
export function diceOf(...seed: string[]) {
  let throws = 0;
  const roll = () => scatter(throws++, ...seed);
  const below = (limit: number) => Math.floor(roll() * limit);
  return {
    below,
    chance: (probability: number) => roll() < probability,
    oneOf: (options) => options[below(options.length)],
    id: () => [...seed, throws++].join('-').replace('member', 'by'),
  };
}
