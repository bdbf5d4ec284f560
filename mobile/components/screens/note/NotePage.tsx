import {
  getRowOutcome,
  type Line,
  type Note,
  type ProductLabel,
  type ReconciliationRow,
} from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { DetailHeader, ListRow, PagedList, Screen, SectionTitle } from '@/components/ui';
import type { Loadable } from '@/hooks/queries/loadable';
import { useProduct } from '@/hooks/queries/useCatalogue';
import { useNotePrinting } from '@/hooks/useNotePrinting';
import { useTeamFormat } from '@/hooks/useTeamFormat';

import { NoteActions } from './NoteActions';
import { NoteFacts } from './NoteFacts';
import { LinesTotal } from '../lines/LinesTotal';
import { DifferenceCard } from '../reconciliation/DifferenceCard';

type PageItem = { id: string } & (
  { title: string } | { line: Line } | { difference: ReconciliationRow }
);

function listPageItems(note: Note): PageItem[] {
  const differences =
    note.status === 'draft'
      ? []
      : note.reconciliation.filter((row) => getRowOutcome(row) !== 'match');
  return [
    ...differences.map((difference) => ({ id: `difference-${difference.productId}`, difference })),
    { id: 'lines', title: t('lines.title') },
    ...note.lines.map((line) => ({ id: line.id, line })),
  ];
}

function ReadOnlyLine({
  line,
  frozenLabel,
}: {
  line: Line;
  frozenLabel: ProductLabel | undefined;
}): ReactElement {
  const { formatAmount, formatLine } = useTeamFormat();
  const currentProduct = useProduct(line.productId);
  const product = frozenLabel ?? currentProduct;
  return (
    <ListRow
      title={product?.name ?? t('lines.unknownProduct')}
      value={formatAmount(line.amount)}
      detail={formatLine(line, product?.unit)}
    />
  );
}

/** A posted or cancelled note, or a colleague's draft. */
export function NotePage({
  note,
  source,
}: {
  note: Note;
  source: Loadable<unknown>;
}): ReactElement {
  const { printNote, shareNote } = useNotePrinting();
  const postedNote = note.status === 'draft' ? undefined : note;
  const renderItem = (item: PageItem): ReactElement => {
    if ('title' in item) return <SectionTitle title={item.title} />;
    if ('line' in item)
      return (
        <ReadOnlyLine
          line={item.line}
          frozenLabel={postedNote?.productLabels[item.line.productId]}
        />
      );
    return (
      <DifferenceCard
        row={item.difference}
        product={postedNote?.productLabels[item.difference.productId]}
      />
    );
  };
  const header = (
    <DetailHeader
      title={postedNote ? t('note.numbered', { number: postedNote.number }) : t('note.title')}
      subtitle={t(`note.statuses.${note.status}`)}
      actions={
        postedNote && [
          { icon: 'print-outline', label: t('note.print'), onPress: () => printNote(postedNote) },
          { icon: 'share-outline', label: t('note.share'), onPress: () => shareNote(postedNote) },
        ]
      }
    />
  );
  return (
    <Screen
      header={header}
      footer={
        <>
          <LinesTotal lines={note.lines} />
          {postedNote && <NoteActions note={postedNote} />}
        </>
      }
    >
      <PagedList
        source={{ ...source, data: listPageItems(note) }}
        renderItem={renderItem}
        empty={null}
        header={<NoteFacts note={note} />}
      />
    </Screen>
  );
}
