import { randomUUID } from 'node:crypto';

import {
  addMonths,
  calculateCheckDigit,
  getDay,
  getInstant,
  getMonth,
  splitIntoChunks,
} from '@tallybay/domain';

import { TEST_PASSWORD, auth, createCaller } from './server';

export const TEAM_TIME_ZONE = 'Europe/Moscow';
export const TEAM_SETTINGS = {
  name: 'Sklad A',
  currency: 'RUB',
  shiftHours: 8,
  graceMinutes: 15,
  timeZone: TEAM_TIME_ZONE,
};

/** Parses `yyyy-mm-dd HH:MM` in the team's time zone. */
export function parseTeamTime(text, timeZone = TEAM_TIME_ZONE) {
  const [day, time] = text.split(' ');
  return getInstant(day, time, timeZone);
}

export function getToday() {
  return getDay(Date.now(), TEAM_TIME_ZONE);
}

export function getLastMonth() {
  return addMonths(getMonth(getToday()), -1);
}

export function createBarcode(index) {
  const dataDigits = String(200_000_000_000 + index);
  return `${dataDigits}${calculateCheckDigit(dataDigits)}`;
}

export function createEmail() {
  return `${randomUUID()}@tallybay.test`;
}

export async function createUser() {
  const email = createEmail();
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
  return { userId: uid, email, call: createCaller(uid) };
}

export async function createTeam(settings = {}, now?) {
  const user = await createUser();
  const { teamId, memberId } = await user.call(
    'createTeam',
    { ...TEAM_SETTINGS, memberName: 'Owner', ...settings },
    now,
  );
  return { id: teamId, owner: { ...user, memberId } };
}

const RIGHTS_BY_KIND = {
  employee: { role: 'employee', canReceive: false, name: 'Employee 1' },
  receiver: { role: 'employee', canReceive: true, name: 'Receiver 1' },
  manager: { role: 'manager', canReceive: false, name: 'Manager 1' },
};

export async function addMember(team, kind = 'employee', memberName = RIGHTS_BY_KIND[kind].name) {
  const user = await createUser();
  const { code } = await team.owner.call('createInvite', RIGHTS_BY_KIND[kind]);
  const { memberId } = await user.call('joinWithCode', { code, memberName });
  return { ...user, memberId };
}

/** Runs `create(index)` `count` times, 25 at once. */
export async function createMany(count, create) {
  const results = [];
  for (const indexes of splitIntoChunks([...Array(count).keys()], 25)) {
    results.push(...(await Promise.all(indexes.map((index) => create(index)))));
  }
  return results;
}

export function sendTap(member, kind, at = Date.now(), now = at) {
  return member.call(
    'syncShiftTap',
    { clientId: randomUUID(), kind, at: new Date(at).toISOString() },
    now,
  );
}

export async function recordShift(member, startTime, endTime) {
  await sendTap(member, 'start', parseTeamTime(startTime));
  await sendTap(member, 'end', parseTeamTime(endTime));
}

export async function createSupplier(team, name = 'Volga Grocery') {
  const supplierId = randomUUID();
  await team.owner.call('saveSupplier', { supplierId, name });
  return supplierId;
}

/** A team with one supplier. */
export async function createWarehouse(settings?) {
  const team = await createTeam(settings);
  return { ...team, supplierId: await createSupplier(team) };
}

export async function createProduct(team, fields = {}) {
  const product = {
    productId: randomUUID(),
    name: 'Buckwheat',
    unit: 'pcs',
    price: 1000,
    ...fields,
  };
  await team.owner.call('saveProduct', product);
  return product;
}

export function createProducts(team, count) {
  return createMany(count, (index) =>
    createProduct(team, { name: `Product ${index}`, barcode: createBarcode(index) }),
  );
}

/** Builds lines from `[product, qty, price?]` tuples. */
export function buildLines(items) {
  return items.map(([product, qty, price = product.price]) => ({
    id: randomUUID(),
    productId: product.productId,
    qty,
    price,
  }));
}

export async function createOrder(team, items, fields = {}) {
  const order = {
    orderId: randomUUID(),
    supplierId: team.supplierId,
    number: 'PO-1',
    date: getToday(),
    lines: buildLines(items),
    ...fields,
  };
  await team.owner.call('saveOrder', order);
  return order;
}

export async function createDraft(
  team,
  items,
  { member = team.owner, now = undefined, ...fields } = {},
) {
  const draft = {
    noteId: randomUUID(),
    supplierId: team.supplierId,
    lines: buildLines(items),
    revision: randomUUID(),
    baseRevision: null,
    ...fields,
  };
  await member.call('saveDraft', draft, now);
  return draft;
}

export async function createPostedNote(team, items, options = {}) {
  const draft = await createDraft(team, items, options);
  const { number } = await (options.member ?? team.owner).call('postNote', draft, options.now);
  return { ...draft, number };
}
