import { randomUUID } from 'node:crypto';

import {
  TEAM_SETTINGS,
  addMember,
  createDraft,
  createEmail,
  createOrder,
  createPostedNote,
  createProduct,
  recordShift,
} from './factories';
import { listDocuments } from './server';

/** Adds records to a warehouse team, and returns for every callable a valid payload that uses them. */
export async function createCallablePayloads(team) {
  const subject = await addMember(team);
  const { memberId } = subject;
  await recordShift(subject, '2026-06-01 09:00', '2026-06-01 17:00');
  const [{ id: shiftId }] = await listDocuments(team, 'shifts');
  const product = await createProduct(team);
  const order = await createOrder(team, [[product, 10]]);
  const draft = await createDraft(team, [[product, 1]]);
  const postedNote = await createPostedNote(team, [[product, 1]]);
  const invite = { role: 'employee', canReceive: false };
  const { code } = await team.owner.call('createInvite', invite);
  const recipient = { channel: 'email', to: createEmail() };

  const payloads = {
    requestSignInCode: recipient,
    verifySignInCode: { ...recipient, code: '123456' },
    createTeam: { ...TEAM_SETTINGS, name: 'Sklad B', memberName: 'Owner' },
    updateTeam: { ...TEAM_SETTINGS, name: 'Sklad C' },
    deleteTeam: { teamId: team.id },
    createInvite: invite,
    revokeInvite: { code },
    joinWithCode: { code, memberName: 'Employee 2' },
    updateMember: {
      memberId,
      role: 'manager',
      canReceive: true,
      workDays: [1],
      startTime: '09:00',
    },
    transferOwnership: { memberId },
    removeMember: { memberId },
    leaveTeam: {},
    deleteAccount: {},
    syncShiftTap: { clientId: randomUUID(), kind: 'start', at: new Date().toISOString() },
    correctShift: {
      shiftId,
      memberId,
      startAt: '2026-06-01T05:00:00Z',
      endAt: '2026-06-01T15:00:00Z',
      reason: 'Reason',
    },
    voidShift: { shiftId, memberId, reason: 'Reason' },
    saveDayOff: { memberId, date: '2026-06-02', note: 'Note' },
    deleteDayOff: { memberId, date: '2026-06-02' },
    saveProduct: { ...product, name: 'Rice', barcode: randomUUID(), archived: false },
    assignBarcode: { productId: product.productId, barcode: randomUUID() },
    saveSupplier: { supplierId: team.supplierId, name: 'Ural Packaging', taxId: '1', phone: '1' },
    saveOrder: order,
    setOrderClosedShort: { orderId: order.orderId, isClosedShort: true },
    saveDraft: {
      ...draft,
      orderId: order.orderId,
      baseRevision: draft.revision,
      revision: randomUUID(),
    },
    discardDraft: { noteId: draft.noteId, revision: draft.revision },
    postNote: { noteId: draft.noteId, revision: draft.revision, comment: 'Comment' },
    cancelNote: { noteId: postedNote.noteId, reason: 'Reason' },
  };
  return { payloads, subject };
}
