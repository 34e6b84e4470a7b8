import type { Publisher } from '@bahane/domain';

export const DEV_PUBLISHER: Publisher = {
  name: 'Örnek Kahve Teknolojileri A.Ş.',
  email: 'destek@bahane.test',
  downloadUrl: 'https://bahane.test',
};
