import type { Page } from '@playwright/test';
import {
  createCampaign,
  createImageQuestion,
  createMember,
  createUser,
  expect,
  expectNoAccessibilityViolations,
  getButton,
  organizerTest as test,
  selectTab,
} from './harness';

async function scanAfter(page: Page, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await expectNoAccessibilityViolations(page, expectedText);
}

// No scan samples a color in the middle of a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Welcome and sign-in have no serious finding', async ({ page, phone }) => {
  await phone.launchApp();
  await scanAfter(page, 'Continue with Google');
  await getButton(page, 'Continue with email').click();
  await scanAfter(page, 'Send code');
});

for (const theme of ['dark', 'light'] as const) {
  test.describe(`in the ${theme} theme`, () => {
    test.use({ theme });

    test('joining and playing have no serious finding', async ({
      page,
      phone,
      hunt,
    }) => {
      const campaign = await createCampaign();
      const drop = campaign.drops[0]!;
      const user = await createMember(await createCampaign({ name: 'Cup' }));
      await phone.launchApp({ user });
      await scanAfter(page, 'Your hunts');
      await phone.openLink(campaign.url);
      await scanAfter(page, 'Replica trophy');
      await getButton(page, 'Join').click();
      await scanAfter(page, drop.title);
      await hunt.collect(drop);
      await scanAfter(page, 'Back to map');
    });

    test('Account and claiming have no serious finding', async ({
      page,
      phone,
    }) => {
      const user = await createMember(await createCampaign(), { coins: 100 });
      await phone.launchApp({ user });
      await selectTab(page, 'Account');
      await scanAfter(page, 'Sign out');
      await selectTab(page, 'Prizes');
      await scanAfter(page, 'Replica trophy');
      await getButton(page, 'Claim: Replica trophy').click();
      await getButton(page, 'Claim for 100 coins').click();
      await scanAfter(page, 'Show this code at the prize desk');
    });

    test('the organizer’s screens have no serious finding', async ({
      page,
      i18n: { t },
      openConsole,
    }) => {
      const campaign = await createCampaign();
      await openConsole(campaign.organizer);
      await scanAfter(page, campaign.name);
      await page.getByRole('button', { name: campaign.name }).click();
      await scanAfter(page, t('organizer:scanPrizeCode'));
      await selectTab(page, t('organizer:section.drops'));
      await scanAfter(page, campaign.drops[0]!.title);
      await getButton(page, t('organizer:drops.add')).click();
      await scanAfter(page, t('dropKind.showcase'));
    });
  });
}

test('a whole hunt is playable by role and name through the drop list', async ({
  page,
  phone,
  hunt,
}) => {
  const organizer = await createUser({ role: 'organizer' });
  const { campaign, drop } = await hunt.start({
    organizer,
    drops: [
      {},
      {
        title: 'Fan quiz',
        kind: 'quiz',
        questions: [
          await createImageQuestion(organizer, 'Which one?', [
            'trophy',
            'ball',
          ]),
        ],
      },
    ],
  });
  const quiz = campaign.drops[1]!;
  await hunt.getButton('Show drop list').click();

  await hunt.collect(drop);
  await hunt.returnToMap();
  await expect(hunt.getPin(quiz.title)).toHaveAccessibleName(
    /out of range, 150\sm east/,
  );
  await phone.moveTo(quiz);
  await hunt.play(quiz);
  await page.getByRole('radio', { name: 'trophy' }).click();
  await hunt.getButton('Submit answers').click();
  await hunt.returnToMap();

  await expect(
    page.getByRole('heading', { name: 'You found them all!' }),
  ).toBeVisible();
});

test('with reduced motion, the reward shows the new balance without counting up', async ({
  page,
  hunt,
}) => {
  const { drop } = await hunt.start({ drops: [{ coins: 500 }] });
  const labels = await page.evaluateHandle(() => {
    const values = new Set<string | null>();
    new MutationObserver(records =>
      records.forEach(({ target }) =>
        values.add((target as Element).ariaLabel),
      ),
    ).observe(document, { subtree: true, attributeFilter: ['aria-label'] });
    return values;
  });

  await hunt.collect(drop);

  await expect(
    page.getByTestId('reward').getByRole('img', { name: '500 coins' }),
  ).toBeVisible();
  const balances = await labels.evaluate(values =>
    [...values].filter(label => label?.match(/^\d+ coins$/)),
  );
  expect(balances).toEqual(['500 coins']);
});
