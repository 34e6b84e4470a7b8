import { CataloguePanel } from './panels/catalogue';
import { ChecksPanel } from './panels/checks';
import { ClockPanel } from './panels/clock';
import { InboxPanel } from './panels/inbox';
import { MembershipPanel } from './panels/membership';
import { NotificationsPanel } from './panels/notifications';
import { PhonePanel } from './panels/phone';
import { SignInPanel } from './panels/signIn';

export function Console() {
  return (
    <>
      <header>
        <h1>Bahane dev console</h1>
        <p>Each tab is a phone of its own: open a second one to be two members.</p>
      </header>
      <div className="sections">
        <SignInPanel />
        <InboxPanel />
        <ChecksPanel />
        <PhonePanel />
        <ClockPanel />
        <MembershipPanel />
        <NotificationsPanel />
        <CataloguePanel />
      </div>
    </>
  );
}
