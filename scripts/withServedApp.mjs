import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chromium } from '@playwright/test';
import { appOn } from '../e2e/support/controls.mjs';
import { findBrowser } from './findBrowser.mjs';

/** Starts a server with `command`, and hands `visit` the app at the address that it prints. */
export async function withServedApp(
  { command: [program, ...words], cwd, page },
  visit,
) {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const server = spawn(program, words, {
    cwd,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    // A group of its own, since npx does not pass a signal on.
    detached: true,
  });

  try {
    const [printed] = await once(server.stdout, 'data', {
      signal: AbortSignal.timeout(60_000),
    });
    const [baseURL] = /http:\/\/127\.0\.0\.1:\d+/.exec(printed);
    const context = await browser.newContext({
      baseURL,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      ...page,
    });
    await visit(appOn(await context.newPage()));
  } finally {
    await browser.close();
    process.kill(-server.pid);
  }
}
