import { addressOf, serve } from '../../../scripts/serve';

/** Serves the dev entry's export, unless APP_URL names a running `npm run dev`. */
export default async function serveBuild() {
  if (process.env.APP_URL) return;
  const server = await serve('dev/dist', 0);
  process.env.APP_URL = addressOf(server);
  return () => void server.close();
}
