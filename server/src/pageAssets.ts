import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// This file and the built server both lie one folder below the workspace.
const read = (name: string): string => readFileSync(join(__dirname, '../public', name), 'utf8');

export const PAGE_STYLE = read('page.css');
export const LIVE_SCRIPT = read('live.js');
export const GOOGLE_MAP_SCRIPT = read('googleMap.js');
