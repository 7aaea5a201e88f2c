import { SOCKET_SIGNED_OUT } from '@earshot/protocol';
import { signIn } from '../support/people';
import { connectPhone } from '../support/phoneSocket';
import { startServer } from '../support/story';

const POLICY_VIOLATION = 1008;

const listening = async () => {
  const server = await startServer();
  const { token } = await signIn(server, 'maya@example.com');
  return { server, token, url: await server.api.listen({ host: '127.0.0.1', port: 0 }) };
};

test('a socket is closed if it has not signed in within 5 s', async () => {
  const { server, url, token } = await listening();
  const [prompt, silent] = [await connectPhone(url), await connectPhone(url)];
  await server.at(4.999);
  prompt.send({ token });
  await prompt.settle();
  await server.at(5);

  expect(await silent.closeCode).toBe(POLICY_VIOLATION);
  await prompt.settle();
});

test('a token that is not signed in is told so, and junk or an oversized message ends the socket', async () => {
  const { url, token } = await listening();
  for (const [signedIn, message, code] of [
    [undefined, '{"token":"madeUp"}', SOCKET_SIGNED_OUT],
    [undefined, '{"ack":"1"}', POLICY_VIOLATION],
    [token, 'hello', POLICY_VIOLATION],
    [token, 'null', POLICY_VIOLATION],
    [token, Buffer.of(0, 255), POLICY_VIOLATION],
    [token, JSON.stringify({ token }), POLICY_VIOLATION],
    [token, JSON.stringify({ ping: true, pad: 'x'.repeat(2000) }), 1009],
  ] as const) {
    const phone = await connectPhone(url, signedIn);
    phone.socket.send(message);
    expect(await phone.closeCode).toBe(code);
  }
});
