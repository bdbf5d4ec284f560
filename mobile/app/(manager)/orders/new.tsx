import type { ReactElement } from 'react';

import { OrderEditor } from '@/components/screens/orders/OrderEditor';

export default function NewOrderRoute(): ReactElement {
  return <OrderEditor />;
}
