import { losingCalls, seeing, thenRestart, toTheEnd, typing } from '../steps';
import { NO_FORM, NO_LIST, type Plan } from '../stops';

export const matching: Plan = ({ matching: words, safety }, world) => {
  const { card, filters, invite, invites } = words;
  const report = [card.more, safety.report.action.member, seeing(safety.report.intro)];
  return {
    Discover: {
      way: ['/discover'],
      long: ['@long'],
      score: [card.explain],
      filters: [filters.title],
      'premium filters': ['@business', filters.title],
      note: [invite.addNote],
      invalid: [invite.addNote, typing(invite.noteLabel, 'Kahve? '.repeat(21)), invite.send],
      unsaved: [seeing(card.nameAndAge), losingCalls, invite.action],
      menu: [card.more],
      block: [card.more, safety.block.action],
      report: [...report, safety.reason.danger],
      'invalid report': [...report, safety.report.send],
      'unsaved report': [...report, safety.reason.spam, losingCalls, safety.report.send],
      empty: ['@kars'],
      'empty by filters': [
        '@kars',
        filters.title,
        filters.baristasOnly,
        filters.apply,
        thenRestart,
      ],
      'empty at the limit': ['@spent'],
      'empty while paused': ['@paused'],
    },
    Invites: {
      way: ['/invites'],
      long: ['@long'],
      sent: [invites.sent],
      menu: [card.more],
      empty: ['@kars'],
      'empty sent': ['@kars', invites.sent],
      ...NO_FORM,
    },
    Member: {
      way: ['/members/business'],
      end: [toTheEnd],
      menu: [card.more],
      long: ['@long', `/members/${world.longMember}`],
      'at the limit': ['@spent'],
      gone: ['/members/gone'],
      ...NO_LIST,
      ...NO_FORM,
    },
    MatchMoment: {
      way: [`/matches/${world.chatWithNote}`],
      long: ['@long', `/matches/${world.longChat}`],
      ...NO_LIST,
      ...NO_FORM,
    },
  };
};
