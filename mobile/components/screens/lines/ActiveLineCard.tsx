import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useInputStyles,
} from '@/components/ui';
import { useProduct } from '@/hooks/queries/useCatalogue';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { useColors } from '@/styles/colors';
import { sizes, spacing } from '@/styles/tokens';
import { formatUnitQuantity } from '@/utils/format';

import type { LineProps } from './LineRow';

export function ActiveLineCard({ line, actions, getRemark, onOpenLine }: LineProps): ReactElement {
  const { formatAmount } = useTeamFormat();
  const { box } = useInputStyles();
  const product = useProduct(line.productId);
  const remark = getRemark?.(line.productId);
  const quantity = formatUnitQuantity(line.qty, product?.unit);
  return (
    <Card testID="active-line" style={[styles.card, { borderColor: useColors().primary }]}>
      <Touchable
        accessibilityHint={t('lines.edit')}
        onPress={() => onOpenLine(line, 'price')}
        style={styles.summary}
      >
        <Column fill>
          <Text weight="semibold" numberOfLines={2}>
            {product?.name ?? t('lines.unknownProduct')}
          </Text>
          <Text size="detail" color="muted" isNumeric>
            {t('lines.priceAndAmount', {
              price: formatAmount(line.price),
              amount: formatAmount(line.amount),
            })}
          </Text>
          {remark && (
            <Text
              size="detail"
              weight="semibold"
              color={remark.isWarning ? 'warning' : 'secondaryText'}
            >
              {remark.text}
            </Text>
          )}
        </Column>
        <Icon name="create-outline" color="primary" />
      </Touchable>
      <Row>
        {line.qty > 1 ? (
          <IconButton
            isLarge
            icon="remove"
            background="primaryTint"
            label={t('lines.decrease')}
            onPress={() => actions.stepQuantity(line, -1)}
          />
        ) : (
          <IconButton
            isLarge
            icon="trash-outline"
            color="danger"
            background="dangerTint"
            label={t('lines.remove')}
            onPress={() => actions.removeLine(line)}
          />
        )}
        <Touchable
          aria-label={`${t('lines.quantity')}: ${quantity}`}
          onPress={() => onOpenLine(line, 'qty')}
          style={[box, styles.quantity]}
        >
          <Text size={quantity.length > 9 ? 'body' : 'heading'} weight="bold" isNumeric>
            {quantity}
          </Text>
        </Touchable>
        <IconButton
          isLarge
          icon="add"
          color="onSolid"
          background="primary"
          label={t('lines.increase')}
          onPress={() => actions.stepQuantity(line, 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: spacing.sm, paddingTop: spacing.xs, gap: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeTarget,
    paddingHorizontal: spacing.xs,
  },
  quantity: {
    flex: 1,
    minHeight: sizes.largeTarget,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
