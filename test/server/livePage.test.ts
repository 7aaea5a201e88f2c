import { gzipSync } from 'node:zlib';
import { DAY, LIMITS } from '@earshot/protocol';
import { sql } from 'kysely';
import { PRIYA, SAM } from '../support/people';
import { activeAlarm, linkIn, timeAt, usualCase } from '../support/story';

const withoutScriptOrStyle = (page: string) => page.replace(/<(script|style)\b.*?<\/\1>/gs, '');

test('with no key and no script it shows who, where, how exactly, how long ago, and the trail to scale', async () => {
  const { server, owner } = await activeAlarm();
  await owner.hear({ counter: 7, fix: { lat: 51.5009, lng: -0.12, accuracyM: 25 } });
  await server.at(55);
  const page = withoutScriptOrStyle((await server.livePageOf(SAM)).body);

  for (const words of [
    'Maya Shah needs help',
    'Alarm on',
    '51.50090, -0.12000',
    '±25 m',
    '45 s ago',
    '<td>51.50000, -0.12000</td>',
    'Open in Maps',
    'http-equiv="refresh" content="10"',
  ]) {
    expect(page).toContain(words);
  }
  const [, fromY, toY] = /points="\d+,(\d+) \d+,(\d+)"/.exec(page).map(Number);
  const [, ring] = /class="ring".*?r="(\d+)"/s.exec(page).map(Number);
  expect((fromY - toY) / ring).toBeCloseTo(100 / 25, 0);
  expect(page).not.toMatch(/\bsrc=|googleapis/);
});

test('"Open in Maps" suits the reader’s phone', async () => {
  const { server } = await activeAlarm();
  for (const [agent, start] of [
    ['Android 9', 'geo:51.5'],
    ['iPhone', 'https://maps.apple.com/'],
    ['X11', 'https://www.google.com/maps/'],
  ]) {
    const reply = await server.api.inject({
      url: linkIn(server.textsTo(SAM)[0]),
      headers: { 'user-agent': agent },
    });
    expect(reply.body).toContain(`href="${start}`);
  }
});

test('it is never cached, indexed or framed, and its token reaches no referrer', async () => {
  const { server } = await activeAlarm();
  const link = linkIn(server.textsTo(SAM)[0]);
  for (const path of [link, `${link}/data`]) {
    const { headers } = await server.anyone.get(path);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    });
    expect(headers['content-security-policy']).toMatch(
      /^default-src 'none'.*frame-ancestors 'none'/,
    );
    expect(headers['content-security-policy']).not.toMatch(/unsafe|https:/);
  }
});

test('a browser key adds Google’s map, which is told only our origin', async () => {
  const { server } = await activeAlarm({}, { GOOGLE_MAPS_BROWSER_KEY: 'a-browser-key' });
  const { body, headers } = await server.livePageOf(SAM);
  expect(body).toContain('data-key="a-browser-key"');
  expect(body).toContain('maps.googleapis.com');
  expect(headers['referrer-policy']).toBe('strict-origin');
});

test('what users typed stays text', async () => {
  const { server, owner } = await usualCase();
  const markup = `"'><img onerror=alert(1)>$&`;
  await owner.patch('/me', { displayName: `</title>${markup}` });
  await owner.patch(`/contacts/${(await owner.contacts())[0].id}`, { name: markup });
  await owner.post('/places', { kind: 'wifi', ssid: markup, name: markup, floorLabel: markup });
  await owner.hear({ counter: 7, wifiNames: [markup] });
  await server.at(10);
  await server.hearReply(SAM, 'OK');

  const { body } = await server.livePageOf(PRIYA);
  expect(body).not.toContain('<img');
  expect(body.match(/<\/title>/g)).toHaveLength(1);
  expect(body.match(/&#60;img/g)).toHaveLength(5);
  expect((await server.liveDataOf(PRIYA)).floorHint).toBe(`Near ${markup}, ${markup}`);
});

test('of 10,000 fixes it shows a bounded trail that ends in the newest, in 10 kB gzipped', async () => {
  const { server, owner } = await activeAlarm();
  await sql`
    insert into fixes (incident_id, id, lat, lng, accuracy_m, wifi_hints, received_at)
    select incidents.id, gen_random_uuid(), 51.5 + sin(n * n) / 50, cos(n * 7) / 50, n % 90, '{}',
      started_at + n * interval '1 millisecond'
    from incidents, generate_series(1, 10000) n`.execute(server.db);

  for (const { fixes } of [await server.liveDataOf(SAM), await owner.incident()]) {
    expect(fixes).toHaveLength(LIMITS.trailFixes);
    expect(fixes.at(-1).receivedAt).toBe(timeAt(10));
  }
  expect(gzipSync((await server.livePageOf(SAM)).body).length).toBeLessThanOrEqual(10_000);
});

test('24 hours after the close, page and JSON answer as for an unknown token', async () => {
  const { server, owner } = await activeAlarm();
  const link = linkIn(server.textsTo(SAM)[0]);
  const answersAt = async (path: string) => {
    const [page, data] = [await server.anyone.get(path), await server.anyone.get(`${path}/data`)];
    return [page.status, data.status, withoutScriptOrStyle(page.body), data.body];
  };
  await owner.cancel();
  await server.advance(DAY - 1);
  expect((await answersAt(link)).slice(0, 2)).toEqual([200, 200]);
  await server.advance(1);
  expect((await answersAt(link)).slice(0, 2)).toEqual([404, 404]);
  for (const unknown of ['/m/unknown', '/m/%00'])
    expect(await answersAt(link)).toEqual(await answersAt(unknown));
});
