import { accountOperations, rewriteSheet, rosterListingOf } from '@bahane/domain';
import { foldRosterLogs } from '@bahane/functions/src/matching/roster/foldLogs';
import { logRosterEdits, OVERDUE_LOG_LENGTH } from '@bahane/functions/src/matching/roster/logEdits';
import { pack, unpack } from '@bahane/functions/src/matching/roster/packed';
import { commitIfUnchanged } from '@bahane/functions/src/runtime';
import { expect, it } from 'vitest';
import { addCrowd } from '../../../dev/seed/matching';
import { alike, idsOf, useMatching } from './support';

const { stage, adaAndBora, all, deckOf, swipeThrough } = useMatching();

it('lists a member who pauses and comes back between two folds', async () => {
  const [ada, bora] = await adaAndBora();
  for (const paused of [true, false])
    await stage.call(bora, accountOperations.editProfile, { paused });
  expect(await deckOf(ada)).toEqual([bora.id]);
  await stage.runJobs();
  expect(await deckOf(ada)).toEqual([bora.id]);
});

it('loses no mood in a rush, while folds overlap and decks are dealt', async () => {
  const ada = await stage.addMember({ tier: 'premium' });
  const crowd = await addCrowd(stage, alike(30));
  await Promise.all(
    crowd.map(async (member, index) => {
      await stage.call(member, accountOperations.setMood, { mood: 'focused' });
      if (index % 10 === 0)
        await Promise.all([stage.runJobs(), expect(deckOf(ada)).resolves.toHaveLength(10)]);
      await stage.call(member, accountOperations.setMood, { mood: 'chatty' });
    }),
  );
  await stage.runJobs();
  expect(await all('rosterLogs')).toEqual([]);
  const { cards } = await swipeThrough(ada, { mood: 'chatty' });
  expect(idsOf(cards).sort()).toEqual(idsOf(crowd).sort());
});

it('lets an edit fold a log that the job has left to grow', async () => {
  const [ada, bora] = await adaAndBora();
  const backlog = Array(OVERDUE_LOG_LENGTH).fill(rosterListingOf(bora));
  await commitIfUnchanged(stage.db, async (change) =>
    logRosterEdits(stage.backend, change, bora.cityId, backlog),
  );
  await stage.call(bora, accountOperations.setMood, { mood: 'chatty' });
  expect(await all('rosterLogs')).toEqual([]);
  expect(idsOf((await swipeThrough(ada, { mood: 'chatty' })).cards)).toEqual([bora.id]);
});

it('folds edits that touch more sheets than one commit takes', async () => {
  const { backend, db } = stage;
  const listings = (await addCrowd(stage, alike(60))).map(rosterListingOf);
  await stage.wipe();
  const sheets = rewriteSheet(listings, stage.now(), 1).map((sheet, index) => ({
    ...sheet,
    id: `sheet-${index}`,
  }));
  await commitIfUnchanged(db, async (change) => {
    change.set(db.doc('rosters/34'), { sheets: pack(sheets) });
    for (const sheet of sheets)
      change.set(db.doc(`rosterSheets/${sheet.id}`), { listings: pack(sheet.listings) });
    logRosterEdits(
      backend,
      change,
      '34',
      listings.map((listing) => ({ ...listing, mood: 'chatty' })),
    );
  });

  await foldRosterLogs(backend);
  expect(await all('rosterLogs')).toEqual([]);
  expect((await all('rosterSheets')).flatMap((sheet) => unpack(sheet.listings))).toMatchObject(
    alike(60, { mood: 'chatty' }),
  );
});
