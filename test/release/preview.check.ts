import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { test, type TestContext } from 'node:test';
import { launchChromium } from '../../scripts/chromium';

const PORT = 8799;
const BUNDLING_LIMIT_MS = 600_000;

function startPreview(context: TestContext): Promise<void> {
  // Its own process group, so that npm's children stop with it.
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  context.after(() => server.pid && process.kill(-server.pid));

  return new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => String(output).includes(`localhost:${PORT}`) && resolve());
    server.on('exit', () => reject(new Error('The preview stopped before it was ready')));
  });
}

test(
  'the preview adds a 12-year-old Panasonic refrigerator and shows both bars',
  { timeout: BUNDLING_LIMIT_MS },
  async (context) => {
    await startPreview(context);
    const browser = await launchChromium();
    context.after(() => browser.close());
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en' });
    // Held for half a second, so that no two count as a double tap.
    const tap = (name: RegExp) => page.getByRole('button', { name }).click({ delay: 500 });

    await page.goto(`http://localhost:${PORT}`, { timeout: BUNDLING_LIMIT_MS });
    await tap(/^Add$/);
    await tap(/^Refrigerator$/);
    await page
      .getByLabel('Purchase year', { exact: true })
      .selectOption(String(new Date().getFullYear() - 12));
    await tap(/^Maker/);
    await tap(/^Panasonic/);
    await tap(/^Save$/);
    await tap(/^Government consumer survey/);
    await tap(/^Maker parts period/);
    await page.getByRole('link', { name: /Panasonic/ }).waitFor();

    assert.match(
      await page.innerText('body'),
      /1 year left.*Cabinet Office.*3 years over.*Panasonic/s,
    );
  },
);
