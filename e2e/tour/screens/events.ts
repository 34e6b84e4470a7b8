import { losingCalls, scrolling, seeing, thenRestart, toTheEnd, typing } from '../steps';
import { NO_FORM, type Plan } from '../stops';

export const events: Plan = ({ events: words, spots }, world) => {
  const { list, filter, detail, hosting, form, now, place } = words;
  const hosted = ['@long', `/events/${world.longEvent}`];
  const joined = ['@long', `/events/${world.longTable}`];
  const atCafe = [`/plan?venueId=${world.venue}`];
  return {
    Events: {
      way: ['/events'],
      middle: [scrolling(600)],
      long: ['@long', scrolling(190)],
      filters: [filter.title, filter.pickDates],
      empty: ['@kars'],
      'empty by filters': ['@kars', words.period.today, thenRestart],
      ...NO_FORM,
    },
    'Events map': {
      way: ['/events', list.showMap],
      preview: ['@long', '2'],
      empty: ['@kars'],
    },
    Event: {
      way: [`/events/${world.event}`],
      end: [toTheEnd],
      table: [`/events/${world.table}`],
      full: [`/events/${world.fullEvent}`],
      'early access': ['@premium', `/events/${world.earlyEvent}`],
      menu: [detail.menu],
      joined,
      leave: [...joined, detail.leave],
      hosted,
      'hosted end': [...hosted, toTheEnd],
      'hosted menu': [...hosted, detail.menu],
      cancel: [...hosted, detail.menu, hosting.cancel],
      'guest menu': [...hosted, detail.personMenu],
      removal: [...hosted, detail.personMenu, hosting.remove],
      'unseen guest': [...hosted, hosting.remove],
      invitation: ['@business', hosting.invite],
      unsaved: [seeing(detail.host), losingCalls, detail.join],
      gone: ['/events/gone'],
      empty: 'The host is always among those who come.',
      invalid: 'Nothing is typed.',
    },
    EventForm: {
      way: ['/plan?type=meetup'],
      end: ['@business', toTheEnd],
      'from a chat': [`/plan?matchId=${world.chatWithNote}`],
      long: ['@long', `/plan?eventId=${world.longEvent}`],
      places: [place.choose],
      pin: [place.choose, spots.picker.pin, spots.picker.pinCentre],
      empty: ['@kars'],
      invalid: [form.publish],
      unsaved: [...atCafe, typing(form.title, 'Filtre saati'), losingCalls, form.publish],
      loading: atCafe,
      failed: atCafe,
      unreachable: atCafe,
    },
    CoffeeNow: {
      way: ['/coffee-now'],
      long: ['@long'],
      empty: ['@kars'],
      invalid: ['@kars', typing(form.title, ''), now.submit],
      unsaved: [seeing('Lodos Kavurma Evi'), losingCalls, now.submit],
    },
    MyEvents: { way: ['@long', '/my-events'], empty: ['@kars'], ...NO_FORM },
  };
};
