import {requireSuccess} from '../../dev/client/ApiClient';
import {createFamily} from '../../dev/client/testFamilies';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {registerPreviewRoutes} from '../../dev/preview/previewRoutes';
import {createDevServer} from '../../dev/server/createDevServer';
import type {TestServer} from '../../dev/testing/testServer';

export const PREVIEW_DIRECTORY = 'build/e2e-preview';

/**
 * Starts a dev server that serves the preview, with its clock stopped at
 * `startTime`. Its `runJobs` goes through `PUT /dev/clock`, which also
 * publishes prices and the quiz, and tells open apps the new time.
 */
export async function startPreviewServer(
  databaseUrl: string,
  startTime: string,
): Promise<TestServer> {
  const clock = new FakeClock('stopped');
  const server = await createDevServer(databaseUrl, clock);
  registerPreviewRoutes(server.app, PREVIEW_DIRECTORY);
  const url = await server.startListening();

  async function runJobs(now: Date | string = clock.getTime()): Promise<void> {
    await requireSuccess(server.operations.put('/dev/clock', {now}));
  }
  await runJobs(startTime);

  return {
    ...server,
    url,
    createFamily: options => createFamily(url, options),
    runJobs,
  };
}
