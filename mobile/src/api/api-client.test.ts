import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// These tests run axios on React Native's own XMLHttpRequest, down to the mocked native module. Axios looks for the
// global as it loads.
Object.assign(globalThis, { XMLHttpRequest });
const { create: createHttpClient } = jest.requireActual('axios');
const { ApiClient } = jest.requireActual('./api-client');

const api = new ApiClient(createHttpClient({ baseURL: 'https://example.com' }));
const { sendRequest } = NativeModules.Networking;
const receiptOptions = { path: { id: 'a' }, query: { receiptUri: 'b.jpg' } };

beforeEach(() => sendRequest.mockClear());

async function receiveNativeRequest() {
  await waitFor(() => expect(sendRequest).toHaveBeenCalled(), { interval: 1 });
  if (Platform.OS === 'android') {
    const [, url, requestId, headers, data, , , timeout] = sendRequest.mock.lastCall;
    return { requestId, url, headers: Object.fromEntries(headers), data, timeout };
  }
  const [request, assignRequestId] = sendRequest.mock.lastCall;
  assignRequestId(1);
  return { ...request, requestId: 1 };
}

async function respondNatively(status: number, contentType = '', body = '') {
  const request = await receiveNativeRequest();
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [request.requestId, status, { 'Content-Type': contentType }]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [request.requestId, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [request.requestId, '', false]);
  return request;
}

describe('ApiClient on React Native', () => {
  it("uploads exactly a view's bytes", async () => {
    const body = new Uint8Array([1, 0xff, 0xd8, 0xff, 2]).subarray(1, 4);
    const headers = { 'Content-Type': 'image/jpeg' };

    const [request] = await Promise.all([
      respondNatively(204),
      api.requestNoContent('put', '/expenses/{id}/receipt', { ...receiptOptions, headers, body }),
    ]);

    expect(request).toMatchObject({
      url: 'https://example.com/expenses/a/receipt?receiptUri=b.jpg',
      headers: { 'content-type': 'image/jpeg' },
      data: { base64: '/9j/' },
    });
  });

  it('downloads bytes', async () => {
    const download = api.downloadBytes('/expenses/{id}/receipt', 'image/jpeg', receiptOptions);

    await respondNatively(200, 'image/jpeg', '/9j/');

    expect([...(await download)]).toEqual([0xff, 0xd8, 0xff]);
  });

  it('reads the problem code of a refused download', async () => {
    const download = api.downloadBytes('/expenses/{id}/receipt', 'image/jpeg', receiptOptions);

    await respondNatively(401, 'application/problem+json', btoa('{"code":"account_deleted"}'));

    await expect(download).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
  });

  it('times out after 15 s', async () => {
    const response = api.requestJson('get', '/account');

    const { requestId, timeout } = await receiveNativeRequest();
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'The request timed out.', true]);

    await expect(response).rejects.toMatchObject({ code: 'timeout' });
    expect(timeout).toBe(15_000);
  });
});
