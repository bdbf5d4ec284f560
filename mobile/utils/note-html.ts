import {
  calculateShortageAmount,
  getRowOutcome,
  type PostedNote,
  type Team,
} from '@tallybay/domain';
import escapeHtml from 'escape-html';
import { t } from 'i18next';

import {
  formatNumber,
  formatSignedNumber,
  formatUnitQuantity,
  getLanguage,
  joinDetails,
} from './format';
import { createTeamFormat, type TeamFormat } from './team-format';

const STYLES = `
  @page { margin: 15mm }
  body { font: 10pt/1.35 sans-serif; overflow-wrap: anywhere }
  h1 { font-size: 16pt } h2 { font-size: 12pt; margin-top: 18pt } p { margin: 2pt 0; white-space: pre-wrap }
  table { width: 100%; border-collapse: collapse; margin: 10pt 0 }
  tr, .signatures { break-inside: avoid }
  th, td { border: 0.5pt solid; padding: 3pt 5pt; text-align: right; white-space: nowrap }
  th:nth-child(2), td:nth-child(2) { text-align: left; white-space: normal; width: 100% }
  .total { text-align: right; font-size: 12pt; font-weight: bold }
  .signatures { display: flex; gap: 30pt; margin-top: 50pt }
  .signatures p { flex: 1; border-top: 0.5pt solid; padding-top: 3pt }`;

/** The only way that text enters the document. */
function renderText(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

function renderTable(headings: string[], rows: string[][]): string {
  const renderRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => renderText(tag, cell)).join('')}</tr>`;
  const body = rows.map((cells, index) => renderRow('td', [String(index + 1), ...cells])).join('');
  return `<table><thead>${renderRow('th', ['№', ...headings])}</thead><tbody>${body}</tbody></table>`;
}

function renderFacts(facts: [label: string, value: string | null | undefined][]): string {
  return facts
    .map(([label, value]) => (value ? renderText('p', `${label}: ${value}`) : ''))
    .join('');
}

function renderLines({ lines, productLabels }: PostedNote, { formatAmount }: TeamFormat): string {
  return renderTable(
    [t('catalogue.product'), t('lines.quantity'), t('lines.price'), t('lines.amount')],
    lines.map(({ productId, qty, price, amount }) => {
      const { name = '', unit } = productLabels[productId] ?? {};
      return [name, formatUnitQuantity(qty, unit), formatAmount(price), formatAmount(amount)];
    }),
  );
}

function renderDifferences(
  { reconciliation, productLabels }: PostedNote,
  { formatAmount, formatMoney }: TeamFormat,
): string {
  const rows = reconciliation.filter((row) => getRowOutcome(row) !== 'match');
  if (rows.length === 0) return '';
  const table = renderTable(
    [
      t('catalogue.product'),
      t('reconciliation.ordered'),
      t('reconciliation.earlier'),
      t('reconciliation.received'),
      t('reconciliation.difference'),
    ],
    rows.map(({ productId, ordered, earlier, received, difference, priceChange }) => [
      joinDetails(
        productLabels[productId]?.name,
        priceChange &&
          t('reconciliation.priceChange', {
            ordered: formatAmount(priceChange.ordered),
            received: formatAmount(priceChange.received),
          }),
      ),
      ...[ordered, earlier, received].map(formatNumber),
      formatSignedNumber(difference),
    ]),
  );
  const shortageAmount = calculateShortageAmount(rows);
  const shortage =
    shortageAmount > 0
      ? renderText('p', t('reconciliation.shortageTotal', { amount: formatMoney(shortageAmount) }))
      : '';
  return renderText('h2', t('note.differences')) + table + shortage;
}

export function renderNoteHtml(note: PostedNote, team: Team): string {
  const format = createTeamFormat(team);
  const title = joinDetails(
    t('note.printTitle', { number: note.number }),
    note.status === 'cancelled' && t('note.statuses.cancelled'),
  );
  return [
    `<!doctype html><html lang="${getLanguage()}"><head><meta charset="utf-8">${renderText('title', title)}<style>${STYLES}</style></head><body>`,
    renderText('h1', title),
    renderFacts([
      [t('note.recipient'), team.name],
      [t('suppliers.supplier'), note.supplierName],
      [t('common.date'), format.formatDateTime(note.postedAt)],
      [t('orders.order'), note.orderNumber],
      [t('note.supplierDocument'), note.supplierDocumentNumber],
    ]),
    renderLines(note, format),
    renderText('p', `${t('lines.total')}: ${format.formatMoney(note.total)}`, 'total'),
    renderDifferences(note, format),
    renderFacts([
      [t('note.comment'), note.comment],
      [t('note.cancelReason'), note.cancellation?.reason],
    ]),
    `<div class="signatures">${renderText('p', t('note.deliveredSignature'))}${renderText('p', t('note.receivedSignature'))}</div>`,
    '</body></html>',
  ].join('');
}
