import { startMemoryServer } from '../support/memoryServer';
import { POLICE, PRIYA, SAM, callsTo, signUpOwner } from '../support/people';

test('a press texts both contacts and the police after ten seconds, each a link to the map', async () => {
  const server = await startMemoryServer();
  const owner = await signUpOwner(server);

  await owner.hear({ counter: 7 });
  await server.at(9.999);
  expect(server.sms.texts).toEqual([]);
  await server.at(10);

  expect(server.logLines.filter(line => JSON.parse(line).err)).toEqual([]);
  expect(server.sms.texts.map(({ to }) => to)).toEqual([SAM, PRIYA, POLICE]);
  const link = new URL(server.sms.texts[0].text.split(' ').at(-1));
  expect((await callsTo(server).get(link.pathname)).body).toContain('51.50000, -0.12000');
  await server.stop();
});
