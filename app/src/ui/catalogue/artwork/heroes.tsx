import type { Coffee } from '@bahane/domain';
import { Bag, plainBagOf } from './Bag';
import { Hero } from './Hero';
import { sceneryOf } from './Thumbnail';

export function CoffeeHero({ coffee }: { coffee: Coffee }) {
  return (
    <Hero {...sceneryOf(coffee)}>
      <Bag coffee={coffee} height={194} />
    </Hero>
  );
}

/** A brand's first three coffees, with the first in the middle. */
export function BrandHero({ name, coffees = [] }: { name: string; coffees?: Coffee[] }) {
  const [first = plainBagOf(name), second, third] = coffees;
  return (
    <Hero id={name} terrain="forest">
      {second && <Bag coffee={second} height={132} />}
      <Bag coffee={first} height={172} />
      {third && <Bag coffee={third} height={132} />}
    </Hero>
  );
}
