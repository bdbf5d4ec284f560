import { TEAM } from '../../../test/support/mobile-fixtures';
import { renderNoteHtml } from '../note-html';

function renderNoteWithText(text) {
  const note = {
    status: 'cancelled',
    number: '7',
    postedAt: Date.parse('2026-06-30T21:30:00Z'),
    supplierName: text,
    orderNumber: text,
    supplierDocumentNumber: text,
    comment: text,
    cancellation: { reason: text },
    total: 8000,
    lines: [{ productId: 'A', qty: 8, price: 1000, amount: 8000 }],
    productLabels: { A: { name: text, unit: 'pcs' } },
    reconciliation: [
      {
        productId: 'A',
        ordered: 10,
        earlier: 0,
        received: 8,
        difference: -2,
        shortageAmount: 2000,
        priceChange: null,
      },
    ],
  };
  return renderNoteHtml(note, { ...TEAM, name: text });
}

test('markup in every text field is escaped', () => {
  const html = renderNoteWithText('<img src=x>');
  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(8);
});

test.each([
  'No. 7 · Cancelled',
  '1 Jul 2026, 00:30',
  'Total: 80.00 RUB',
  '−2',
  'Total shortage: 20.00 RUB',
])('the document contains "%s"', (expected) => {
  expect(renderNoteWithText('Text')).toContain(expected);
});
