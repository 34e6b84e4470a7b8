import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEV_PROJECT } from '../addresses';
import { LOOPBACK } from './ports';
import { serve } from './serve';

const EMULATOR_DOWNLOADS =
  process.env.FIREBASE_EMULATORS_PATH ?? join(homedir(), '.cache/firebase/emulators');

/**
 * An environment that keeps Google's tools on this machine. Left alone, the Firebase CLI and the
 * auth library read the developer's credentials and call outside hosts and the cloud metadata
 * address, even for a demo project. Here they get an empty home and a listener that answers 404.
 */
export async function confineToLoopback(deadEndPort: number) {
  const home = await mkdtemp(join(tmpdir(), 'bahane-'));
  const configHome = join(home, '.config');
  await mkdir(join(configHome, 'configstore'), { recursive: true });
  await writeFile(
    join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  const close = await serve((_, response) => response.writeHead(404).end(), deadEndPort);

  return {
    env: {
      HOME: home,
      XDG_CONFIG_HOME: configHome,
      FIREBASE_EMULATORS_PATH: EMULATOR_DOWNLOADS,
      GCLOUD_PROJECT: DEV_PROJECT,
      METADATA_SERVER_DETECTION: 'none',
      GCE_METADATA_HOST: `${LOOPBACK}:${deadEndPort}`,
      GCE_METADATA_IP: `${LOOPBACK}:${deadEndPort}`,
      VSCODE_WEBHOOK_PORT: String(deadEndPort),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      npm_config_update_notifier: 'false',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
    stop: async () => {
      await close();
      await rm(home, { recursive: true, force: true });
    },
  };
}
