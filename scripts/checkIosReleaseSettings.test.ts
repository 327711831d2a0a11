import {spawnSync} from 'node:child_process';
import path from 'node:path';

const VALID_SETTINGS = {
  CONFIGURATION: 'Release',
  POTLI_API_URL: 'https://api.example.com',
  POTLI_BUGSNAG_API_KEY: 'key',
  POTLI_APPLE_TEAM_ID: 'team',
};

function runCheck(env) {
  const scriptPath = path.join(__dirname, 'checkIosReleaseSettings.sh');
  return spawnSync('/bin/bash', [scriptPath], {env, encoding: 'utf8'});
}

test('accepts a Debug build with no settings', () => {
  expect(runCheck({CONFIGURATION: 'Debug'}).status).toBe(0);
});

test('accepts a Release build with every setting', () => {
  expect(runCheck(VALID_SETTINGS).status).toBe(0);
});

test.each(['POTLI_API_URL', 'POTLI_BUGSNAG_API_KEY', 'POTLI_APPLE_TEAM_ID'])(
  'rejects a Release build without %s',
  name => {
    expect(runCheck({...VALID_SETTINGS, [name]: ''})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${name} is not set`),
    });
  },
);

test('rejects an HTTP address', () => {
  expect(
    runCheck({...VALID_SETTINGS, POTLI_API_URL: 'http://api.example.com'}),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('must start with https://'),
  });
});
