import { losingCalls, scrolling, seeing, toTheEnd, typing } from '../steps';
import { NO_FORM, NO_READS, type Plan } from '../stops';

export const spots: Plan = ({ spots: words, design, ads }, world) => {
  const { add, tips, picker } = words;
  const filled = (name: string) => [
    picker.pinCentre,
    typing(add.name, name),
    design.method.espresso,
  ];
  const longVenue = ['@long', `/venues/${world.longVenue}`];
  return {
    Spots: {
      way: ['/spots'],
      preview: ['Lodos Kavurma Evi'],
      long: ['@long', 'Tarihî Kapalıçarşı'],
      methods: [words.filter.method],
      empty: ['@kars'],
      ...NO_FORM,
    },
    'Spots list': {
      way: ['/spots', words.showList],
      long: ['@long'],
      'ad menu': [ads.menu],
      search: [typing(words.search, 'ka')],
      empty: ['@kars'],
      'empty by filters': ['@kars', words.filter.openNow],
    },
    Venue: {
      way: [`/venues/${world.venue}`],
      middle: [scrolling(700)],
      end: [toTheEnd],
      long: longVenue,
      'failed in part': ['@premium', losingCalls, `/venues/${world.venue}`],
      menu: [words.venue.menu],
      tip: [tips.write],
      'tip menu': [...longVenue, tips.menu.replace('{{name}}', 'Ayşegül')],
      withdrawal: [...longVenue, words.recommend.action],
      invalid: [tips.write, typing(tips.label, 'Filtre iç. '.repeat(20)), tips.save],
      unsaved: [tips.write, typing(tips.label, 'Filtre iç.'), losingCalls, tips.save],
      empty: [`/venues/${world.bareVenue}`],
      gone: ['/venues/gone'],
    },
    AddVenue: {
      way: ['/add-venue'],
      hours: [add.addHours, toTheEnd],
      search: [add.findAddress],
      empty: ['@kars', add.findAddress],
      invalid: [add.submit],
      unsaved: [...filled('Liman Kahve'), losingCalls, add.submit],
      duplicate: [
        '@long',
        ...filled('Tarihî Kapalıçarşı Nitelikli Kahve Kavurma ve Demleme'),
        add.submit,
        seeing(add.duplicateTitle),
      ],
      ...NO_READS,
    },
    MyRecommendations: { way: ['@long', '/recommendations'], empty: ['@kars'], ...NO_FORM },
  };
};
