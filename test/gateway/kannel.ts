import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { RIG_SETTINGS } from '../../bench/rig/rig';
import { waitFor } from '../../bench/rig/waiting';
import { afterThisTest } from '../support/cleanUp';

// Where Debian puts Kannel's programs.
const PATH = `${process.env.PATH}:/usr/sbin:/usr/lib/kannel/test`;

// Below the range that the system hands out, so that no other socket takes one before Kannel does.
let nextPort = 21_000;

const freePorts = async (count: number) => {
  const ports: string[] = [];
  for (; ports.length < count; nextPort++) {
    const holder = createServer().listen(nextPort, '127.0.0.1');
    if (!(await once(holder, 'listening').catch(() => false))) continue;
    await once(holder.close(), 'close');
    ports.push(String(nextPort));
  }
  return ports;
};

const startProgram = async (name: string, words: string[], saysWhenReady: string) => {
  const child = spawn(name, words, { env: { PATH } });
  await once(child, 'spawn').catch(() => {
    throw new Error(`${name} was not found. These tests need Debian's kannel and kannel-extras.`);
  });
  const exited = once(child, 'exit');
  afterThisTest(() => child.kill('SIGKILL') && exited);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', text => (output += text));
  await waitFor(`${name} to start`, () => {
    if (child.exitCode !== null) throw new Error(output);
    return output.includes(saysWhenReady);
  });
  return { input: child.stdin, output: () => output };
};

/** Puts the parts that fakesmsc printed together again, as a phone would. */
const textsIn = (output: string, number: string) => {
  const texts = new Map<string, Buffer[]>();
  for (const [, count, to, kind, content] of output.matchAll(
    /Got message (\d+): <\S+ (\S+) (\S+) (.*)>$/gm,
  )) {
    if (to !== number) continue;
    if (kind === 'text') {
      texts.set(count, [Buffer.from(content)]);
      continue;
    }
    const [header, , body] = content.split(' ').map(field => unescapeBuffer(field, true));
    const [reference, total, place] = header.subarray(3);
    const parts = texts.get(`long ${reference}`) ?? Array(total).fill(null);
    parts[place - 1] = body;
    texts.set(`long ${reference}`, parts);
  }
  return [...texts.values()]
    .filter(parts => parts.every(Boolean))
    .map(parts => {
      // fakesmsc does not name the coding, but every text of ours starts with a Latin letter.
      const coding = parts[0][0] === 0 ? 'utf-16be' : 'utf-8';
      return { parts: parts.length, text: new TextDecoder(coding).decode(Buffer.concat(parts)) };
    });
};

/** Kannel on loopback, from the settings in deploy/, with fakesmsc in place of the carrier. */
export const startKannel = async (folder: string) => {
  const [admin, box, sendsms, carrier, earshot] = await freePorts(5);
  const PUBLIC_URL = `http://127.0.0.1:${earshot}`;
  const settings = readFileSync(join(__dirname, '../../deploy/kannel/kannel.conf'), 'utf8')
    .replace(/\b130\d\d\b/g, port => ({ 13000: admin, 13001: box, 13013: sendsms })[port])
    .replace(/\/(etc|var\/\w+)\/kannel/g, folder)
    .replace('https://CHANGE-ME', PUBLIC_URL)
    .replace('secret=CHANGE-ME', `secret=${RIG_SETTINGS.SMS_REPLY_SECRET}`)
    .replaceAll('= CHANGE-ME', `= ${RIG_SETTINGS.KANNEL_PASSWORD}`);
  const settingsFile = join(folder, 'kannel.conf');
  writeFileSync(settingsFile, settings);
  writeFileSync(
    join(folder, 'carrier.conf'),
    `group = smsc\nsmsc = fake\nsmsc-id = carrier\nport = ${carrier}\nconnect-allow-ip = 127.0.0.1\n`,
  );
  for (const spool of ['store', 'receipts']) mkdirSync(join(folder, spool));

  await startProgram('bearerbox', ['-v', '1', settingsFile], 'Start-up done');
  await startProgram('smsbox', ['-v', '1', settingsFile], 'Connected to bearerbox');
  return {
    settings: {
      PUBLIC_URL,
      PORT: earshot,
      KANNEL_URL: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
    },
    logs: () =>
      ['bearerbox', 'smsbox']
        .map(name => readFileSync(join(folder, `${name}.log`), 'utf8'))
        .join(''),
    async connectCarrier() {
      const phones = await startProgram(
        'fakesmsc',
        ['-H', '127.0.0.1', '-r', carrier, '-i', '0.01'],
        'interactive mode',
      );
      return {
        textsTo: (number: string) => textsIn(phones.output(), number),
        /** `content` is fakesmsc's: "text OK", or "ucs2" and escaped bytes. */
        reply: (from: string, content: string) =>
          phones.input.write(`${from} ${RIG_SETTINGS.SMS_FROM} ${content}\n`),
      };
    },
  };
};
