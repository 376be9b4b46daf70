import { CAMPAIGN_CENTER, expect, offsetPosition, test } from '../harness';

test('check 3: Play is disabled 100 m from a 40 m drop, and enabled at 30 m with 20 m accuracy', async ({
  page,
  phone,
  hunt,
}) => {
  const { drop } = await hunt.start(
    { drops: [{ radiusM: 40 }] },
    { device: { position: offsetPosition(CAMPAIGN_CENTER, { northM: -100 }) } },
  );

  await hunt.getPin(drop.title).click();
  await expect(page.getByText('100 m north')).toBeVisible();
  await expect(hunt.getPlayButton()).toBeDisabled();

  await phone.moveTo(offsetPosition(drop, { northM: -30 }), 20);

  await expect(hunt.getPlayButton()).toBeEnabled();
});
