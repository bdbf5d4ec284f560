import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createGatewayDelivery } from './sign-in/gateway-delivery';

const gatewayUrl = defineString('CODE_GATEWAY_URL', {
  default: '',
  description: 'HTTPS address of the mail or SMS gateway. Leave empty to refuse code sign-in.',
});
const gatewayToken = defineSecret('CODE_GATEWAY_TOKEN');

module.exports = createFunctions({
  delivery: createGatewayDelivery(() => ({ url: gatewayUrl.value(), token: gatewayToken.value() })),
  deliverySecrets: [gatewayToken],
  now: Date.now,
});
