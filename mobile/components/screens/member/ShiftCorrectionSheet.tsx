import type { Member, Shift } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  Button,
  Column,
  FormDateTimeField,
  FormField,
  Row,
  Sheet,
  SheetBody,
  SwitchRow,
} from '@/components/ui';
import { useShiftCorrection } from '@/hooks/useShiftCorrection';

interface ShiftCorrectionSheetProps {
  member: Member;
  shift: Shift | undefined;
  onClose: () => void;
}

export function ShiftCorrectionSheet({
  member,
  shift,
  onClose,
}: ShiftCorrectionSheetProps): ReactElement {
  const { form, isSaving, isVoiding, saveShift, voidShift } = useShiftCorrection(
    member,
    shift,
    onClose,
  );
  const { control, formState } = form;
  const { value: hasEnded, onChange: setHasEnded } = useController({
    control,
    name: 'hasEnded',
  }).field;

  const renderBoundaryFields = (boundary: 'start' | 'end'): ReactElement => (
    <Row align="flex-start">
      <Column fill>
        <FormDateTimeField
          control={control}
          name={`${boundary}Day`}
          mode="date"
          label={t(`member.${boundary}Day`)}
        />
      </Column>
      <Column fill>
        <FormDateTimeField
          control={control}
          name={`${boundary}Time`}
          mode="time"
          label={t(`member.${boundary}Time`)}
        />
      </Column>
    </Row>
  );

  return (
    <Sheet title={t(shift ? 'member.correctShift' : 'member.addShift')} onClose={onClose}>
      <SheetBody
        isDirty={formState.isDirty}
        actions={
          <>
            {shift && shift.status !== 'void' && (
              <Button
                fill
                variant="tinted"
                tone="danger"
                label={t('member.voidShift')}
                isLoading={isVoiding}
                onPress={voidShift}
              />
            )}
            <Button fill label={t('common.save')} isLoading={isSaving} onPress={saveShift} />
          </>
        }
      >
        {renderBoundaryFields('start')}
        {shift?.status === 'open' && (
          <SwitchRow label={t('member.hasEnded')} value={hasEnded} onChange={setHasEnded} />
        )}
        {hasEnded && renderBoundaryFields('end')}
        <FormField
          control={control}
          name="reason"
          label={t('member.reason')}
          hint={t('member.reasonHint')}
        />
      </SheetBody>
    </Sheet>
  );
}
