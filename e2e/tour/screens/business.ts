import { EVIDENCE } from '../../../dev/seed/business';
import { losingCalls, toTheEnd, typing } from '../steps';
import { NO_FORM, NO_LIST, type Plan } from '../stops';

export const business: Plan = ({ business: words, spots, catalogue }, world) => {
  const { panel, release, claim, save, find } = words;
  const at = (path: string) => ['@business', `/business${path}`];
  const editor = (path: string, nameLabel: string) => ({
    way: at(path),
    invalid: [typing(nameLabel, ''), save.send],
    unsaved: [typing(nameLabel, 'Lodos'), losingCalls, save.send],
    ...NO_LIST,
  });
  return {
    Business: {
      way: at(''),
      end: [toTheEnd],
      brand: at(`?holdingId=${world.brand}`),
      long: ['@long'],
      'long end': ['@long', toTheEnd],
      menu: [panel.menu],
      release: [panel.menu, release.page.action],
      withdrawal: ['@long', release.claim.action],
      locked: ['@free'],
      empty: ['@founder'],
      ...NO_FORM,
    },
    FindHolding: {
      way: at('/claim'),
      brands: [words.kind.brand, typing(find.search.brand, 'ka')],
      empty: ['@founder'],
      'empty brands': [words.kind.brand],
      ...NO_FORM,
    },
    Claim: {
      way: at(`/claim/venue/${world.bareVenue}`),
      long: ['@long', `/business/claim/brand/${world.longBrand}`],
      invalid: [claim.send],
      unsaved: [typing(claim.evidence, EVIDENCE), losingCalls, claim.send],
      ...NO_LIST,
    },
    EditVenue: { ...editor(`/venues/${world.venue}`, spots.add.name), end: [toTheEnd] },
    EditBrand: editor(`/brands/${world.brand}`, catalogue.brand.name),
    BrandCoffees: {
      way: at(`/brands/${world.brand}/coffees`),
      removal: [words.remove],
      empty: ['@founder'],
      ...NO_FORM,
    },
    EditCoffee: {
      ...editor(`/brands/${world.brand}/coffee?coffeeId=${world.coffee}`, catalogue.form.name),
      new: at(`/brands/${world.brand}/coffee`),
    },
    HostedEvents: {
      way: at('/events'),
      long: ['@long'],
      types: [words.hosting.create],
      empty: ['@founder'],
      ...NO_FORM,
    },
    GuestList: {
      way: at(`/events/${world.event}`),
      long: ['@long', `/business/events/${world.longEvent}`],
      empty: at(`/events/${world.bareEvent}`),
      ...NO_FORM,
    },
  };
};
