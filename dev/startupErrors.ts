import {getDevDatabaseUrl} from './databases';

// invalid_authorization_specification, invalid_password, insufficient_privilege
const ACCESS_ERROR_CODES = ['28000', '28P01', '42501'];

function describeKnownError(
  error: NodeJS.ErrnoException & {port?: number},
): string | undefined {
  const {host} = new URL(getDevDatabaseUrl());
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is taken: stop the program that uses it, or set PORT to a free one.`;
  }
  if (error.code === 'ECONNREFUSED' || error.code === 'ENOTFOUND') {
    return `PostgreSQL is not answering at ${host}: start it, or set DATABASE_URL to a running server.`;
  }
  if (
    ACCESS_ERROR_CODES.includes(error.code ?? '') ||
    error.message.startsWith('SASL')
  ) {
    return `PostgreSQL refused access (${error.message}): set DATABASE_URL=postgres://USER:PASSWORD@${host}/potli_dev for a role that can create databases.`;
  }
  return undefined;
}

/** Prints a set-up problem as one line with its fix, and any other error whole. */
export function exitWithStartupError(error: NodeJS.ErrnoException): never {
  console.error(describeKnownError(error) ?? error);
  process.exit(1);
}
