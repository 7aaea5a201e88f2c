import type { AppLinkKind } from '@earshot/protocol';

/** What a link, a tap on a notification or a press asks the app to show. */
export interface Destination {
  kind: AppLinkKind | 'home' | 'press' | 'incident' | 'followed' | 'help';
  value: string;
}
