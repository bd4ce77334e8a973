import assert from 'node:assert/strict';
import {after, before} from 'node:test';
import {launchChromium, refuseModels} from '../../scripts/chromium.mjs';
import {serveBuild} from '../../scripts/site.mjs';
import {makeFingers, PHONE} from './touch.mjs';

let browser;
let site;

// `npm test` builds once and sets APP_URL; a file run alone builds for itself.
before(async () => {
  site = process.env.APP_URL ? {url: process.env.APP_URL} : await serveBuild();
  // Compositing through the software GPU would take most of the tests' time.
  browser = await launchChromium(['--disable-gpu-compositing']);
});

after(async () => {
  await browser.close();
  await site.close?.();
});

/**
 * A fresh install of the app for test `t`, which fails on any page error. Unless
 * it `readsWords`, the models fail to load, which must harm nothing.
 */
export async function openApp(t, {prepare, readsWords, ...options} = {}) {
  const context = await browser.newContext({...PHONE, ...options});
  context.setDefaultTimeout(30000);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  t.after(async () => {
    await context.close();
    assert.deepEqual(errors, []);
  });

  const byId = id => page.getByTestId(id).filter({visible: true});
  const byText = (text, match) =>
    page.getByText(text, match).filter({visible: true});
  if (!readsWords) {
    await refuseModels(page);
  }
  await prepare?.(page);
  await page.goto(site.url);
  await byId('add').waitFor();
  return {
    page,
    byId,
    byText,
    tap: id => byId(id).tap(),
    fingers: await makeFingers(page),
  };
}
