import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expect-refusal';
import {
  addMember,
  buildLines,
  createDraft,
  createMany,
  createOrder,
  createPostedNote,
  createProduct,
  createSupplier,
  createWarehouse,
} from '../support/factories';
import { dumpTeam, listActivity, listDocuments, readDocument } from '../support/server';

const readNote = ({ noteId }) => readDocument(team, `notes/${noteId}`);
const readStock = async ({ productId }) =>
  (await readDocument(team, `products/${productId}`)).stock;
const readOrderStatus = async (orderId) => (await readDocument(team, `orders/${orderId}`)).status;
const cancelNote = ({ noteId }) => team.owner.call('cancelNote', { noteId });

let team, product;
beforeEach(async () => {
  team = await createWarehouse();
  product = await createProduct(team, { unit: 'kg' });
});

describe('amounts and stock', () => {
  test('the server rounds each line and ignores amounts in the payload', async () => {
    const lines = buildLines([
      [product, 1.005, 100],
      [product, 1.005, 100],
    ]).map((line) => ({ ...line, amount: 1 }));
    const note = await createPostedNote(team, [], { lines, total: 1 });
    expect(await readNote(note)).toMatchObject({
      total: 202,
      lines: [{ amount: 101 }, { amount: 101 }],
    });
    expect(await readStock(product)).toBe(2.01);
  });

  test('0.1 and 0.2 kg add to 0.3, and cancel to exactly 0', async () => {
    const notes = [
      await createPostedNote(team, [[product, 0.1]]),
      await createPostedNote(team, [[product, 0.2]]),
    ];
    expect(await readStock(product)).toBe(0.3);
    for (const note of notes) await cancelNote(note);
    expect(await readStock(product)).toBe(0);
  });

  test('a post that would overflow the stock value is refused and changes nothing', async () => {
    const expensiveProduct = await createProduct(team, { price: 1e11 });
    const draft = await createDraft(team, [[expensiveProduct, 100_000, 1]]);
    const before = await dumpTeam(team);
    await expectRefusal(team.owner.call('postNote', draft), 'amount_too_large');
    expect(await dumpTeam(team)).toEqual(before);
  });

  test('a posted note is unaffected by renaming and repricing its product', async () => {
    const note = await createPostedNote(team, [[product, 5]]);
    await team.owner.call('saveProduct', { ...product, name: 'Rice', price: 1 });
    expect(await readNote(note)).toMatchObject({
      total: 5000,
      productLabels: { [product.productId]: { name: 'Buckwheat', unit: 'kg' } },
    });
  });

  test('the largest possible note fits in a document', async () => {
    const products = await createMany(1000, () => createProduct(team, { name: '語'.repeat(200) }));
    const items = products.map((item) => [item, 99_999.999]);
    const { orderId } = await createOrder(team, items.slice(0, 500));
    const note = await createPostedNote(team, items.slice(500), {
      orderId,
      comment: '語'.repeat(1000),
    });
    expect((await readNote(note)).reconciliation).toHaveLength(1000);
  });
});

describe('exactly once', () => {
  test('a repeated post returns the same number and changes nothing', async () => {
    const note = await createPostedNote(team, [[product, 5]]);
    const before = await dumpTeam(team);
    expect(await team.owner.call('postNote', note)).toEqual({ ok: true, number: '1' });
    expect(await dumpTeam(team)).toEqual(before);
  });

  test('a repeated cancel reverses the stock once', async () => {
    const note = await createPostedNote(team, [[product, 5]]);
    await Promise.all([cancelNote(note), cancelNote(note)]);
    expect(await readStock(product)).toBe(0);
    expect(await listActivity(team, 'note_cancelled')).toHaveLength(1);
  });

  test('a post repeated after a cancel does not post again', async () => {
    const note = await createPostedNote(team, [[product, 5]]);
    await cancelNote(note);
    await team.owner.call('postNote', note);
    expect(await readStock(product)).toBe(0);
  });

  test('ten simultaneous posts that share products get exact stock and consecutive numbers', async () => {
    const otherProduct = await createProduct(team);
    const drafts = await createMany(10, () =>
      createDraft(team, [
        [product, 0.1],
        [otherProduct, 3],
      ]),
    );
    const replies = await Promise.all(drafts.map((draft) => team.owner.call('postNote', draft)));
    expect(replies.map(({ number }) => Number(number)).sort((left, right) => left - right)).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
    );
    expect([await readStock(product), await readStock(otherProduct)]).toEqual([1, 30]);
  });
});

