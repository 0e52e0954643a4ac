// Rearranges the page that Expo exports, so that a start asks for few files and for the right ones first.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const PAGE = 'dist/index.html';
const BUNDLES = '/_expo/static/js/web';
const STYLES = '/styles.css';
const SCRIPT_TAG = /<script src="(\/_expo[^"]*)" defer><\/script>/g;
const STYLE_TAGS = /<link rel="preload"[^>]*>\s*<link rel="stylesheet" href="([^"]*)">/g;

const page = readFileSync(PAGE, 'utf8');
const addressesIn = (tags: RegExp): string[] => [...page.matchAll(tags)].map(([, address]) => address);

writeFileSync(
  `dist${STYLES}`,
  addressesIn(STYLE_TAGS)
    .map((address) => readFileSync(`dist${address}`, 'utf8'))
    .join('\n'),
);

// Expo runs the small entry last, and leaves it to fetch the app. Here the entry goes first, and the app follows unasked.
const [runtime, shared, entry] = addressesIn(SCRIPT_TAG);
const app = readdirSync(`dist${BUNDLES}`).find((name) => /^register-.*\.js$/.test(name));
// At their usual priority, the browser wouldn't ask for these until it had the styles.
const scripts = [runtime, entry, shared, `${BUNDLES}/${app}`].map(
  (address) => `<script src="${address}" defer fetchpriority="high"></script>`,
);

writeFileSync(
  PAGE,
  page
    .replace(SCRIPT_TAG, '')
    .replace(STYLE_TAGS, '')
    .replace('</head>', `${scripts.join('')}<link rel="stylesheet" href="${STYLES}"></head>`),
);
