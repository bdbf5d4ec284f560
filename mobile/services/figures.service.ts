import {
  EMPTY_RECEIPT_TOTALS,
  EMPTY_STOCK_FIGURES,
  MAX_TAPPED_SHIFT_MS,
  STOCK_FIGURES_ID,
  addDays,
  getDay,
  getInstant,
  queries,
  type Day,
  type Instant,
  type QuerySpec,
  type ReceiptTotals,
  type StockFigures,
  type Team,
} from '@tallybay/domain';

import { countRecords, fetchPage, fetchRecord } from './firestore.service';

const ON_SHIFT_NAME_COUNT = 4;
/** Counting stops here, so that a refresh does not cost more as a backlog grows. */
export const MAX_ATTENTION_COUNT = 100;

export const ATTENTION_KINDS = [
  'discrepancies',
  'oldDrafts',
  'partialOrders',
  'unpricedStock',
  'longShifts',
  'awaitedEnds',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];
type AttentionQueries = Record<
  AttentionKind,
  QuerySpec<'notes' | 'orders' | 'products' | 'shifts'>
>;

export interface DashboardFigures {
  day: Day;
  onShiftCount: number;
  onShiftNames: string[];
  today: ReceiptTotals;
  yesterday: ReceiptTotals;
  stock: StockFigures;
}

export function getAttentionQueries({ timeZone }: Team, now: Instant): AttentionQueries {
  const today = getDay(now, timeZone);
  return {
    discrepancies: queries.selectDiscrepanciesOnDay(today),
    oldDrafts: queries.selectDraftsBefore(getInstant(today, '00:00', timeZone)),
    partialOrders: queries.selectOrdersByStatus(['partial']),
    unpricedStock: queries.selectUnpricedStock(),
    longShifts: queries.selectOpenShiftsBefore(now - MAX_TAPPED_SHIFT_MS),
    awaitedEnds: queries.selectShiftsAwaitingEnd(),
  };
}

export async function fetchAttentionCounts(
  team: Team,
): Promise<{ kind: AttentionKind; count: number }[]> {
  const specs = getAttentionQueries(team, Date.now());
  const counts = await Promise.all(
    ATTENTION_KINDS.map(async (kind) => ({
      kind,
      count: await countRecords(team.id, specs[kind], MAX_ATTENTION_COUNT),
    })),
  );
  return counts.filter(({ count }) => count > 0);
}

export async function fetchDashboardFigures({
  id: teamId,
  timeZone,
}: Team): Promise<DashboardFigures> {
  const day = getDay(Date.now(), timeZone);
  const [onShiftCount, onShiftPage, today, yesterday, stock] = await Promise.all([
    countRecords(teamId, queries.selectMembersOnShift()),
    fetchPage(teamId, queries.selectMembersOnShift(), { pageSize: ON_SHIFT_NAME_COUNT }),
    fetchRecord(teamId, 'days', day),
    fetchRecord(teamId, 'days', addDays(day, -1)),
    fetchRecord(teamId, 'figures', STOCK_FIGURES_ID),
  ]);
  return {
    day,
    onShiftCount,
    onShiftNames: onShiftPage.items.map(({ name }) => name),
    today: today ?? EMPTY_RECEIPT_TOTALS,
    yesterday: yesterday ?? EMPTY_RECEIPT_TOTALS,
    stock: stock ?? EMPTY_STOCK_FIGURES,
  };
}
