import {randomUUID} from 'node:crypto';
import {
  expect,
  test as base,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {signIn, type TestMember} from '../../dev/client/testFamilies';
import {createTemporaryDatabase, dropDatabase} from '../../dev/databases';
import {getPhoneKey} from '../../dev/preview/browser/phoneStorage';
import type {TestServer} from '../../dev/testing/testServer';
import {Phone} from './Phone';
import {startPreviewServer} from './previewServer';

interface Fixtures {
  /** The instant at which the server's clock is stopped. */
  startTime: string;
  server: TestServer;
  /** Errors that a page threw or reported. Any of them fails the test. */
  pageErrors: string[];
  /** Opens a new install in its own browser context, and signs `member` in, if given. */
  openPhone(member?: TestMember): Promise<Phone>;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => {
    const {stack, message} = webError.error();
    errors.push(stack || message);
  });
  // The preview's crash reporter writes to the console. So does Chromium, for every failed request.
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
}

/** Stores a new session of `member` on the phone, unless a restart finds one there. */
async function storeSession(page: Page, member: TestMember): Promise<void> {
  const {tokens} = await signIn(member.baseUrl, member.phone);
  const itemsJson = JSON.stringify([
    ['sessionId', randomUUID()],
    ['keychain:tokens', JSON.stringify(tokens)],
  ]);
  await page.addInitScript(
    ([key, json]) => {
      localStorage[key] ??= json;
    },
    [getPhoneKey('parent', 'items'), itemsJson],
  );
}

export const test = base.extend<Fixtures>({
  // A Monday.
  startTime: ['2027-03-01T10:00:00+05:30', {option: true}],

  server: async ({startTime}, runTest) => {
    const databaseUrl = await createTemporaryDatabase(
      process.env.POTLI_SCHEMA_TEMPLATE_URL,
    );
    try {
      const server = await startPreviewServer(databaseUrl, startTime);
      await runTest(server);
      await server.stopServer();
    } finally {
      await dropDatabase(databaseUrl);
    }
  },

  baseURL: ({server}, runTest) => runTest(server.url),

  pageErrors: async ({}, runTest) => {
    const errors: string[] = [];
    await runTest(errors);
    expect(errors, 'uncaught or reported page errors').toEqual([]);
  },

  context: async ({context, pageErrors}, runTest) => {
    collectErrors(context, pageErrors);
    await runTest(context);
  },

  openPhone: async ({browser, server, pageErrors}, runTest) => {
    const contexts: BrowserContext[] = [];
    await runTest(async member => {
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        hasTouch: true,
      });
      contexts.push(context);
      collectErrors(context, pageErrors);
      const page = await context.newPage();
      if (member) {
        await storeSession(page, member);
      }
      await page.goto(`${server.url}/dev/preview/phone.html`);
      const phone = new Phone(page);
      if (member) {
        await phone.getTab('Home').waitFor();
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
