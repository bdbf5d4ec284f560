import type { ProductSummary } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatUnitQuantity, joinDetails } from '@/utils/format';

const MAX_SHOWN_BARCODE_LENGTH = 24;

export function ProductRow({
  product,
  onPress,
}: {
  product: ProductSummary;
  onPress: (product: ProductSummary) => void;
}): ReactElement {
  const { name, barcode, unit, price, stock } = product;
  const shortBarcode =
    barcode && barcode.length > MAX_SHOWN_BARCODE_LENGTH
      ? `…${barcode.slice(-MAX_SHOWN_BARCODE_LENGTH)}`
      : barcode;
  return (
    <ListRow
      title={name}
      value={useTeamFormat().formatMoney(price)}
      detail={joinDetails(
        t('catalogue.inStock', { quantity: formatUnitQuantity(stock, unit) }),
        shortBarcode,
      )}
      onPress={() => onPress(product)}
    />
  );
}
