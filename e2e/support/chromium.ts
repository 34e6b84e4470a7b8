import { LOOPBACK } from '../../dev/stack/ports';
import { requireProgram } from '../../dev/stack/prerequisites';

/** The installed Chromium, unable to resolve any host but this machine. */
export const launchOptions = (...moreArgs: string[]) => ({
  executablePath: process.env.CHROMIUM ?? requireProgram('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`,
    ...moreArgs,
  ],
});
