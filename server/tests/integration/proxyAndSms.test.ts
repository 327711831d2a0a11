import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {
  generatePhone,
  registerParent,
  signIn,
} from '../../../dev/client/testFamilies';
import {openEventStream} from '../../../dev/testing/eventStreamReader';
import {SMS_TEMPLATE_NAMES} from '../../src/gateways/smsGateway';
import {sendForwardedRequests, setUpDeployment} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';

const KANNEL_PASSWORD = 'kannel-test-password';

const deployment = setUpDeployment();

let directory: string;
let subprocesses;
let programOutput: string;
let smsCentreOutput: string;
let proxyUrl: string;

async function findFreePorts(portCount: number) {
  const listeners = Array.from({length: portCount}, () =>
    net.createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(listeners.map(listener => once(listener, 'listening')));
  const ports = listeners.map(listener => String(listener.address().port));
  await Promise.all(listeners.map(listener => once(listener.close(), 'close')));
  return ports;
}

function waitForPort(port: string) {
  return waitUntil(async () => {
    const socket = net.connect(Number(port), '127.0.0.1');
    const isOpen = await once(socket, 'connect').then(
      () => true,
      () => false,
    );
    socket.destroy();
    return isOpen;
  });
}

function startProgram(
  program: string,
  parameters: string[],
  onOutput = text => (programOutput += text),
) {
  const subprocess = spawn(program, parameters);
  subprocess.stderr.on('data', onOutput);
  subprocesses.push(subprocess);
}

/** Writes a copy of a file in deploy/ with this test's ports and paths. Returns its path. */
async function copyConfiguration(name: string, replacements) {
  let text = await readFile(`deploy/${name}`, 'utf8');
  for (const [pattern, replacement] of replacements) {
    text = text.replaceAll(pattern, replacement);
  }
  await writeFile(path.join(directory, name), text);
  return path.join(directory, name);
}

/** Starts Kannel with its fake SMS centre in place of the operator. Returns the `sendsms` address. */
async function startKannel() {
  const [adminPort, boxPort, sendPort, centrePort] = await findFreePorts(4);
  const configurationPath = await copyConfiguration('kannel.conf', [
    [
      /smsc = smpp\n(.+\n)+/g,
      `smsc = fake\nport = ${centrePort}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n`,
    ],
    ['13000', adminPort],
    ['13001', boxPort],
    ['13013', sendPort],
    ['CHANGE_ME', KANNEL_PASSWORD],
    ['/var/log/kannel', directory],
  ]);
  startProgram('/usr/sbin/bearerbox', ['-v', '3', configurationPath]);
  await waitForPort(boxPort);
  startProgram(
    '/usr/lib/kannel/test/fakesmsc',
    ['-H', '127.0.0.1', '-r', centrePort, '-m', '0', '1 2 text unused'],
    text => (smsCentreOutput += text),
  );
  startProgram('/usr/sbin/smsbox', ['-v', '3', configurationPath]);
  await waitForPort(sendPort);
  return `http://127.0.0.1:${sendPort}/cgi-bin/sendsms`;
}

/** Starts nginx with an added plain HTTP port. Returns that port's address. */
async function startNginx(serverUrl: string) {
  const [tlsPort, plainPort] = await findFreePorts(2);
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out certificate.pem'.split(
      ' ',
    ),
    {cwd: directory, stdio: 'ignore'},
  );
  const sitePath = await copyConfiguration('nginx.conf', [
    ['127.0.0.1:3000', new URL(serverUrl).host],
    [
      'listen 443 ssl',
      `listen 127.0.0.1:${tlsPort} ssl; listen 127.0.0.1:${plainPort}`,
    ],
    [/\/etc\/potli|\/var\/log\/nginx/g, directory],
  ]);
  const mainPath = path.join(directory, 'main.conf');
  await writeFile(
    mainPath,
    `daemon off; master_process off; pid ${directory}/nginx.pid; events {} http { access_log off; include ${sitePath}; }`,
  );
  startProgram('/usr/sbin/nginx', ['-e', 'stderr', '-c', mainPath]);
  await waitForPort(plainPort);
  return `http://127.0.0.1:${plainPort}`;
}

function readDeliveredCode() {
  return waitUntil(() => / text (\d{6}) /.exec(smsCentreOutput)?.[1]);
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'potli-integration-'));
  subprocesses = [];
  programOutput = '';
  smsCentreOutput = '';
  const server = await deployment.startServer({
    SMS_GATEWAY_URL: await startKannel(),
    SMS_GATEWAY_USERNAME: 'potli',
    SMS_GATEWAY_PASSWORD: KANNEL_PASSWORD,
    SMS_DLT_ENTITY_ID: '1101',
    SMS_DLT_TEMPLATE_IDS: SMS_TEMPLATE_NAMES.map(name => `${name}=1107`).join(),
    PUBLIC_REQUESTS_PER_MINUTE: '1',
  });
  proxyUrl = await startNginx(server.url);
});

afterEach(async () => {
  subprocesses.forEach(subprocess => subprocess.kill('SIGKILL'));
  await rm(directory, {recursive: true});
});

test('a parent signs in through nginx with a code that Kannel delivered, and receives events', async () => {
  const parent = await registerParent(
    await signIn(proxyUrl, generatePhone(), readDeliveredCode),
  );

  const stream = await openEventStream(parent);

  expect(await stream.readEvent()).toBe('connected');
});

test('no log holds the number, the code, a token or the password', async () => {
  const phone = generatePhone();
  const client = await signIn(proxyUrl, phone, readDeliveredCode);
  await client.get(`/activity?search=${phone}`);

  const logNames = (await readdir(directory)).filter(name =>
    name.endsWith('.log'),
  );
  const logs = await Promise.all(
    logNames.map(name => readFile(path.join(directory, name), 'utf8')),
  );

  const output = [programOutput, ...logs].join();
  const secrets = [
    phone.slice(-10),
    await readDeliveredCode(),
    client.tokens.accessToken,
    KANNEL_PASSWORD,
  ];
  expect(output).toContain('POST 200');
  expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
});

test("a client's own X-Forwarded-For does not pass the limit by address", async () => {
  const statuses = await sendForwardedRequests(proxyUrl, [
    '192.0.2.1',
    '192.0.2.2',
  ]);

  expect(statuses).toEqual([401, 429]);
});
