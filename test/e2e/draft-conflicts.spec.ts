import { randomUUID } from 'node:crypto';

import {
  getButton,
  getText,
  getTotal,
  goOffline,
  goOnline,
  pressAndConfirm,
  pressButton,
  scanWithKeyboard,
} from '../browser/actions';
import { expect, test } from '../browser/fixtures';
import {
  addMember,
  buildLines,
  createDraft,
  createProduct,
  createWarehouse,
} from '../support/factories';
import { listDocuments } from '../support/server';

const editAsManager = () =>
  team.owner.call('saveDraft', {
    ...draft,
    lines: buildLines([[product, 9]]),
    baseRevision: draft.revision,
    revision: randomUUID(),
  });
const postAsManager = () => team.owner.call('postNote', draft);

let team, product, draft, page;
test.beforeEach(async ({ openPhone }) => {
  team = await createWarehouse();
  product = await createProduct(team, { barcode: 'A' });
  const receiver = await addMember(team, 'receiver');
  draft = await createDraft(team, [[product, 2]], { member: receiver });
  page = await openPhone(receiver, { path: `/notes/${draft.noteId}` });
  await expect(getTotal(page)).toHaveText('20.00 RUB');
});

async function scanOfflineDuring(changeDraft) {
  await goOffline(page);
  await page.reload();
  await scanWithKeyboard(page, 'A');
  await changeDraft();
  await goOnline(page);
}

for (const [change, changeDraft, explanation] of [
  ['edits', editAsManager, 'Someone else changed this draft'],
  ['posts', postAsManager, 'This note was posted'],
  ['discards', () => team.owner.call('discardDraft', draft), 'This draft was discarded'],
]) {
  test(`offline scans become a separate draft when a manager ${change} the original`, async () => {
    await scanOfflineDuring(changeDraft);
    await expect(getText(page, explanation)).toBeVisible();
    await expect(getButton(page, 'Quantity: 3 pcs')).toBeVisible();
    await expect
      .poll(async () =>
        (await listDocuments(team, 'notes')).filter(({ id }) => id !== draft.noteId),
      )
      .toMatchObject([{ status: 'draft', total: 3000, forkedFrom: { noteId: draft.noteId } }]);
  });
}

test('a separate draft shows what is already posted and links to it', async () => {
  await scanOfflineDuring(postAsManager);
  await expect(getText(page, 'Already posted: 2')).toBeVisible();
  await pressButton(page, 'Open the other note');
  await expect(page.getByRole('heading', { name: 'Note No. 1' })).toBeVisible();
});

test('a draft that changes while it is being posted is refused, and the new version is shown', async () => {
  await page.route('**/postNote', (route) => editAsManager().then(() => route.continue()));
  await pressAndConfirm(page, 'Post');
  await expect(getText(page, 'The draft has changed since you last saw it')).toBeVisible();
  await expect(getTotal(page)).toHaveText('90.00 RUB');
  expect(await listDocuments(team, 'notes')).toMatchObject([{ status: 'draft' }]);
});
