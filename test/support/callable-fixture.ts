import { randomUUID } from 'node:crypto';

import {
  TEAM_SETTINGS,
  addMember,
  createDraft,
  createEmail,
  createOrder,
  createPostedNote,
  createProduct,
} from './factories';

const INVITE = { role: 'employee', canReceive: false };

/** Returns a valid payload for a callable, after adding the records that it refers to. */
export async function createCallablePayload(team, name) {
  const createItems = async () => [[await createProduct(team), 10]];
  const createMemberFields = async (fields = {}) => ({
    memberId: (await addMember(team)).memberId,
    ...fields,
  });
  const createInviteFields = async (fields = {}) => ({
    code: (await team.owner.call('createInvite', INVITE)).code,
    ...fields,
  });

  async function createShiftFields(fields = {}) {
    const shift = await createMemberFields({ shiftId: randomUUID(), reason: 'Reason' });
    await team.owner.call('correctShift', {
      ...shift,
      startAt: '2026-06-01T06:00:00Z',
      endAt: '2026-06-01T14:00:00Z',
    });
    return { ...shift, ...fields };
  }

  async function createDraftFields(fields = {}) {
    const { noteId, revision } = await createDraft(team, await createItems());
    return { noteId, revision, ...fields };
  }

  const factories = {
    requestSignInCode: () => ({ channel: 'email', to: createEmail() }),
    verifySignInCode: () => ({ channel: 'email', to: createEmail(), code: '123456' }),
    createTeam: () => ({ ...TEAM_SETTINGS, name: 'Sklad B', memberName: 'Owner' }),
    updateTeam: () => ({ ...TEAM_SETTINGS, name: 'Sklad C' }),
    deleteTeam: () => ({ teamId: team.id }),
    createInvite: () => INVITE,
    revokeInvite: createInviteFields,
    joinWithCode: () => createInviteFields({ memberName: 'Employee 2' }),
    updateMember: () =>
      createMemberFields({ role: 'manager', canReceive: true, workDays: [1], startTime: '09:00' }),
    transferOwnership: createMemberFields,
    removeMember: createMemberFields,
    leaveTeam: () => ({}),
    deleteAccount: () => ({}),
    syncShiftTap: () => ({ clientId: randomUUID(), kind: 'start', at: new Date().toISOString() }),
    correctShift: () =>
      createShiftFields({ startAt: '2026-06-01T05:00:00Z', endAt: '2026-06-01T15:00:00Z' }),
    voidShift: createShiftFields,
    saveDayOff: () => createMemberFields({ date: '2026-06-02', note: 'Note' }),
    deleteDayOff: () => createMemberFields({ date: '2026-06-02' }),
    saveProduct: async () => ({
      ...(await createProduct(team)),
      name: 'Rice',
      barcode: randomUUID(),
      archived: false,
    }),
    assignBarcode: async () => ({
      productId: (await createProduct(team)).productId,
      barcode: randomUUID(),
    }),
    saveSupplier: () => ({
      supplierId: team.supplierId,
      name: 'Ural Packaging',
      taxId: '1',
      phone: '1',
    }),
    saveOrder: async () => ({ ...(await createOrder(team, await createItems())), number: 'PO-2' }),
    setOrderClosedShort: async () => ({
      orderId: (await createOrder(team, await createItems())).orderId,
      isClosedShort: true,
    }),
    async saveDraft() {
      const draft = await createDraft(team, await createItems());
      return { ...draft, orderId: null, baseRevision: draft.revision, revision: randomUUID() };
    },
    discardDraft: createDraftFields,
    postNote: () => createDraftFields({ comment: 'Comment' }),
    cancelNote: async () => ({
      noteId: (await createPostedNote(team, await createItems())).noteId,
      reason: 'Reason',
    }),
  };
  return factories[name]();
}
