import type { CodeDelivery } from '../../functions/src/core/services';

export const DELIVERY_LOG_PREFIX = 'Sign-in code for';

export const consoleDelivery: CodeDelivery = {
  async send({ to, text }) {
    console.log(`${DELIVERY_LOG_PREFIX} ${to}: ${text}`);
  },
};
