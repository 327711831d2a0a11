import {parseEnvironment} from '../src/environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/potli',
  HASH_SECRET: 'h'.repeat(32),
  OPERATIONS_TOKEN: 'o'.repeat(32),
  SMS_GATEWAY_URL: 'https://sms.example/cgi-bin/sendsms',
  SMS_GATEWAY_USERNAME: 'username',
  SMS_GATEWAY_PASSWORD: 'password',
  SMS_SENDER_ID: 'POTLI',
  PAYMENT_GATEWAY_URL: 'https://payments.example',
  PAYMENT_GATEWAY_TOKEN: 'payment-token',
  CARD_ISSUER_URL: 'https://cards.example',
  CARD_ISSUER_TOKEN: 'issuer-token',
};

test('listens on loopback by default', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES).HOST).toBe('127.0.0.1');
});

test('uses the default for an empty variable', () => {
  expect(parseEnvironment({...REQUIRED_VARIABLES, PORT: ''}).PORT).toBe(3000);
});

test('splits TRUSTED_PROXIES at commas and spaces', () => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    TRUSTED_PROXIES: 'loopback, 10.0.0.0/8',
  });

  expect(environment.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['HASH_SECRET', 'h'.repeat(31)],
  ['DATABASE_URL', 'mysql://potli:password@127.0.0.1/potli'],
  ['PAYMENT_GATEWAY_URL', 'payments.example'],
  ['PORT', '65536'],
  ['CARD_EVENTS_TOKEN', REQUIRED_VARIABLES.OPERATIONS_TOKEN],
  ['SMS_DLT_ENTITY_ID', '1101'],
  ['SMS_DLT_TEMPLATE_IDS', 'en.otp=1107'],
])('names an invalid %s without its value', (name, value) => {
  const parseVariables = () =>
    parseEnvironment({...REQUIRED_VARIABLES, [name]: value});

  expect(parseVariables).toThrow(name);
  expect(parseVariables).not.toThrow(value);
});
