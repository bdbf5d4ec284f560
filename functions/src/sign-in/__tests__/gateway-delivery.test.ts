import { createGatewayDelivery } from '../gateway-delivery';

jest.mock('firebase-functions/logger');

const MESSAGE = { channel: 'sms', to: '+79123456789', text: '123456' };
const GATEWAY_URL = 'https://gateway.test/send';
const sendThroughGateway = (url) =>
  createGatewayDelivery(() => ({ url, token: 'secret' })).send(MESSAGE);

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => new Response());
});

test('posts the message as JSON with the bearer token', async () => {
  await sendThroughGateway(GATEWAY_URL);
  expect(fetch.mock.calls).toMatchObject([
    [
      GATEWAY_URL,
      {
        method: 'POST',
        body: JSON.stringify(MESSAGE),
        headers: { Authorization: 'Bearer secret' },
      },
    ],
  ]);
});

test.each(['', 'http://gateway.test/send'])(
  'refuses without a request when the URL is "%s"',
  async (url) => {
    await expect(sendThroughGateway(url)).rejects.toMatchObject({
      code: 'code_sign_in_unavailable',
    });
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('reports an error status as a failed delivery', async () => {
  fetch.mockResolvedValue(new Response(null, { status: 500 }));
  await expect(sendThroughGateway(GATEWAY_URL)).rejects.toMatchObject({
    code: 'code_delivery_failed',
  });
});
