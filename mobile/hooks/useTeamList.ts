import { listMemberSearchKeys } from '@tallybay/domain';
import { useEffect, useState } from 'react';

import { fetchMemberPage, type MemberFilter, type MemberListItem } from '@/services/member.service';

import type { ListSource } from './queries/loadable';
import { usePagedQuery } from './queries/useTeamQuery';
import { useToday } from './useClock';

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
  const [debouncedSearchText, setDebouncedSearchText] = useState('');
  const [status, setStatus] = useState<MemberFilter['status']>('all');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearchText(searchText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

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
