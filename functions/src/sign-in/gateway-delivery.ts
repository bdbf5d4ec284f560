import { RefusalError } from '@tallybay/domain';
import * as logger from 'firebase-functions/logger';

import type { CodeDelivery } from '../core/services';

const GATEWAY_TIMEOUT_MS = 10_000;

/** `getSettings` is a function because deployment parameters are readable only at run time. */
export function createGatewayDelivery(
  getSettings: () => { url: string; token: string },
): CodeDelivery {
  return {
    async send(message) {
      const { url, token } = getSettings();
      if (!url.startsWith('https://')) {
        throw new RefusalError(
          'code_sign_in_unavailable',
          'CODE_GATEWAY_URL is not an HTTPS address',
        );
      }
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
          body: JSON.stringify(message),
          redirect: 'error',
          signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
        });
        if (!response.ok) throw new Error(`The gateway responded with status ${response.status}`);
      } catch (error) {
        logger.error('Code delivery failed', error);
        throw new RefusalError('code_delivery_failed', 'The gateway did not accept the message');
      }
    },
  };
}
