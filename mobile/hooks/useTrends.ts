import {
  EMPTY_RECEIPT_TOTALS,
  addDays,
  addMonths,
  addReceiptTotals,
  getMonth,
  groupItems,
  listDays,
  queries,
  type DayFigures,
  type Month,
  type ReceiptTotals,
  type SupplierMonthFigures,
} from '@tallybay/domain';

import type { Loadable } from './queries/loadable';
import { useAllRecords } from './queries/useTeamQuery';
import { useToday } from './useClock';

const CHART_DAY_COUNT = 30;

export interface DayBar extends DayFigures {
  id: string;
  /** The day's value relative to the period's largest, from 0 to 1. */
  ratio: number;
}

export function useDailyValues(): { bars: Loadable<DayBar[]>; totals: ReceiptTotals | undefined } {
  const today = useToday();
  const firstDay = addDays(today, 1 - CHART_DAY_COUNT);
  const source = useAllRecords(queries.selectDayFigures(firstDay, today));
  const storedDays = source.data ?? [];
  const maxValue = Math.max(1, ...storedDays.map(({ value }) => value));
  const bars = listDays(firstDay, today)
    .reverse()
    .map((day) => {
      const totals = storedDays.find((stored) => stored.day === day) ?? EMPTY_RECEIPT_TOTALS;
      return { ...totals, id: day, day, ratio: totals.value / maxValue };
    });
  return {
    bars: { ...source, data: source.data && bars },
    totals: source.data?.reduce(addReceiptTotals, EMPTY_RECEIPT_TOTALS),
  };
}

type MonthTotals = ReceiptTotals & { month: Month };
export type MonthComparison = [current: MonthTotals, previous: MonthTotals];

export function useSupplierComparison(): {
  suppliers: Loadable<{ id: string; months: MonthComparison }[]>;
  totals: MonthComparison;
} {
  const currentMonth = getMonth(useToday());
  const previousMonth = addMonths(currentMonth, -1);
  const source = useAllRecords(
    queries.selectSupplierFiguresByMonths([currentMonth, previousMonth]),
  );

  function compareMonths(rows: SupplierMonthFigures[]): MonthComparison {
    const sumMonth = (month: Month): MonthTotals => ({
      month,
      ...rows.filter((row) => row.month === month).reduce(addReceiptTotals, EMPTY_RECEIPT_TOTALS),
    });
    return [sumMonth(currentMonth), sumMonth(previousMonth)];
  }

  const rows = source.data?.filter(({ notes }) => notes > 0) ?? [];
  const suppliers = Array.from(
    groupItems(rows, (row) => row.supplierId),
    ([id, supplierRows]) => ({ id, months: compareMonths(supplierRows) }),
  ).sort(
    (left, right) =>
      right.months[0].value - left.months[0].value || right.months[1].value - left.months[1].value,
  );
  return { suppliers: { ...source, data: source.data && suppliers }, totals: compareMonths(rows) };
}
