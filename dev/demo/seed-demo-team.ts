import { randomUUID } from 'node:crypto';

import {
  MINUTE_MS,
  TEAM_DEFAULTS,
  addDays,
  getDay,
  getInstant,
  getWeekday,
  listDays,
  type Day,
} from '@tallybay/domain';

import { DEMO_MEMBERS, DEMO_OWNER, DEMO_PASSWORD, DEMO_TIME_ZONE } from './demo-data';
import { createRandom } from './random';
import { seedDeliveries } from './seed-deliveries';
import type { CallHandler, ServerConnection } from '../emulators/connect-server';

const HISTORY_DAY_COUNT = 35;

async function seedShifts(
  callAsMember: CallHandler,
  workDays: Day[],
  startTime: string,
  seed: number,
): Promise<void> {
  const getRandomInteger = createRandom(seed);
  for (const day of workDays) {
    const startAt =
      getInstant(day, startTime, DEMO_TIME_ZONE) + getRandomInteger(-12, 19) * MINUTE_MS;
    const endAt = startAt + getRandomInteger(465, 540) * MINUTE_MS;
    for (const [kind, at] of [
      ['start', startAt],
      ['end', endAt],
    ] as const) {
      if (at > Date.now()) return;
      await callAsMember(
        'syncShiftTap',
        { clientId: randomUUID(), kind, at: new Date(at).toISOString() },
        at,
      );
    }
  }
}

/** Does nothing if the emulators already hold an account. */
export async function seedDemoTeam({ auth, createCaller }: ServerConnection): Promise<void> {
  if ((await auth.listUsers(1)).users.length > 0) return;
  const createAccount = async (email: string): Promise<CallHandler> =>
    createCaller(
      (await auth.createUser({ email, password: DEMO_PASSWORD, emailVerified: true })).uid,
    );

  const today = getDay(Date.now(), DEMO_TIME_ZONE);
  const firstDay = addDays(today, -HISTORY_DAY_COUNT);
  const days = listDays(firstDay, today);
  const createdAt = getInstant(firstDay, '06:00', DEMO_TIME_ZONE);
  const callAsOwner = await createAccount(DEMO_OWNER.email);
  await callAsOwner(
    'createTeam',
    {
      ...TEAM_DEFAULTS,
      name: 'Demo Warehouse',
      timeZone: DEMO_TIME_ZONE,
      memberName: DEMO_OWNER.name,
    },
    createdAt,
  );

  await Promise.all(
    DEMO_MEMBERS.map(
      async ({ name, email, role, canReceive, workDays, startTime }, memberIndex) => {
        const callAsMember = await createAccount(email);
        const { code } = await callAsOwner('createInvite', { role, canReceive }, createdAt);
        const { memberId } = await callAsMember(
          'joinWithCode',
          { code, memberName: name },
          createdAt,
        );
        await callAsOwner('updateMember', { memberId, workDays, startTime }, createdAt);
        const scheduledDays = days.filter((day) => workDays.includes(getWeekday(day)));
        await seedShifts(callAsMember, scheduledDays, startTime, memberIndex + 1);
        if (name === 'Receiver 1') await seedDeliveries(callAsOwner, callAsMember, days);
      },
    ),
  );
}
