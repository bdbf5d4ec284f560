import { listMemberSearchKeys } from '@tallybay/domain';
import { useState } from 'react';

import { fetchMemberPage, type MemberFilter, type MemberListItem } from '@/services/member.service';

import type { ListSource } from './queries/loadable';
import { usePagedQuery } from './queries/useTeamQuery';
import { useToday } from './useClock';
import { useDebouncedValue } from './useDebouncedValue';

export type { MemberListItem };

const SEARCH_DEBOUNCE_MS = 250;

interface TeamList {
  members: ListSource<MemberListItem>;
  searchText: string;
  setSearchText(text: string): void;
  status: MemberFilter['status'];
  setStatus(status: MemberFilter['status']): void;
}

export function useTeamList(): TeamList {
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const [status, setStatus] = useState<MemberFilter['status']>('all');

  const filter = {
    searchKeys: listMemberSearchKeys(debouncedSearchText),
    status,
    today: useToday(),
  };
  const members = usePagedQuery(['members', filter], (teamId, cursor) =>
    fetchMemberPage(teamId, filter, cursor),
  );
  return { members, searchText, setSearchText, status, setStatus };
}
