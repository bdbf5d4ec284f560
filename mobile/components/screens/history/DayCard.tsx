import {
  getShiftDurationMs,
  wasSentLater,
  type DaySummary,
  type Shift,
  type ShiftCorrection,
} from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { useColors } from '@/styles/colors';
import { spacing } from '@/styles/tokens';
import { formatDayWithWeekday, formatDuration, joinDetails } from '@/utils/format';

function CorrectionText({ correction }: { correction: ShiftCorrection }): ReactElement {
  const { formatRecentTime, formatTime } = useTeamFormat();
  const { kind, memberId, reason, previousStartAt, previousEndAt } = correction;
  const name = useMemberName(memberId, t('team.roles.manager'));
  const previous =
    previousStartAt &&
    `${formatRecentTime(previousStartAt)}–${previousEndAt ? formatTime(previousEndAt) : '…'}`;
  return (
    <Text size="detail" color="muted">
      {t(`history.corrections.${kind}`, { name, reason, previous })}
    </Text>
  );
}

function ShiftRow({
  shift,
  onPress,
}: {
  shift: Shift;
  onPress?: (shift: Shift) => void;
}): ReactElement {
  const { formatTime, formatRecentTime } = useTeamFormat();
  const { startAt, endAt, status, startReceivedAt, endReceivedAt, lateEndTapAt } = shift;
  const interval = `${formatTime(startAt)}–${endAt === null ? '…' : formatTime(endAt)}`;
  const remarks = [
    startReceivedAt &&
      wasSentLater(startAt, startReceivedAt) &&
      t('history.startSentLater', { time: formatRecentTime(startReceivedAt) }),
    endReceivedAt &&
      wasSentLater(endAt, endReceivedAt) &&
      t('history.endSentLater', { time: formatRecentTime(endReceivedAt) }),
    lateEndTapAt && t('history.lateEndTap', { time: formatRecentTime(lateEndTapAt) }),
  ].filter((remark) => typeof remark === 'string');

  return (
    <Row style={[styles.shiftRow, { borderColor: useColors().hairline }]}>
      <Column fill gap="xs">
        <Text isNumeric color={status === 'void' ? 'muted' : 'text'}>
          {joinDetails(
            interval,
            status === 'ended'
              ? formatDuration(getShiftDurationMs(shift))
              : t(`history.statuses.${status}`),
          )}
        </Text>
        {remarks.map((remark) => (
          <Text key={remark} size="detail" color="muted">
            {remark}
          </Text>
        ))}
        {shift.corrections.map((correction, index) => (
          <CorrectionText key={index} correction={correction} />
        ))}
      </Column>
      {onPress && (
        <IconButton
          icon="create-outline"
          label={t('member.correctShiftAt', { interval })}
          onPress={() => onPress(shift)}
        />
      )}
    </Row>
  );
}

export function DayCard({
  summary,
  onPressShift,
}: {
  summary: DaySummary;
  onPressShift?: (shift: Shift) => void;
}): ReactElement {
  const { day, shifts, workedMs, overtimeMs, isLate } = summary;
  return (
    <Card testID="history-day">
      <Row spread>
        <Text weight="semibold">{formatDayWithWeekday(day)}</Text>
        <Text weight="semibold" isNumeric>
          {formatDuration(workedMs)}
        </Text>
      </Row>
      {(isLate || overtimeMs > 0) && (
        <Row wrap gap="xs">
          {isLate && <Badge tone="danger" label={t('history.late')} />}
          {overtimeMs > 0 && (
            <Badge
              tone="warning"
              label={t('history.overtimeBadge', { duration: formatDuration(overtimeMs) })}
            />
          )}
        </Row>
      )}
      {shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} onPress={onPressShift} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  shiftRow: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: spacing.sm },
});
