import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const PAGE = 'dist/index.html';
const BUNDLES = '/_expo/static/js/web';
const BUNDLE_TAGS = /(<script src="\/_expo[^>]*><\/script>){3}/;

/** Expo runs the small entry last, and leaves it to fetch the app. Here the entry goes first, and the app follows unasked. */
function reordered(tags: string): string {
  const [runtime, shared, entry] = tags.split(/(?=<script)/);
  const app = readdirSync(`dist${BUNDLES}`).find((name) => /^register-.*\.js$/.test(name));
  return `${runtime}${entry}${shared}<script src="${BUNDLES}/${app}" defer></script>`;
}

writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replace(BUNDLE_TAGS, reordered));
