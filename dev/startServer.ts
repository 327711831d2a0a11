import {runDevServer} from './server/runDevServer';
import {exitWithStartupError} from './startupErrors';

runDevServer().catch(exitWithStartupError);
