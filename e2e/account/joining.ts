export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function askForCode(page, email) {
  await button(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await button(page, 'Send code').click();
}
