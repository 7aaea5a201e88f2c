import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { PAGE_STYLE } from '../pageAssets';
import { newToken } from './secrets';

interface Page {
  title: string;
  /** These two are markup. */
  main: string;
  head?: string;
  script?: string;
  usesGoogleMap?: boolean;
}

const GOOGLE = 'https://*.googleapis.com https://*.gstatic.com https://*.google.com';

const contentPolicy = (nonce: string, usesGoogleMap: boolean): string =>
  [
    "default-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
    ...(usesGoogleMap
      ? [
          `script-src 'nonce-${nonce}' 'strict-dynamic'`,
          `style-src 'nonce-${nonce}' https://fonts.googleapis.com`,
          `img-src data: ${GOOGLE}; connect-src 'self' ${GOOGLE}`,
          'font-src https://fonts.gstatic.com; worker-src blob:',
        ]
      : [
          `script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; img-src data:; connect-src 'self'`,
        ]),
  ].join('; ');

/** One response holds the whole page, since its reader may be on a slow line. */
export const sendPage = (reply: FastifyReply, page: Page): FastifyReply => {
  const { title, main, head, script, usesGoogleMap = false } = page;
  const nonce = newToken();
  const inline = (tag: string, source: string): string =>
    `<${tag} nonce="${nonce}">${source}</${tag}>`;
  return (
    reply
      .type('text/html; charset=utf-8')
      .header('Content-Security-Policy', contentPolicy(nonce, usesGoogleMap))
      // Google checks its key against our origin. The path, which holds the token, never leaves.
      .header('Referrer-Policy', usesGoogleMap ? 'strict-origin' : 'no-referrer')
      .send(
        html`<!doctype html>
          <html lang="en">
            <head>
              <meta charset="utf-8" />
              <meta name="viewport" content="width=device-width, initial-scale=1" />
              <title>${title} · Earshot</title>
              <link rel="icon" href="data:," />
              !${inline('style', PAGE_STYLE)} !${head}
            </head>
            <body>
              <header>
                <svg viewBox="0 0 64 64" width="28" height="28" aria-hidden="true">
                  <circle cx="32" cy="32" r="7" />
                  <path d="M20.7 20.7a16 16 0 0 0 0 22.6M43.3 20.7a16 16 0 0 1 0 22.6" />
                  <path
                    d="M13.6 13.6a26 26 0 0 0 0 36.8M50.4 13.6a26 26 0 0 1 0 36.8"
                    opacity=".55"
                  />
                </svg>
                Earshot
                <p id="connection" role="status"></p>
              </header>
              <main>!${main}</main>
              !${script && inline('script', script)}
            </body>
          </html>`,
      )
  );
};
