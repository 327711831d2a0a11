import type {Deployment} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';

// Only the servers' connections to this test's own database.
const SERVER_CONNECTIONS_SQL = `
  from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

export function terminateServerConnections(deployment: Deployment) {
  return deployment.countRows(
    `select pg_terminate_backend(pid) ${SERVER_CONNECTIONS_SQL}`,
  );
}

/** A killed server's last commit can still be running until its connection ends. */
export async function waitForServerDisconnection(deployment: Deployment) {
  await waitUntil(
    async () =>
      (await deployment.countRows(`select ${SERVER_CONNECTIONS_SQL}`)) === 0,
  );
}
