import { local } from '@/dev/localSupabase';
import { buildWeb, serve } from '@/dev/webBuild';
import { APP_PORT, BUILD, COLLECTOR_PORT } from './addresses';

export default async function serveBuild() {
  const { url, key } = local();
  const server = await serve(
    buildWeb(BUILD, { url, key, sentryDsn: `http://public@127.0.0.1:${COLLECTOR_PORT}/1` }),
    APP_PORT,
  );
  return () => server.close().closeAllConnections();
}
