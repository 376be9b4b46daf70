import { createEmail, expect, signInByEmail, test } from '../harness';

test.use({ language: 'pt' });

test('check 1: a new install on a Portuguese device shows Welcome in Portuguese, then an empty Discover with Try demo', async ({
  page,
  phone,
  i18n,
}) => {
  await phone.launchApp();
  await expect(page.getByText(/^Caminhe até drops escondidos/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'PT' })).toBeChecked();

  await signInByEmail(page, i18n, createEmail());
  await page.getByRole('button', { name: 'Continuar' }).click();

  await expect(page.getByRole('heading', { name: 'Descobrir' })).toBeVisible();
  await expect(page.getByText('Nenhuma caçada ainda')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Testar demo' })).toBeVisible();
});
