export function NotificationsPanel() {
  return null;
}
