import {
  chooseMyPosition,
  createCampaign,
  expect,
  fetchOrganizerDrops,
  getButton,
  getTextbox,
  organizerTest,
  saveDrop,
  TROPHY_MODEL_PATH,
  type Phone,
} from '../harness';

const test = organizerTest.extend<{
  pickModel(file: Parameters<Phone['pickFile']>[0]): Promise<void>;
}>({
  pickModel: ({ page, phone }, provide) =>
    provide(file =>
      phone.pickFile(file, () => getButton(page, 'Upload model').click()),
    ),
});

const buildModelFile = (buffer: Buffer) => ({
  name: 'stadium.glb',
  mimeType: 'model/gltf-binary',
  buffer,
});

/** A GLB container that holds only its JSON chunk. */
function buildGlb(document: object) {
  const text = JSON.stringify(document);
  const json = Buffer.from(text.padEnd(Math.ceil(text.length / 4) * 4));
  const header = Buffer.alloc(20);
  header.write('glTF', 0);
  header.writeUInt32LE(2, 4);
  header.writeUInt32LE(header.length + json.length, 8);
  header.writeUInt32LE(json.length, 12);
  header.write('JSON', 16);
  return Buffer.concat([header, json]);
}

test('an uploaded model is previewed and saved with the drop', async ({
  page,
  openNewDrop,
  pickModel,
}) => {
  const campaign = await createCampaign({ isDraft: true, drops: [] });
  await openNewDrop(campaign);
  await chooseMyPosition(page);
  await getTextbox(page, 'Title').fill('The trophy');

  await pickModel(TROPHY_MODEL_PATH);
  await expect(page.getByRole('img', { name: '3D preview' })).toBeVisible();
  await saveDrop(page);

  const [drop] = await fetchOrganizerDrops(campaign);
  expect(drop?.assetUrl).toContain('/media/');
});

test('a file over 30 MB is rejected before it uploads', async ({
  page,
  openNewDrop,
  pickModel,
}) => {
  const uploadUrls: string[] = [];
  await page.route('**/media', route => uploadUrls.push(route.request().url()));
  await openNewDrop(await createCampaign());

  await pickModel(buildModelFile(Buffer.alloc(30 * 2 ** 20 + 1)));

  await expect(page.getByRole('alert')).toContainText(
    'stadium.glb is over the 30 MB limit',
  );
  expect(uploadUrls).toEqual([]);
});

test('a rejected model names the extension and the remedy', async ({
  page,
  openNewDrop,
  pickModel,
}) => {
  const extensions = ['KHR_draco_mesh_compression'];
  const model = buildGlb({
    asset: { version: '2.0' },
    extensionsUsed: extensions,
    extensionsRequired: extensions,
  });
  await openNewDrop(await createCampaign());

  await pickModel(buildModelFile(model));

  await expect(page.getByRole('alert')).toContainText(
    /KHR_draco_mesh_compression.*Export it again/,
  );
});

test('a failed upload keeps the input and succeeds on Retry', async ({
  page,
  openNewDrop,
  pickModel,
}) => {
  await openNewDrop(await createCampaign());
  await getTextbox(page, 'Title').fill('The trophy');
  await page.route('**/media', route => route.abort(), { times: 1 });
  await pickModel(TROPHY_MODEL_PATH);

  await getButton(page, 'Retry upload').click();

  await expect(page.getByRole('img', { name: '3D preview' })).toBeVisible();
  await expect(getTextbox(page, 'Title')).toHaveValue('The trophy');
});

test('saving is blocked until an upload ends or is cancelled', async ({
  page,
  openNewDrop,
  pickModel,
}) => {
  await openNewDrop(await createCampaign());
  await page.route('**/media', () => {});
  await pickModel(TROPHY_MODEL_PATH);
  await expect(getButton(page, 'Uploading…')).toBeDisabled();

  await getButton(page, 'Cancel upload').click();

  await expect(getButton(page, 'Save drop')).toBeEnabled();
});
