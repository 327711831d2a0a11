import {dropDatabase, getDevDatabaseUrl} from './databases';
import {exitWithStartupError} from './startupErrors';

dropDatabase(getDevDatabaseUrl())
  .then(() =>
    console.log(
      'The dev data and clock are reset. The next start creates the demo family again.',
    ),
  )
  .catch(exitWithStartupError);
