import { losingCalls, seeing } from '../steps';
import { NO_FORM, NO_LIST, NO_READS, withoutOutages, type Plan } from '../stops';

export const moderation: Plan = ({ moderation: words }, world) => {
  const { queue, report, review, deletion } = words;
  const venue = `/admin/venue/${world.queuedVenue}`;
  const coffee = `/admin/coffee/${world.queuedCoffee}`;
  const brand = `/admin/brand/${world.queuedBrand}`;
  const ONE_BUTTON = { ...NO_LIST, ...NO_READS, invalid: 'Nothing is typed.' };
  return {
    AdminQueue: {
      way: ['@admin', '/admin'],
      venues: [queue.kind.venue],
      coffees: [queue.kind.coffee],
      brands: [queue.kind.brand],
      claims: [queue.kind.claim],
      empty: ['@founder'],
      ...NO_FORM,
    },
    Review: {
      way: ['@admin', `/admin/report/${world.queuedReport}`],
      photo: [report.showPhoto],
      decision: [report.decide, report.action.suspend],
      venue: [venue],
      'venue correction': [venue, review.correct],
      coffee: [coffee],
      'coffee correction': [coffee, review.correct],
      book: [`/admin/coffee/${world.queuedBook}`],
      brand: [brand],
      'brand correction': [brand, review.correct],
      claim: [`/admin/claim/${world.queuedClaim}`],
      rejection: [brand, review.reject],
      invalid: [brand, review.reject, seeing(review.rejectTitle), review.reject],
      unsaved: [brand, seeing(review.reject), losingCalls, review.approve],
      gone: ['/admin/report/gone'],
      ...NO_LIST,
    },
    SuspendedMembers: {
      way: ['@admin', '/admin/suspended'],
      lift: [words.suspendedMembers.lift],
      empty: ['@founder'],
      ...NO_FORM,
    },
    AuditLog: { way: ['@admin', '/admin/log'], empty: ['@founder'], ...NO_FORM },
    Suspended: {
      way: ['@suspended', seeing(words.sanction.moderatorsNote)],
      'only warned': ['@warned', '/discover', seeing(words.sanction.warningTitle)],
      ...NO_LIST,
      ...NO_FORM,
      ...withoutOutages('It waits for nothing: the moderator’s note joins it when it comes.'),
    },
    ExportData: {
      way: ['/settings/export'],
      unsaved: [losingCalls, words.export.action],
      ...ONE_BUTTON,
    },
    DeleteAccount: {
      way: ['/settings/delete'],
      subscribed: ['@business'],
      confirmation: [deletion.action],
      unsaved: [losingCalls, deletion.action, deletion.confirm],
      ...ONE_BUTTON,
    },
  };
};
