import {
  PAGE_SIZE,
  createMemberContact,
  getMemberStatus,
  queries,
  splitIntoChunks,
  type Day,
  type Member,
  type MemberStatus,
  type QuerySpec,
} from '@tallybay/domain';
import { runTransaction } from 'firebase/firestore';

import { runFirestoreRequest } from './firestore-connection.service';
import {
  fetchAllPages,
  fetchPage,
  getDocumentRef,
  type Cursor,
  type Page,
} from './firestore.service';

const MAX_IN_FILTER_VALUES = 30;

export type MemberListStatus = MemberStatus | 'former';

export interface MemberListItem extends Pick<
  Member,
  'id' | 'name' | 'role' | 'phone' | 'active' | 'leftDay'
> {
  status: MemberListStatus;
}

export interface MemberFilter {
  searchKeys: string[];
  status: MemberListStatus | 'all';
  today: Day;
}

function selectNarrowestQuery({
  searchKeys: [searchKey],
  status,
}: MemberFilter): QuerySpec<'members'> {
  if (searchKey) return queries.selectMembersBySearchKey(searchKey);
  if (status === 'former') return queries.selectFormerMembers();
  return status === 'onShift' ? queries.selectMembersOnShift() : queries.selectActiveMembers();
}

async function createListItems(
  teamId: string,
  members: Member[],
  today: Day,
): Promise<MemberListItem[]> {
  const idChunks = splitIntoChunks(
    members.map(({ id }) => id),
    MAX_IN_FILTER_VALUES,
  );
  const daysOff = await Promise.all(
    idChunks.map((ids) => fetchAllPages(teamId, queries.selectDaysOffOnDay(ids, today))),
  );
  const dayOffMemberIds = new Set(daysOff.flat().map(({ memberId }) => memberId));
  return members.map((member) => {
    const { id, name, role, phone, active, leftDay } = member;
    const status = active ? getMemberStatus(member, today, dayOffMemberIds.has(id)) : 'former';
    return { id, name, role, phone, active, leftDay, status };
  });
}

/** Firestore cannot filter by status or by several terms, so this fetches until 50 match. */
export async function fetchMemberPage(
  teamId: string,
  filter: MemberFilter,
  cursor: Cursor | null,
): Promise<Page<MemberListItem>> {
  let result: Page<MemberListItem> = { items: [], endCursor: cursor, hasMore: true };
  while (result.hasMore && result.items.length < PAGE_SIZE) {
    const page = await fetchPage(teamId, selectNarrowestQuery(filter), {
      cursor: result.endCursor,
    });
    const members = page.items.filter((member) =>
      filter.searchKeys.every((key) => member.searchKeys.includes(key)),
    );
    const items = await createListItems(teamId, members, filter.today);
    const matches = items.filter(
      ({ status }) => filter.status === 'all' || status === filter.status,
    );
    result = { ...page, items: [...result.items, ...matches] };
  }
  return result;
}

/** Uses a transaction because it fails offline, where `updateDoc` would queue the write. */
export function updateOwnContact(
  { teamId, id }: Member,
  name: string,
  phone: string | null,
): Promise<void> {
  const memberRef = getDocumentRef(teamId, 'members', id);
  return runFirestoreRequest(() =>
    runTransaction(
      memberRef.firestore,
      async (transaction) => {
        transaction.update(memberRef, { ...createMemberContact(name, phone) });
      },
      { maxAttempts: 1 },
    ),
  );
}
