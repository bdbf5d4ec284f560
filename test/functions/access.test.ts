import { CALLABLE_NAMES } from '@tallybay/domain';

import { createCallablePayload } from '../support/callable-fixture';
import { expectRefusal } from '../support/expect-refusal';
import { addMember, createTeam, createUser, createWarehouse } from '../support/factories';
import { createCaller, dumpTeam } from '../support/server';

const NON_MEMBERS = ['signedOut', 'noTeam', 'formerMember'];
const NON_RECEIVERS = [...NON_MEMBERS, 'employee'];
const NON_MANAGERS = [...NON_RECEIVERS, 'receiver'];
const NON_OWNERS = [...NON_MANAGERS, 'manager'];

// Written out, not derived from the contracts, so that a wrong contract fails here.
const REFUSED_CALLERS = {
  requestSignInCode: [],
  verifySignInCode: [],
  createTeam: ['signedOut'],
  joinWithCode: ['signedOut'],
  leaveTeam: ['signedOut'],
  deleteAccount: ['signedOut'],
  syncShiftTap: NON_MEMBERS,
  assignBarcode: NON_RECEIVERS,
  saveProduct: NON_MANAGERS,
  saveDraft: NON_MANAGERS,
  discardDraft: NON_MANAGERS,
  postNote: NON_MANAGERS,
  cancelNote: NON_MANAGERS,
  createInvite: NON_MANAGERS,
  revokeInvite: NON_MANAGERS,
  updateMember: NON_MANAGERS,
  removeMember: NON_MANAGERS,
  correctShift: NON_MANAGERS,
  voidShift: NON_MANAGERS,
  saveDayOff: NON_MANAGERS,
  deleteDayOff: NON_MANAGERS,
  saveSupplier: NON_MANAGERS,
  saveOrder: NON_MANAGERS,
  setOrderClosedShort: NON_MANAGERS,
  updateTeam: NON_OWNERS,
  transferOwnership: NON_OWNERS,
  deleteTeam: NON_OWNERS,
};

/** These take no existing record, so they act on the caller's own team. */
const OWN_TEAM_CALLABLES = [
  'syncShiftTap',
  'createInvite',
  'updateTeam',
  'saveProduct',
  'saveSupplier',
];
const AUTHENTICATED_CALLABLES = CALLABLE_NAMES.filter((name) => REFUSED_CALLERS[name].length > 0);

let team, payloads, callers, initialDocuments;
beforeAll(async () => {
  team = await createWarehouse();
  payloads = {};
  for (const name of CALLABLE_NAMES) payloads[name] = await createCallablePayload(team, name);
  callers = {
    signedOut: { call: createCaller(undefined) },
    noTeam: await createUser(),
    formerMember: await addMember(team, 'manager'),
    employee: await addMember(team, 'employee'),
    receiver: await addMember(team, 'receiver'),
    manager: await addMember(team, 'manager'),
  };
  await callers.formerMember.call('leaveTeam', null);
  initialDocuments = await dumpTeam(team);
});

function getExpectedCode(name, callerName) {
  if (callerName === 'signedOut') return 'signed_out';
  return NON_MEMBERS.includes(callerName) && name !== 'deleteTeam'
    ? 'no_team'
    : 'permission_denied';
}

test.each(AUTHENTICATED_CALLABLES)('%s refuses every caller without the right', async (name) => {
  for (const callerName of REFUSED_CALLERS[name]) {
    await expectRefusal(
      callers[callerName].call(name, payloads[name]),
      getExpectedCode(name, callerName),
    );
  }
  expect(await dumpTeam(team)).toEqual(initialDocuments);
});

test.each(AUTHENTICATED_CALLABLES.filter((name) => !OWN_TEAM_CALLABLES.includes(name)))(
  "%s refuses another team's owner",
  async (name) => {
    const { owner } = await createTeam();
    await expectRefusal(owner.call(name, payloads[name]), expect.any(String));
    expect(await dumpTeam(team)).toEqual(initialDocuments);
  },
);

test.each(OWN_TEAM_CALLABLES)(
  "%s by another team's owner cannot be aimed at this team",
  async (name) => {
    const { owner } = await createTeam();
    await owner.call(name, { ...payloads[name], teamId: team.id });
    expect(await dumpTeam(team)).toEqual(initialDocuments);
  },
);