describe('against an order of 10', () => {
  let order, orderId;
  beforeEach(async () => {
    order = await createOrder(team, [[product, 10]]);
    orderId = order.orderId;
  });
  const receiveQuantity = (quantity) => createPostedNote(team, [[product, quantity]], { orderId });

  test('6 is a shortage of 4 and makes the order partial', async () => {
    expect(await readNote(await receiveQuantity(6))).toMatchObject({
      hasDiscrepancy: true,
      reconciliation: [{ difference: -4 }],
    });
    expect(await readOrderStatus(orderId)).toBe('partial');
  });

  test('4 after 6 has no discrepancy and closes the order', async () => {
    await receiveQuantity(6);
    expect(await readNote(await receiveQuantity(4))).toMatchObject({
      hasDiscrepancy: false,
      reconciliation: [{ ordered: 10, earlier: 6, received: 4, difference: 0 }],
    });
    expect(await readOrderStatus(orderId)).toBe('closed');
  });

  test('cancelling the deliveries reopens the order step by step', async () => {
    const [firstNote, secondNote] = [await receiveQuantity(6), await receiveQuantity(4)];
    await cancelNote(secondNote);
    expect([await readOrderStatus(orderId), await readStock(product)]).toEqual(['partial', 6]);
    await cancelNote(firstNote);
    expect([await readOrderStatus(orderId), await readStock(product)]).toEqual(['open', 0]);
  });

  test('of two full deliveries posted together, exactly one is a surplus', async () => {
    await Promise.all([receiveQuantity(10), receiveQuantity(10)]);
    const notes = await listDocuments(team, 'notes');
    expect(notes.map((note) => note.reconciliation[0].difference).sort()).toEqual([0, 10]);
    expect(await readStock(product)).toBe(20);
  });

  test('requireOrderMatch refuses a note that another delivery has made a surplus', async () => {
    const draft = await createDraft(team, [[product, 10]], { orderId });
    await receiveQuantity(1);
    await expectRefusal(
      team.owner.call('postNote', { ...draft, requireOrderMatch: true }),
      'order_differs',
    );
  });

  test('editing the order after a delivery recomputes its status', async () => {
    await receiveQuantity(6);
    await team.owner.call('saveOrder', { ...order, lines: buildLines([[product, 6]]) });
    expect(await readOrderStatus(orderId)).toBe('closed');
  });

  test('the supplier cannot change after a delivery', async () => {
    await receiveQuantity(6);
    await expectRefusal(
      team.owner.call('saveOrder', { ...order, supplierId: await createSupplier(team) }),
      'order_supplier_locked',
    );
  });

  test('an order closed short can be reopened', async () => {
    await receiveQuantity(6);
    await team.owner.call('setOrderClosedShort', { orderId, isClosedShort: true });
    expect(await readOrderStatus(orderId)).toBe('closed');
    await team.owner.call('setOrderClosedShort', { orderId, isClosedShort: false });
    expect(await readOrderStatus(orderId)).toBe('partial');
  });

  test("another supplier's note does not post", async () => {
    const supplierId = await createSupplier(team);
    await expectRefusal(
      createPostedNote(team, [[product, 1]], { orderId, supplierId }),
      'order_supplier_mismatch',
    );
  });
});

describe('refusals', () => {
  test('an empty note does not post', () =>
    expectRefusal(createPostedNote(team, []), 'note_empty'));

  test("a note with another team's product does not post", async () => {
    const foreignProduct = await createProduct(await createWarehouse());
    await expectRefusal(createPostedNote(team, [[foreignProduct, 1]]), 'product_missing');
  });

  test('a draft does not post at a stale revision', async () => {
    const draft = await createDraft(team, [[product, 1]]);
    await team.owner.call('saveDraft', {
      ...draft,
      baseRevision: draft.revision,
      revision: randomUUID(),
    });
    await expectRefusal(team.owner.call('postNote', draft), 'draft_changed');
  });

  test("a receiver cannot post another member's draft", async () => {
    const draft = await createDraft(team, [[product, 1]]);
    await expectRefusal(
      (await addMember(team, 'receiver')).call('postNote', draft),
      'permission_denied',
    );
  });

  test('a draft cannot be cancelled', async () => {
    await expectRefusal(cancelNote(await createDraft(team, [[product, 1]])), 'note_not_posted');
  });
});
