import { UNKNOWN_CODE } from '../../../dev/seed/sampleCoffees';
import {
  filming,
  losingCalls,
  scrolling,
  seeing,
  switching,
  thenRestart,
  toTheEnd,
  typing,
} from '../steps';
import { NO_FORM, NO_LIST, NO_READS, type Plan } from '../stops';

export const catalogue: Plan = ({ catalogue: words }, world) => {
  const { scanner, manual, answer, form, suggest, shelf, origins, search } = words;
  const typed = (code: string) => [scanner.type, typing(manual.label, code), manual.submit];
  const camera = (state) => [switching({ permissions: { camera: state } }), '/scan'];
  const filled = [typing(form.name, 'Sidama Bensa'), typing(form.roaster, 'Liman Kavurucu')];
  return {
    Scanner: {
      way: [filming(), '/scan'],
      asking: camera('undetermined'),
      denied: camera('denied'),
      invalid: typed('18151535'),
      unknown: [filming(UNKNOWN_CODE), '/scan', seeing(answer.samePrefix)],
      'unknown when typed': [...typed(UNKNOWN_CODE), seeing(answer.samePrefix)],
      loading: [filming(UNKNOWN_CODE), '/scan', thenRestart],
      failed: [filming(UNKNOWN_CODE), '/scan', thenRestart],
      unreachable: [...typed(UNKNOWN_CODE), seeing(answer.kept), thenRestart],
      unsaved: 'A code that cannot be looked up is kept, as `failed` shows.',
      ...NO_LIST,
    },
    Coffee: {
      way: [`/coffees/${world.coffee}`],
      middle: [scrolling(600)],
      end: [toTheEnd],
      long: ['@long', `/coffees/${world.longCoffee}`],
      'failed in part': ['@premium', losingCalls, `/coffees/${world.coffee}`],
      fit: [words.fit.percent],
      menu: [words.more],
      empty: [`/coffees/${world.bareCoffee}`],
      gone: ['/coffees/gone'],
      ...NO_FORM,
    },
    Brand: {
      way: [`/brands/${world.brand}`],
      long: ['@long', `/brands/${world.longBrand}`],
      menu: [words.more],
      empty: 'Its list of coffees is the one that Origin shows empty.',
      ...NO_FORM,
    },
    SuggestCoffee: {
      way: ['/suggest/08690000000005'],
      filled: [...filled, typing(form.flavours, 'Şeftali, kakao'), typing(form.origins, 'Gu')],
      invalid: [suggest.send],
      unsaved: [...filled, losingCalls, suggest.send],
      sent: ['@paused', ...filled, suggest.send, seeing(suggest.next)],
      ...NO_LIST,
      ...NO_READS,
    },
    Shelf: {
      way: ['/shelf'],
      long: ['@long'],
      menu: [shelf.options],
      empty: ['@kars'],
      'empty likes': ['@kars', shelf.view.liked],
      ...NO_FORM,
    },
    'Shelf suggestions': { way: ['@long', '/shelf?view=suggestions'], empty: ['@kars'] },
    Origins: { way: ['/origins'], empty: ['@kars'], ...NO_FORM },
    'Origins coffees': { way: ['/origins', origins.list.coffees] },
    'Origins roasters': { way: ['/origins', origins.list.roasters] },
    'Origins search': { way: ['/origins', typing(search.label, 'guji')], empty: ['@kars'] },
    Origin: {
      way: [`/origins/${world.origin}`],
      end: [toTheEnd],
      empty: ['/origins/uganda', toTheEnd],
      ...NO_FORM,
    },
  };
};
