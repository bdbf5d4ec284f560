import type { Order } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner, Button, Sheet } from '@/components/ui';
import type { Draft } from '@/hooks/useDrafts';
import type { EditorSheet as SheetState, NoteEditorState } from '@/hooks/useNoteEditor';

import { DetailsForm } from './DetailsForm';
import { FillQuestion } from './FillQuestion';
import { ProductForm } from '../catalogue/ProductForm';
import { ProductPicker } from '../catalogue/ProductPicker';
import { LineForm } from '../lines/LineForm';

const TITLE_KEYS = {
  line: 'lines.edit',
  newProduct: 'catalogue.newProduct',
  assignBarcode: 'scanner.assignTitle',
  pickProduct: 'scanner.addByName',
  fill: 'editor.fillOutstanding',
  details: 'editor.details',
} as const;

interface EditorSheetProps {
  sheet: SheetState;
  editor: NoteEditorState;
  draft: Draft;
  order: Order | null;
}

function SheetContent({ sheet, editor, draft, order }: EditorSheetProps): ReactElement {
  const { setSheet, feedback } = editor;
  switch (sheet.kind) {
    case 'line':
      return (
        <LineForm
          line={sheet.line}
          focusedField={sheet.focusedField}
          actions={editor.editing.actions}
          onDone={() => setSheet(null)}
        />
      );
    case 'fill':
      return <FillQuestion onAnswer={editor.fillOutstanding} />;
    case 'details':
      return <DetailsForm draft={draft} order={order} onSave={editor.saveDetails} />;
    case 'pickProduct':
      return (
        <ProductPicker
          filter="active"
          onPick={editor.pickProduct}
          onCreate={(name) => setSheet({ kind: 'newProduct', barcode: null, name })}
        />
      );
    case 'assignBarcode':
      return (
        <ProductPicker
          filter="withoutBarcode"
          onPick={(product) => editor.assignBarcode(product, sheet.barcode)}
          onCreate={(name) => setSheet({ kind: 'newProduct', barcode: sheet.barcode, name })}
        />
      );
    case 'newProduct': {
      const { name, barcode } = sheet;
      return (
        <ProductForm
          product={{ name, barcode }}
          isBarcodeFixed
          notice={
            feedback?.outcome === 'notCounted' && <Banner tone="danger" text={feedback.text} />
          }
          secondaryAction={
            barcode !== null && (
              <Button
                fill
                isLarge
                variant="tinted"
                label={t('scanner.assign')}
                onPress={() => setSheet({ kind: 'assignBarcode', barcode })}
              />
            )
          }
          onStrayScan={editor.reportUncountedScan}
          onSave={editor.createProduct}
        />
      );
    }
  }
}

/** One sheet whose content changes, because iOS cannot present a modal while another is closing. */
export function EditorSheet(props: EditorSheetProps): ReactElement {
  const { kind } = props.sheet;
  return (
    <Sheet
      title={t(TITLE_KEYS[kind])}
      isTall={kind === 'pickProduct' || kind === 'assignBarcode'}
      onClose={() => props.editor.setSheet(null)}
    >
      <SheetContent {...props} />
    </Sheet>
  );
}
