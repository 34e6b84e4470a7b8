import { moderationOperations, summaryOf } from '@bahane/domain';
import { readProfiles } from '../account';
import { operation } from '../runtime';
import { conductRecords } from './collections';
import { readPage } from './readPage';

export const listSuspended = operation(
  moderationOperations.listSuspended,
  async ({ db }, _caller, { after }) => {
    const { rows: records, next } = await readPage(
      conductRecords(db),
      ['suspension.at', 'desc'],
      after,
    );
    const members = await readProfiles(
      db,
      records.map(({ id }) => id),
    );
    const rows = records.flatMap(({ id, suspension }) => {
      const member = members.get(id);
      return suspension && member?.status === 'suspended'
        ? [{ ...summaryOf(member), ...suspension }]
        : [];
    });
    return { rows, next };
  },
);
