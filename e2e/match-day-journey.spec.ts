import {
  buildDropFile,
  claimReward,
  completeDrop,
  createCampaign,
  createMember,
  createUser,
  expect,
  getButton,
  joinCampaign,
  matchDayTest as test,
  queryDatabase,
  readData,
  readPdf,
  selectTab,
  type TestCampaign,
} from './harness';

const A4_SIZE_IN_POINTS = [595, 842];

/** One player finds three drops, invites a friend and claims twice; the friend finds one. */
async function playImportedDrops(campaign: TestCampaign) {
  const player = await createMember(campaign);
  const { items: drops } = await readData(
    player.client.GET('/campaigns/{id}/drops', {
      params: { path: { id: campaign.id } },
    }),
  );
  const imported = drops.filter(({ title }) => title.startsWith('Gate'));
  expect(imported).toHaveLength(200);
  for (const drop of imported.slice(0, 3)) {
    await completeDrop(player, drop);
  }
  const { token } = await readData(
    player.client.POST('/referrals', { body: { campaignId: campaign.id } }),
  );
  const friend = await createUser();
  await joinCampaign(friend, campaign, { referralToken: token });
  await completeDrop(friend, imported[0]!);
  const first = await claimReward(player, campaign.rewards[0]!);
  const second = await claimReward(player, campaign.rewards[0]!);
  return [first.redemption.code, second.redemption.code] as const;
}

/** The totals of the coin ledger, under the labels that the report gives them. */
async function queryLedgerTotals({ id }: TestCampaign) {
  const [totals] = await queryDatabase<Record<string, string>>(
    `SELECT count(*) FILTER (WHERE reason = 'drop') AS "Drops found",
       count(*) FILTER (WHERE reason = 'referral') AS "Joined by invite",
       count(*) FILTER (WHERE reason = 'redeem') AS "Prizes claimed",
       sum(delta) FILTER (WHERE reason = 'drop') AS "Earned at drops",
       sum(delta) FILTER (WHERE reason = 'referral') AS "Earned by inviting",
       -sum(delta) FILTER (WHERE reason = 'redeem') AS "Spent on prizes",
       coalesce(sum(delta) FILTER (WHERE reason = 'refund'), 0) AS "Refunded",
       sum(delta) AS "Held by players"
     FROM coin_entries JOIN memberships ON memberships.id = membership_id WHERE campaign_id = $1`,
    [id],
  );
  return totals!;
}

/** The figures of the CSV report's summary and coin sections, by label. */
function parseReportTotals(csv: string) {
  const rows = csv.split(/\r?\n/).map(line => line.split(','));
  return Object.fromEntries(
    rows
      .filter(([section]) => section === 'Summary' || section === 'Coins')
      .map(([, , label, value]) => [label, value]),
  );
}

test('an organizer imports drops, staffs a desk, revokes it and reads the report', async ({
  page,
  phone,
  createPhone,
  openImport,
  pickImportFile,
}) => {
  test.slow();
  const campaign = await createCampaign({ rewards: [{ cost: 40 }] });
  const staffMember = await createUser({ displayName: 'Rui Costa' });
  const desk = await createPhone();

  await test.step('import 200 drops', async () => {
    await openImport(campaign);
    await pickImportFile(buildDropFile(200));
    await getButton(page, 'Import 200 drops').click();
    await expect(page.getByText('200 drops imported')).toBeVisible();
    await getButton(page, 'Done').click();
  });

  const [firstCode, secondCode] = await playImportedDrops(campaign);

  await test.step('invite a staff member', async () => {
    await selectTab(page, 'Team');
    await getButton(page, 'Invite desk staff').click();
    await getButton(page, 'Send link').click();
    const { message } = await phone.waitForShare();
    await desk.launchApp({
      user: staffMember,
      link: message!.split(' ').at(-1),
    });
    await getButton(desk.page, 'Accept invitation').click();
    await getButton(desk.page, 'Open prize desk').click();
  });

  await test.step('the staff member fulfils a code', async () => {
    await desk.presentQrCode(firstCode);
    await expect(
      desk.page.getByRole('heading', { name: 'Handed over' }),
    ).toBeVisible();
    await expect(page.getByText('1 prize handed over')).toBeVisible();
  });

  await test.step('revoke the staff member', async () => {
    await getButton(page, 'Revoke: Rui Costa').click();
    await getButton(page, 'Revoke').click();
    await expect(page.getByText('Staff your prize desks')).toBeVisible();
    await expect(
      desk.page.getByText('You’re no longer on a prize desk'),
    ).toBeVisible();
    const { response } = await staffMember.client.POST(
      '/redemptions/{code}/fulfil',
      { params: { path: { code: secondCode } } },
    );
    expect(response.status).toBe(404);
  });

  await test.step('the report equals the ledger', async () => {
    await selectTab(page, 'Overview');
    await getButton(page, 'Sponsor report').click();
    await page.getByRole('radio', { name: 'CSV' }).click();
    await getButton(page, 'Share report').click();
    await expect
      .poll(async () => (await phone.waitForShare()).file)
      .toBeDefined();
    const { file } = await phone.waitForShare();

    const actual = parseReportTotals((await phone.readFile(file!)).toString());
    expect(actual).toEqual({
      ...(await queryLedgerTotals(campaign)),
      Players: '2',
      'Prizes handed over': '1',
    });
    expect(actual['Held by players']).toBe('30');
  });
});

test('the QR code on the rendered poster opens the campaign', async ({
  page,
  phone,
  createPhone,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  await openCampaign(campaign);
  await getButton(page, 'Poster and link').click();
  await getButton(page, 'Share poster').click();
  const { file } = await phone.waitForShare();
  const poster = await readPdf(await phone.readFile(file!));
  expect(poster.size).toEqual(A4_SIZE_IN_POINTS);
  expect(poster.text).toContain(campaign.slug);

  const fan = await createPhone();
  await fan.launchApp({ user: await createUser() });
  await getButton(fan.page, 'Scan QR').click();
  await fan.presentQrCode(poster.qrCodeText!);

  await expect(
    fan.page.getByRole('heading', { name: campaign.name }),
  ).toBeVisible();
  await expect(fan.page.getByRole('button', { name: /^Join/ })).toBeEnabled();
});
