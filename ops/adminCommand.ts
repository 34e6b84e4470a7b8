import { parseArgs } from 'node:util';
import { emailSchema } from '@bahane/domain';
import { setRole } from '@bahane/functions/src/moderation';
import { cryptoRandom } from '@bahane/functions/src/services/random';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { connectToProject, OperatorError } from './project';

const USAGE = `Usage: npm run admin -- grant|revoke EMAIL [--project ID]

Gives a member the moderator's role, or takes it away. Either takes effect at once.

  --project   The Firebase project to change. Without it, the local emulators.`;

export async function adminCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [command, typed, ...surplus] = positionals;
  if ((command !== 'grant' && command !== 'revoke') || !typed || surplus.length > 0)
    throw new OperatorError(USAGE);
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new OperatorError(`"${typed}" is not an e-mail address.`);

  const app = connectToProject(values.project);
  const services = { db: getFirestore(app), auth: getAuth(app), clock: Date, random: cryptoRandom };
  const outcome = await setRole(services, email, command === 'grant' ? 'admin' : 'user');
  if (outcome === 'no-member') {
    throw new OperatorError(
      `No member has the address ${email}. They must sign in and finish onboarding first.`,
    );
  }
  const standings = {
    grant: { changed: 'is now', unchanged: 'was already' },
    revoke: { changed: 'is no longer', unchanged: 'was not' },
  };
  console.log(`${email} ${standings[command][outcome]} a moderator.`);
}
