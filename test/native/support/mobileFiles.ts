import { readFileSync } from 'node:fs';
import path from 'node:path';

export const inMobile = (...parts) => path.resolve(__dirname, '../../../mobile', ...parts);

export const readMobile = (...parts) => readFileSync(inMobile(...parts), 'utf8');

export const exampleSettings = () =>
  Object.fromEntries(
    [...readMobile('.env.example').matchAll(/^(\w+)=(.*)$/gm)].map(line => line.slice(1)),
  );

export const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

export const readPng = (...parts) => {
  const header = readFileSync(inMobile(...parts));
  return {
    width: header.readUInt32BE(16),
    height: header.readUInt32BE(20),
    hasAlpha: header[25] >= 4,
  };
};
