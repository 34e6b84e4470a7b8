import { moderationOperations, REPORT_TARGET_TYPES } from '@bahane/domain';
import { OPERATIONS } from '@bahane/functions/src/createServer';
import { reportTargetFor } from '@bahane/functions/src/safety';
import { expect, onTestFinished, test, vi } from 'vitest';
import { adminCommand } from '../../../ops/adminCommand';
import { operate } from '../../support/operator';
import { outcomeOf, useStage } from '../../support/stage';
import { communityOn } from './community';

const stage = useStage();
const { addAdmin, auditLog, profileOf, report } = communityOn(stage);
const served = (keep) => OPERATIONS.filter(({ contract }) => keep(contract));
const namesOf = (operations) => operations.map(({ contract }) => contract.name);

test('all of moderation is for admins, but for what concerns the caller alone', () => {
  const open = served(({ name, access }) => name in moderationOperations && access !== 'admin');
  expect(namesOf(open)).toEqual(['acknowledgeSanction', 'exportData', 'deleteAccount']);
});

test('every admin operation needs the claim, the role and an active account', async () => {
  const [member, admin, suspended] = await Promise.all([
    stage.addMember(),
    addAdmin(),
    addAdmin({ status: 'suspended' }),
  ]);
  const callers = [
    [null, false, 'signed-out'],
    [member.id, false, 'forbidden'],
    // The role was revoked, and the token has not expired yet.
    [member.id, true, 'forbidden'],
    [admin.id, false, 'forbidden'],
    [suspended.id, true, 'suspended'],
  ];
  for (const operation of served(({ access }) => access === 'admin')) {
    for (const [uid, hasAdminClaim, refusal] of callers) {
      const outcome = await outcomeOf(
        operation.run(stage.backend, { uid, hasAdminClaim, ip: '' }, {}),
      );
      expect(outcome, operation.contract.name).toBe(refusal);
    }
  }
});

test('every operation has a rate limit, unless it only reads or is bounded as noted', () => {
  const onlyReads = /^(list|get|read|count|map|tell)[A-Z]|^suggestCoffeeNowCafe$/;
  const bounded = {
    checkIn: 'writes a few times a day at most',
    openCard: 'counts against the day’s profiles',
    saveSkips: 'edits one document of the caller’s',
    acceptInvite: 'once per invite',
    declineInvite: 'once per invite',
    unmatch: 'once per match',
    unregisterDevice: 'only deletes',
    removeFromShelf: 'only deletes',
    withdrawRecommendation: 'only deletes',
  };
  expect(
    namesOf(served(({ name, rate }) => !rate && !onlyReads.test(name) && !(name in bounded))),
  ).toEqual([]);
});

test.each(REPORT_TARGET_TYPES)(
  'a %s that does not exist cannot be reported, and is harmless to remove',
  async (type) => {
    const reporter = await stage.addMember();
    for (const id of ['missing', 'missing_too', 'a_b_c']) {
      expect(await outcomeOf(report(reporter, type, id))).toBe('not-found');
      expect(['ok', 'not-found']).toContain(
        await outcomeOf(reportTargetFor(stage.backend, type).remove(stage.backend, id)),
      );
    }
    for (const id of ['', 'a/b', '__x__'])
      expect(await outcomeOf(report(reporter, type, id))).toBe('invalid-input');
  },
);

test('the operator’s script grants and revokes the role, and explains a mistake', async () => {
  vi.stubEnv('GCLOUD_PROJECT', stage.projectId);
  onTestFinished(vi.unstubAllEnvs);
  const script = (...args) => operate(adminCommand, ...args);
  const [member, witness] = await Promise.all([stage.addMember({ id: 'irem' }), addAdmin()]);
  const roles = async () => [
    (await profileOf(member))?.role,
    (await stage.backend.auth.getUser(member.id)).customClaims?.role,
  ];

  for (const [args, exitCode, message] of [
    [['promote', 'irem@bahane.test'], 1, 'Usage'],
    [['grant', 'irem'], 1, 'is not an e-mail address'],
    [['grant', 'nobody@bahane.test'], 1, 'No member has the address'],
    [['grant', ' İREM@Bahane.test'], 0, 'irem@bahane.test is now a moderator.'],
    [['grant', 'irem@bahane.test'], 0, 'was already a moderator.'],
  ]) {
    expect(await script(...args)).toEqual({ exitCode, lines: [expect.stringContaining(message)] });
  }
  expect(await roles()).toEqual(['admin', 'admin']);
  await script('revoke', 'irem@bahane.test');
  expect(await roles()).toEqual(['user', 'user']);
  expect(await auditLog(witness)).toMatchObject([{ action: 'revoke' }, { action: 'grant' }]);
});
