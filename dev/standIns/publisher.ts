export const DEV_PUBLISHER = {
  name: 'Örnek Kahve Teknolojileri A.Ş.',
  email: 'destek@bahane.test',
  downloadUrl: 'https://bahane.test',
};
