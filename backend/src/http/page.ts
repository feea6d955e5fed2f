import { createHash } from 'node:crypto';
import type { Language } from '@mesura/core/language';
import type { FastifyReply } from 'fastify';
import { html, SafeHtml } from './html';

export interface Page {
  title: string;
  language?: Language;
  body: SafeHtml;
  /** Static CSS and JavaScript. They are inserted unescaped and allowed by hash. */
  styles?: string;
  script?: string;
}

export const LOGO = new SafeHtml(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" fill="none" stroke-linecap="round" aria-hidden="true">' +
    '<circle cx="48" cy="48" r="41" fill="#fff" stroke="#c4e6d8" stroke-width="10"/>' +
    '<path d="M48 7A41 41 0 1 1 7 48" stroke="#5cb896" stroke-width="10"/>' +
    '<path d="M66 30C47 29 32 36 32 51c0 8 5 13 13 13 15 0 22-15 21-34Z" fill="#1f8561"/>' +
    '<path d="M37 59C41 52 47 46 55 41" stroke="#fff" stroke-width="3"/>' +
    '<path d="M35 61.5 31.5 67" stroke="#1f8561" stroke-width="3.5"/></svg>',
);

const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --wash: #e2f3eb; --page: #f0f3f6; --card: #ffffff; --inset: #f2f5f5; --line: #e3e9e8;
  --text: #15231f; --secondary: #586762; --primary: #1f8561; --on-primary: #ffffff;
  --green: #1b7354; --green-tint: #e4f4ed; --warning: #805f0d; --warning-tint: #fbf2da;
  --danger: #b5344b; --danger-tint: #fdebee; --card-shadow: 0 2px 12px #15231f0d;
}
@media (prefers-color-scheme: dark) {
  :root {
    --wash: #1a2c25; --page: #0e1211; --card: #1b2421; --inset: #26312d; --line: #303d38;
    --text: #ebf1ee; --secondary: #a0afa9; --primary: #7dd3b0; --on-primary: #0c2a20;
    --green: #7dd3b0; --green-tint: #203b31; --warning: #e6c878; --warning-tint: #37301b;
    --danger: #f59aa8; --danger-tint: #3d2227; --card-shadow: 0 0 0 1px #ffffff0f;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; min-height: 100dvh; color: var(--text);
  background: var(--page) linear-gradient(var(--wash), var(--page) 52vh) no-repeat;
  font: 15px/1.45 Inter, system-ui, sans-serif; letter-spacing: -0.01em;
}
a { color: var(--green); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
`;

const formatHashSource = (source: string) =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** Sends a complete HTML document in the app's colours, with a strict Content-Security-Policy. */
export function sendPage(reply: FastifyReply, page: Page) {
  const { title, language = 'en', body, script } = page;
  const styles = BASE_STYLES + (page.styles ?? '');
  const policy = [
    "default-src 'none'",
    `style-src ${formatHashSource(styles)}`,
    `script-src ${script ? formatHashSource(script) : "'none'"}`,
    "connect-src 'self'",
    'img-src data:',
    "form-action 'self'",
    "frame-ancestors 'none'",
    "base-uri 'none'",
  ];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO.markup)}" />
        ${new SafeHtml(`<style>${styles}</style>`)}
      </head>
      <body>
        ${body} ${script && new SafeHtml(`<script type="module">${script}</script>`)}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy.join('; '))
    .send(document.markup);
}
