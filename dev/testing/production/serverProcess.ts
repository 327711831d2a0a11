import {spawn} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {
  DEV_CARD_EVENTS_TOKEN,
  DEV_HASH_SECRET,
  DEV_OPERATIONS_TOKEN,
} from '../../testCredentials';
import {STUB_CREDENTIALS, type GatewayStubs} from './GatewayStubs';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal`, and returns the exit code, or null if the signal ended the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Returns every required setting, a free port, and no effective limit by address or on SMS. */
export function buildServerEnvironment(
  databaseUrl: string,
  gateways: GatewayStubs,
): NodeJS.ProcessEnv {
  return {
    ...STUB_CREDENTIALS,
    DATABASE_URL: databaseUrl,
    PGPASSWORD: process.env.PGPASSWORD,
    HASH_SECRET: DEV_HASH_SECRET,
    OPERATIONS_TOKEN: DEV_OPERATIONS_TOKEN,
    SMS_GATEWAY_URL: `${gateways.smsStub.url}/cgi-bin/sendsms`,
    SMS_SENDER_ID: 'POTLI',
    PAYMENT_GATEWAY_URL: gateways.paymentStub.url,
    CARD_ISSUER_URL: gateways.issuerStub.url,
    PORT: '0',
    CARD_EVENTS_TOKEN: DEV_CARD_EVENTS_TOKEN,
    PUBLIC_REQUESTS_PER_MINUTE: '1000000',
    SMS_CODES_PER_ADDRESS_PER_HOUR: '1000000',
    SMS_CODES_PER_HOUR: '1000000',
    SMS_ALERTS_PER_HOUR: '1000000',
  };
}

/**
 * Runs the bundle with plain Node and only `environment`. Resolves when the
 * server listens, and rejects with its stderr if it exits first.
 */
export function startServerProcess(
  bundlePath: string,
  environment: NodeJS.ProcessEnv,
  onOutputLine?: (line: string) => void,
): Promise<ServerProcess> {
  const subprocess = spawn(process.execPath, [bundlePath], {
    cwd: path.dirname(bundlePath),
    env: environment,
  });
  const exitCode = new Promise<number | null>(resolve =>
    subprocess.once('close', resolve),
  );
  const errorLines: string[] = [];

  function stopProcess(
    signal: NodeJS.Signals = 'SIGTERM',
  ): Promise<number | null> {
    subprocess.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(subprocess.stdout).on('line', line => {
      onOutputLine?.(line);
      if (line.includes('"msg":"server started"')) {
        const {url, pid} = JSON.parse(line) as {url: string; pid: number};
        resolve({url, pid, stopProcess});
      }
    });
    createInterface(subprocess.stderr).on('line', line => {
      onOutputLine?.(line);
      errorLines.push(line);
    });
    subprocess.once('error', reject);
    subprocess.once('close', code =>
      reject(
        new Error(
          [`server exited with code ${code}`, ...errorLines].join('\n'),
        ),
      ),
    );
  });
}
