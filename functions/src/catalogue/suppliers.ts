import type { Handler } from '../core/context';
import { getRef } from '../core/database';

export const saveSupplier: Handler<'saveSupplier'> = async (
  { supplierId, name, taxId, phone },
  context,
) => {
  await getRef(context, 'suppliers', supplierId).set({
    id: supplierId,
    teamId: context.teamId,
    name,
    taxId: taxId || null,
    phone: phone || null,
  });
};
