import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import {
  CAMPAIGN_CENTER,
  createUniqueId,
  createUser,
  expect,
  fillCampaignSteps,
  getButton,
  getPicturePath,
  getTextbox,
  Hunt,
  offsetPosition,
  saveDrop,
  selectTab,
  test,
  TROPHY_MODEL_PATH,
  type Phone,
} from '../harness';

const DROP_SPACING_M = 150;
const DROP_TITLES = ['Golden boot', 'Fan quiz', 'The trophy', 'Fan photo'];

function getDropPosition(title: string) {
  const index = DROP_TITLES.indexOf(title);
  return offsetPosition(CAMPAIGN_CENTER, {
    eastM: (index % 2) * DROP_SPACING_M,
    northM: Math.floor(index / 2) * DROP_SPACING_M,
  });
}

async function applyAsOrganizer(page: Page, organizationName: string) {
  await selectTab(page, 'Account');
  await page.getByRole('button', { name: 'Become an organizer' }).click();
  await getTextbox(page, 'Organization name').fill(organizationName);
  await getButton(page, 'Send application').click();
  await expect(page.getByText('Application sent')).toBeVisible();
}

async function approveApplication(page: Page, organizationName: string) {
  await selectTab(page, 'Account');
  await page.getByRole('button', { name: 'Organizer applications' }).click();
  await getButton(page, `Approve ${organizationName}`).click();
  await getButton(page, 'Approve').click();
}

async function startDrop(phone: Phone, kind: string, title: string) {
  await getButton(phone.page, 'Add drop').click();
  await phone.page.getByRole('radio', { name: kind }).click();
  await getTextbox(phone.page, 'Title').fill(title);
  await phone.longPressMap(getDropPosition(title));
}

async function pickPicture(phone: Phone, label: string, pictureName: string) {
  await phone.pickFile(getPicturePath(pictureName), () =>
    getButton(phone.page, `${label}: add a picture`).click(),
  );
  await getButton(phone.page, `${label}: change the picture`).waitFor();
}

async function buildQuiz(phone: Phone) {
  const { page } = phone;
  const types = ['Pictures', 'Hearts', 'Stars', 'Slider'];
  for (const [index, type] of types.entries()) {
    await getButton(page, `Add a question: ${type}`).click();
    await getTextbox(page, `Question ${index + 1}`).fill(`${type} question`);
  }
  await pickPicture(phone, 'Option 1', 'flag');
  await pickPicture(phone, 'Option 2', 'ball');
  await getTextbox(page, 'Caption of option 2').fill('Ball');
  await page.getByRole('checkbox', { name: 'Option 2 is correct' }).click();
}

/** The collectible, the quiz and the showcase pay the default of 10 coins each. */
async function addDrops(phone: Phone) {
  const { page } = phone;
  await selectTab(page, 'Drops');
  await startDrop(phone, 'Collectible', 'Golden boot');
  await saveDrop(page);

  await startDrop(phone, 'Quiz', 'Fan quiz');
  await buildQuiz(phone);
  await saveDrop(page);

  await startDrop(phone, 'Showcase', 'The trophy');
  await phone.pickFile(TROPHY_MODEL_PATH, () =>
    getButton(page, 'Upload model').click(),
  );
  await getButton(page, 'Remove model').waitFor();
  await saveDrop(page);

  await startDrop(phone, 'Moment', 'Fan photo');
  await pickPicture(phone, 'Overlay (optional)', 'scarf');
  await saveDrop(page);
}

async function addReward(phone: Phone) {
  const { page } = phone;
  await selectTab(page, 'Rewards');
  await getButton(page, 'Add reward').click();
  await pickPicture(phone, 'Picture', 'ball');
  await getTextbox(page, 'Title').fill('Match ball');
  await getTextbox(page, 'Cost in coins').fill('30');
  await getTextbox(page, 'Total stock').fill('5');
  await getButton(page, 'Save reward').click();
}

async function publishAndShare(phone: Phone) {
  const { page } = phone;
  await selectTab(page, 'Checklist');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await getButton(page, 'Share QR and link').click();
  await getButton(page, 'Share link').click();
  const { message } = await phone.waitForShare();
  await getButton(page, 'Close').click();
  return message!.match(/http\S+/)![0];
}

async function playDrops(phone: Phone, i18n: I18n) {
  const { page } = phone;
  const hunt = new Hunt(phone, i18n);
  async function walkAndPlay(title: string) {
    await phone.moveTo(getDropPosition(title));
    await hunt.play({ title });
  }

  await hunt.collect({ title: 'Golden boot', coins: 10 });
  await hunt.returnToMap();

  await walkAndPlay('Fan quiz');
  await page.getByRole('radio', { name: 'Ball' }).click();
  await getButton(page, 'Next').click();
  await hunt.rate(5);
  await getButton(page, 'Next').click();
  await hunt.rate(4);
  await getButton(page, 'Next').click();
  await page.getByRole('slider').click();
  await getButton(page, 'Submit answers').click();
  await hunt.returnToMap();

  await walkAndPlay('The trophy');
  await expect(hunt.getAward(10)).toBeVisible({ timeout: 60_000 });
  await hunt.returnToMap();

  await walkAndPlay('Fan photo');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Share').click();
  // The preview composes the photo on the CPU, which is slow beside other tests.
  await expect(page.getByText('Moment shared')).toBeVisible({
    timeout: 90_000,
  });
  await hunt.returnToMap();
  await hunt.getBalance(30).click();
}

test('an organizer goes from applying to handing over a prize through the screens alone', async ({
  page,
  phone,
  i18n,
  createPhone,
}) => {
  test.setTimeout(360_000);
  const name = `Tejo ${createUniqueId()}`;
  const adminPhone = await createPhone();
  const playerPhone = await createPhone();
  const playerPage = playerPhone.page;

  await test.step('apply and approve', async () => {
    await phone.launchApp({ user: await createUser() });
    await applyAsOrganizer(page, name);
    await adminPhone.launchApp({ user: await createUser({ role: 'admin' }) });
    await approveApplication(adminPhone.page, name);
    await getButton(page, 'Go to my campaigns').click();
  });

  const link = await test.step('create and publish', async () => {
    await fillCampaignSteps(page, name);
    await getButton(page, 'Create draft').click();
    await addDrops(phone);
    await addReward(phone);
    return publishAndShare(phone);
  });

  await test.step('join and play', async () => {
    await playerPhone.launchApp({ user: await createUser() });
    await playerPage.getByRole('button', { name: 'Scan QR' }).click();
    await playerPhone.presentQrCode(link);
    await getButton(playerPage, 'Join').click();
    await playDrops(playerPhone, i18n);
  });

  const code = await test.step('claim', async () => {
    await getButton(playerPage, 'Claim: Match ball').click();
    await getButton(playerPage, 'Claim for 30 coins').click();
    return playerPage.getByText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/).innerText();
  });

  await test.step('fulfil', async () => {
    await getButton(page, 'Scan a prize code').click();
    await getButton(page, 'Type a code').click();
    await getTextbox(page, 'Prize code').fill(code);
    await getButton(page, 'Hand over prize').click();
    await expect(
      page.getByRole('heading', { name: 'Handed over' }),
    ).toBeVisible();
    await expect(
      playerPage.getByText(i18n.t('prizes:status.fulfilled')).last(),
    ).toBeVisible();
  });
});
