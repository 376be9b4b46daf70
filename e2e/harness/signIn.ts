import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import createClient from 'openapi-fetch';
import type { paths } from '../../src/api/schema.gen';
import { devApi, readData } from './api';
import { API_URL } from './environment';

/** Goes from Welcome to the code screen, and returns the mail that was sent. */
export async function requestSignInMail(page: Page, i18n: I18n, email: string) {
  await page
    .getByRole('button', { name: i18n.t('welcome:continueWith.email') })
    .click();
  await page
    .getByRole('textbox', { name: i18n.t('welcome:email.label') })
    .fill(email);
  await page
    .getByRole('button', { name: i18n.t('welcome:email.submit') })
    .click();
  await page
    .getByRole('heading', { name: i18n.t('welcome:code.title') })
    .waitFor();
  const [mail] = await devApi.listMail(email);
  return mail!;
}

export function enterSignInCode(page: Page, i18n: I18n, code: string) {
  return page
    .getByRole('textbox', { name: i18n.t('welcome:code.label') })
    .fill(code);
}

/** Signs in from Welcome with the mailed code. */
export async function signInByEmail(page: Page, i18n: I18n, email: string) {
  const { code } = await requestSignInMail(page, i18n, email);
  await enterSignInCode(page, i18n, code);
}

/** Has the server mail a sign-in link without the app's involvement. */
export async function createSignInLink(email: string) {
  await readData(
    createClient<paths>({ baseUrl: API_URL }).POST('/auth/email', {
      body: { email },
    }),
  );
  const [mail] = await devApi.listMail(email);
  return mail!.link;
}
