import { writeFile } from 'node:fs/promises';

import { test as baseTest, type BrowserContext, type TestInfo } from '@playwright/test';

import { AppDriver } from './app';
import { Backend } from './backend';
import { requestApi } from './http';
import { ServerProcesses } from './serverProcesses';
import type { TestStaff } from './staff';
import type { TestStore } from './store';

export { expect } from '@playwright/test';
export { DEMO_LOGINS } from './backend';
export { API_URL } from './settings';
export type { AppDriver, Backend, TestStaff, TestStore };

type TestFixtures = {
  /** Starts with an empty database, so the first ticket is #1. */
  backend: Backend;
  /** The app in `page`, not launched yet. */
  app: AppDriver;
  /** Installs the app on another phone, with storage of its own. */
  installApp: () => Promise<AppDriver>;
  /** "Store A". */
  store: TestStore;
  /** "Test Agent", with access to `store`. */
  agent: TestStaff;
  /** "Test Lead", with access to `store`. */
  lead: TestStaff;
};

async function saveLogOnFailure(testInfo: TestInfo, fileName: string, log: string) {
  if (testInfo.status !== testInfo.expectedStatus) {
    await writeFile(testInfo.outputPath(fileName), log);
  }
}

export const test = baseTest.extend<TestFixtures, { serverProcesses: ServerProcesses }>({
  serverProcesses: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const processes = new ServerProcesses();
      try {
        await processes.start();
        await provide(processes);
      } finally {
        await processes.stop();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  backend: [
    async ({ serverProcesses }, provide, testInfo) => {
      await serverProcesses.startApi();
      await requestApi('POST', '/dev/e2e/reset');
      serverProcesses.takeOutput();
      await provide(new Backend(serverProcesses));
      await saveLogOnFailure(testInfo, 'server.log', serverProcesses.takeOutput());
    },
    { auto: true },
  ],

  app: async ({ page }, provide, testInfo) => {
    const logLines: string[] = [];
    page.on('console', (message) => logLines.push(`${message.type()}: ${message.text()}`));
    page.on('pageerror', (error) => logLines.push(`uncaught: ${error.stack}`));
    await provide(await AppDriver.install(page));
    await saveLogOnFailure(testInfo, 'app.log', logLines.join('\n'));
  },

  installApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return AppDriver.install(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  store: async ({ backend }, provide) => provide(await backend.createStore()),

  agent: async ({ backend, store }, provide) =>
    provide(await backend.createStaff({ stores: [store] })),

  lead: async ({ backend, store }, provide) =>
    provide(await backend.createStaff({ stores: [store], name: 'Test Lead', role: 'lead' })),
});
