import {buildPreview} from './preview/buildPreview';
import {registerPreviewRoutes} from './preview/previewRoutes';
import {runDevServer} from './runDevServer';
import {exitWithStartupError} from './startupErrors';

const OUTPUT_DIRECTORY = 'build/preview';

runDevServer(async app => {
  await buildPreview(OUTPUT_DIRECTORY);
  registerPreviewRoutes(app, OUTPUT_DIRECTORY, () =>
    buildPreview(OUTPUT_DIRECTORY),
  );
}).catch(exitWithStartupError);
