import fs from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { createMemberContact } from '@tallybay/domain';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST } from '../../dev/emulators/settings';

const MANAGERS = ['manager', 'owner'];
const RECEIVERS = ['receiver', ...MANAGERS];
const MEMBERS = ['employee', ...RECEIVERS];
const CALLERS = ['signedOut', 'noTeam', 'otherOwner', 'formerMember', ...MEMBERS];

const READERS_BY_TEAM_COLLECTION = {
  members: MANAGERS,
  shifts: MANAGERS,
  dayOffs: MANAGERS,
  products: RECEIVERS,
  barcodes: RECEIVERS,
  suppliers: RECEIVERS,
  orders: RECEIVERS,
  notes: RECEIVERS,
  activity: MANAGERS,
  figures: MANAGERS,
  days: MANAGERS,
  supplierMonths: MANAGERS,
  shiftTaps: [],
  counters: [],
  discardedDrafts: [],
  undeclared: [],
};

/** Each row is a document path, who can get it, and who can list its whole collection. */
const ACCESS_TABLE = [
  ['memberships/employee', ['employee'], []],
  ['invites/ABCD2345', MANAGERS, []],
  ['signInCodes/record', [], []],
  ['rateLimits/record', [], []],
  ['teams/a', MEMBERS, []],
  ['teams/a/members/employee-id', ['employee', ...MANAGERS], MANAGERS],
  ['teams/a/shifts/own', ['employee', ...MANAGERS], MANAGERS],
  ['teams/a/dayOffs/own', ['employee', ...MANAGERS], MANAGERS],
  ...Object.entries(READERS_BY_TEAM_COLLECTION).map(([name, readers]) => [
    `teams/a/${name}/record`,
    readers,
    readers,
  ]),
];

let environment;
const databases = {};

async function seedDocuments(db) {
  for (const [path] of ACCESS_TABLE) {
    await db
      .doc(path)
      .set({ teamId: 'a', memberId: path.endsWith('own') ? 'employee-id' : 'colleague-id' });
  }
  for (const teamId of ['a', 'b', 'deleting'])
    await db.doc(`teams/${teamId}`).set({ isDeleting: teamId === 'deleting' });
  const members = {
    employee: { teamId: 'a', role: 'employee' },
    receiver: { teamId: 'a', role: 'employee', canReceive: true },
    manager: { teamId: 'a', role: 'manager' },
    owner: { teamId: 'a', role: 'owner' },
    formerMember: { teamId: 'a', role: 'manager', active: false },
    otherOwner: { teamId: 'b', role: 'owner' },
    deletingOwner: { teamId: 'deleting', role: 'owner' },
  };
  for (const [userId, member] of Object.entries(members)) {
    const memberId = `${userId}-id`;
    await db.doc(`memberships/${userId}`).set({ teamId: member.teamId, memberId });
    await db.doc(`teams/${member.teamId}/members/${memberId}`).set({
      ...createMemberContact(userId, null),
      userId,
      active: true,
      canReceive: false,
      ...member,
    });
  }
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-tallybay-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: JSON.parse(process.env.TEST_EMULATOR_PORTS).firestore,
      rules: fs.readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled((context) => seedDocuments(context.firestore()));
  for (const caller of [...CALLERS, 'deletingOwner']) {
    const context =
      caller === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller);
    databases[caller] = context.firestore();
  }
});

afterAll(() => environment.cleanup());

async function listAllowedCallers(sendRequest) {
  const allowedCallers = [];
  for (const caller of CALLERS) {
    try {
      await sendRequest(databases[caller], caller);
      allowedCallers.push(caller);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedCallers;
}

describe.each(ACCESS_TABLE)('%s', (path, getters, listers) => {
  test(`get is allowed to [${getters}]`, async () => {
    expect(await listAllowedCallers((db) => db.doc(path).get())).toEqual(getters);
  });

  test(`list is allowed to [${listers}]`, async () => {
    expect(await listAllowedCallers((db) => db.doc(path).parent.get())).toEqual(listers);
  });

  test.each([
    ['create', (ref) => ref.parent.add({ teamId: 'a', memberId: 'employee-id' })],
    ['update', (ref) => ref.update({ plan: 'pro' })],
    ['delete', (ref) => ref.delete()],
  ])('%s is denied to everyone', async (_operation, writeDocument) => {
    expect(await listAllowedCallers((db) => writeDocument(db.doc(path)))).toEqual([]);
  });
});

test.each(['shifts', 'dayOffs'])(
  "a query for one member's %s is allowed to that member and managers",
  async (name) => {
    const allowed = await listAllowedCallers((db) =>
      db.collection(`teams/a/${name}`).where('memberId', '==', 'employee-id').get(),
    );
    expect(allowed).toEqual(['employee', ...MANAGERS]);
  },
);

test("a query for a team's invites is allowed to its managers", async () => {
  expect(
    await listAllowedCallers((db) => db.collection('invites').where('teamId', '==', 'a').get()),
  ).toEqual(MANAGERS);
});

test('nobody can write their own membership', async () => {
  const membership = { teamId: 'a', memberId: 'owner-id' };
  expect(
    await listAllowedCallers((db, caller) => db.doc(`memberships/${caller}`).set(membership)),
  ).toEqual([]);
});

describe('contact details', () => {
  const contact = createMemberContact('Renamed', '+79123456789');

  test.each(MEMBERS)('only the %s can write their own', async (member) => {
    expect(
      await listAllowedCallers((db) => db.doc(`teams/a/members/${member}-id`).update(contact)),
    ).toEqual([member]);
  });

  test('a former member cannot write theirs', () =>
    assertFails(databases.formerMember.doc('teams/a/members/formerMember-id').update(contact)));

  test('the longest valid name is accepted', () =>
    assertSucceeds(
      databases.employee
        .doc('teams/a/members/employee-id')
        .update(createMemberContact('я'.repeat(200), null)),
    ));

  test.each([
    ['role', 'manager'],
    ['canReceive', true],
    ['active', false],
    ['userId', 'owner'],
    ['workDays', []],
    ['startTime', '12:00'],
    ['isOnShift', true],
    ['plan', 'pro'],
    ['name', ' '],
    ['name', 'x'.repeat(201)],
    ['phone', 'not a number'],
    ['searchKeys', ['x'.repeat(20_000)]],
  ])('a member cannot set an invalid or protected %s', (field, value) =>
    assertFails(
      databases.employee.doc('teams/a/members/employee-id').update({ ...contact, [field]: value }),
    ),
  );
});

describe('a team that is being deleted', () => {
  test.each(['teams/deleting', 'teams/deleting/members/deletingOwner-id'])(
    '%s stays readable',
    (path) => assertSucceeds(databases.deletingOwner.doc(path).get()),
  );

  test('its records are unreadable', () =>
    assertFails(databases.deletingOwner.collection('teams/deleting/products').get()));
});
