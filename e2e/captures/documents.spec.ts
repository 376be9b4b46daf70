import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createEmail,
  getScreenshotPath,
  inviteStaff,
  readData,
  renderPdfPages,
  requestSignInMail,
  test,
} from '../harness';
import { createIllustratedCampaign } from './illustratedCampaign';
import { createPlayedCampaign } from './playedCampaign';

// The font scale is a setting of the fake phone, which these pages do not run in.
test.use({
  colorScheme: ({ theme }, provide) => provide(theme),
  hasLargeFont: false,
});

test('Web pages', { tag: '@main' }, async ({ page, captureScreen }) => {
  const campaign = await createIllustratedCampaign();
  const urlsByName = {
    'web-landing': campaign.url,
    'web-not-found': `${campaign.url}-unknown`,
    'web-staff-invitation': (await inviteStaff(campaign)).url,
  };
  for (const [name, url] of Object.entries(urlsByName)) {
    await page.goto(url);
    await captureScreen(name);
  }
});

test(
  'Sign-in mail',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    await phone.launchApp();
    const { html, link } = await requestSignInMail(page, i18n, createEmail());
    const mailPage = await page.context().newPage();
    await mailPage.setContent(html);
    await captureScreen('mail-sign-in', mailPage);

    await mailPage.goto(link);
    await captureScreen('web-sign-in', mailPage);
  },
);

test('Poster and sponsor report', async ({ language }) => {
  const { id, organizer } = await createPlayedCampaign();
  const { client } = organizer;
  const requestsByName = {
    poster: client.GET('/organizer/campaigns/{id}/poster', {
      params: { path: { id }, query: { locale: language } },
      parseAs: 'arrayBuffer',
    }),
    report: client.GET('/organizer/campaigns/{id}/report', {
      params: { path: { id }, query: { locale: language, format: 'pdf' } },
      parseAs: 'arrayBuffer',
    }),
  };
  for (const [name, request] of Object.entries(requestsByName)) {
    const images = await renderPdfPages(Buffer.from(await readData(request)));
    for (const [index, image] of images.entries()) {
      const filePath = getScreenshotPath(`pdf-${name}-${index + 1}`);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, image);
    }
  }
});
