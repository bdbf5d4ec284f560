import type { Line } from '@tallybay/domain';
import { t } from 'i18next';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, ListRow } from '@/components/ui';
import { useProduct } from '@/hooks/queries/useCatalogue';
import type { LineActions } from '@/hooks/useLineEditing';
import type { GetLineRemark } from '@/hooks/useLineRemarks';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { useColors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import { joinDetails } from '@/utils/format';

const DELETE_SWIPE_DISTANCE = 96;

export interface LineProps {
  line: Line;
  actions: LineActions;
  getRemark?: GetLineRemark;
  onOpenLine: (line: Line, focusedField: 'qty' | 'price') => void;
}

function DeleteBackground(): ReactElement {
  return (
    <View style={[styles.deleteBackground, { backgroundColor: useColors().danger }]}>
      <Icon name="trash" color="onSolid" />
    </View>
  );
}

export const LineRow = memo(function LineRow({
  line,
  actions,
  getRemark,
  onOpenLine,
}: LineProps): ReactElement {
  const { formatAmount, formatLine } = useTeamFormat();
  const product = useProduct(line.productId);
  const remark = getRemark?.(line.productId);
  // A swipe with a mouse also ends in a press.
  const isSwiping = useRef(false);
  return (
    <Swipeable
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => actions.removeLine(line)}
    >
      <ListRow
        title={product?.name ?? t('lines.unknownProduct')}
        value={formatAmount(line.amount)}
        detail={joinDetails(
          formatLine(line, product?.unit),
          remark?.isWarning === false && remark.text,
        )}
        badges={remark?.isWarning ? [{ label: remark.text, tone: 'warning' }] : []}
        onPress={() => !isSwiping.current && onOpenLine(line, 'qty')}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  deleteBackground: {
    flex: 1,
    margin: 1,
    borderRadius: radii.control,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
  },
});
