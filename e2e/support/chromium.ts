import { LOOPBACK } from '../../dev/stack/ports';
import { requireProgram } from '../../dev/stack/prerequisites';

const FEATURES_OFF = [
  // Every new window would spend a second of CPU on an address bar that nobody sees.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'InitialWebUI', 'PreloadTopChromeWebUI'],
  // This list replaces Playwright's, so it repeats those that call Google or upset automation.
  ...['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['OptimizationHints', 'PreconnectToSearch', 'HttpsUpgrades', 'PaintHolding'],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
  ...['AvoidCorsURLLoaderRestartOnRedirect', 'HttpsFirstBalancedModeAutoEnable'],
];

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
    `--disable-features=${FEATURES_OFF.join()}`,
    ...moreArgs,
  ],
});
