import {runDevServer} from './runDevServer';
import {exitWithStartupError} from './startupErrors';

runDevServer().catch(exitWithStartupError);
