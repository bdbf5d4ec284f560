import { DAY_MS, HOUR_MS, addDays, createMemberContact } from '@tallybay/domain';

import {
  addMember,
  createDraft,
  createOrder,
  createPostedNote,
  createProduct,
  createSupplier,
  createWarehouse,
  getToday,
  sendTap,
} from '../support/factories';
import { db, listDocuments } from '../support/server';

async function seedPeople(team) {
  const now = Date.now();
  const members = {
    owner: team.owner,
    manager: await addMember(team, 'manager'),
    receiver: await addMember(team, 'receiver', 'Старший приёмщик ночной смены'),
    employee: await addMember(team),
  };
  const { memberId } = members.receiver;
  await db
    .doc(`teams/${team.id}/members/${memberId}`)
    .update(createMemberContact('Старший приёмщик ночной смены', '+79123456789'));
  await team.owner.call(
    'updateMember',
    { memberId, workDays: [1, 2, 3, 4, 5], startTime: '00:00' },
    now - 5 * DAY_MS,
  );
  await team.owner.call('saveDayOff', {
    memberId,
    date: addDays(getToday(), 2),
    note: 'Medical check',
  });
  await team.owner.call('createInvite', { role: 'employee', canReceive: true });
  await sendTap(members.receiver, 'start', now - 30 * HOUR_MS, now - 20 * HOUR_MS);
  await sendTap(members.receiver, 'end', now - 20 * HOUR_MS);
  const [{ id: shiftId, startAt, endAt }] = await listDocuments(team, 'shifts');
  await team.owner.call('correctShift', {
    shiftId,
    memberId,
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt - HOUR_MS).toISOString(),
    reason: 'Left earlier',
  });
  await sendTap(members.receiver, 'start', now - 2 * HOUR_MS);
  await sendTap(members.employee, 'start', now - 17 * HOUR_MS);
  return members;
}

/** A team whose records fill every screen, with long names and figures in the billions. */
export async function createScreenFixture() {
  const team = await createWarehouse({ name: 'Распределительный центр «Северо-Западный»' });
  const members = await seedPeople(team);
  const supplierId = await createSupplier(
    team,
    'ООО «Торгово-производственная компания Волгопродукт»',
  );
  const chocolate = await createProduct(team, {
    name: 'Шоколад тёмный с фундуком и изюмом 72% какао, 100 г',
    barcode: '4600823094017',
    price: 12_550,
  });
  const sugar = await createProduct(team, { name: 'Sugar, loose', unit: 'kg', price: 6480 });
  const machine = await createProduct(team, { name: 'Forklift', unit: 'box', price: 123_456_789 });
  const sample = await createProduct(team, { name: 'Free sample', unit: 'l', price: 0 });
  const { orderId } = await createOrder(
    team,
    [
      [chocolate, 48],
      [sugar, 250.5],
      [machine, 9000],
    ],
    { supplierId, number: 'PO-2027/0042' },
  );
  const noteFields = { supplierId, orderId, member: members.receiver };
  const note = await createPostedNote(
    team,
    [
      [chocolate, 40],
      [sugar, 260.125],
      [machine, 9000, 123_456_700],
      [sample, 2],
    ],
    { ...noteFields, comment: 'Eight bars were crushed.', supplierDocumentNumber: 'INV-77' },
  );
  const cancelledNote = await createPostedNote(team, [[sugar, 5]]);
  await team.owner.call('cancelNote', { noteId: cancelledNote.noteId, reason: 'Wrong quantity' });
  await createPostedNote(team, [[machine, 4000]], { now: Date.now() - DAY_MS });
  const draft = await createDraft(
    team,
    [
      [sugar, 12.5],
      [sample, 1],
      [chocolate, 6],
    ],
    { ...noteFields, now: Date.now() - 2 * DAY_MS },
  );
  return {
    members,
    supplierId,
    orderId,
    productId: chocolate.productId,
    noteId: note.noteId,
    cancelledNoteId: cancelledNote.noteId,
    draftId: draft.noteId,
  };
}
