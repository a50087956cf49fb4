import { test as base, expect } from '@playwright/test';

import { bank } from '@/content/bank';
import { localDay, shiftDay } from '@/domain/study/days';

import { storedForm } from '../dev/stored-form';
import { serve } from '../scripts/serve';
import { wrongIndex } from '../test/saved';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every test starts at this moment, so that none straddles a midnight. */
export const START = Date.parse('2027-01-07T12:00:00-05:00');
export const dayFromStart = (days) => shiftDay(localDay(START), days);

/** The app as a user meets it: by roles and visible words. */
function drive(page, url) {
  const visible = (locator) => locator.filter({ visible: true });
  const app = {
    page,
    text: (text) => visible(page.getByText(text)),
    byId: (id) => visible(page.getByTestId(id)),
    role: (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' }),
    /** A string matches the start of a button's name, since a card's name runs on into its detail. */
    button: (name) =>
      app
        .role(
          'button',
          typeof name === 'string'
            ? new RegExp(`^${name.replace(/[?+]/g, '\\$&')}( |$)`, 'i')
            : name,
        )
        .last(),
    tap: (name) => app.button(name).click(),
    tab: (name) => app.role('tab', name).click(),
    pick: (name) => app.role('radio', name).click(),
    fill: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    sees: (text) => expect(app.text(text).first()).toBeVisible(),

    /** Installs the app with `saved` progress, or `stored` keys as they are, and opens it. */
    async open(saved, controls = {}, stored = {}) {
      await page.goto(`${url}/metadata.json`);
      const state = { clockOffsetMs: START - Date.now(), ...controls };
      const values = {
        ...(saved && (await storedForm(saved))),
        ...stored,
        'dev.controls': JSON.stringify({ state, version: 0 }),
      };
      await page.evaluate((all) => {
        localStorage.clear();
        Object.entries(all).forEach(([key, value]) => localStorage.setItem(key, value));
      }, values);
      await page.goto(url);
    },

    /** Closes the app, lets `ms` pass, and opens it again. */
    async reopen(ms = 0) {
      await page.goto(`${url}/metadata.json`);
      await page.evaluate((passed) => {
        const controls = JSON.parse(localStorage.getItem('dev.controls'));
        controls.state.clockOffsetMs += passed;
        localStorage.setItem('dev.controls', JSON.stringify(controls));
      }, ms);
      await page.goto(url);
    },

    stored: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),

    /** Does something in the dev panel, while the app keeps running. */
    async inDevPanel(work) {
      await page.keyboard.press('`');
      await work();
      await page.keyboard.press('Escape');
      await expect(app.text('Dev panel')).toBeHidden();
    },

    setInForeground: (shown) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        shown ? 'visible' : 'hidden',
      ),

    async question() {
      const id = await app.byId(/^question-/).getAttribute('data-testid');
      return bank.find(id.replace('question-', ''));
    },

    async choose(right) {
      const question = await app.question();
      await app
        .role('radio')
        .nth(right ? question.correctIndex : wrongIndex(question))
        .click();
      return question;
    },

    async answer(right) {
      const question = await app.choose(right);
      await app.tap('Check');
      return question;
    },

    /** Answers the rest of a practice session, and returns its questions. */
    async finish(isRight = () => true) {
      const questions = [];
      let last = false;
      while (!last) {
        questions.push(await app.answer(isRight(questions.length, await app.question())));
        const next = app.button(/^(Next|Finish)$/);
        last = (await next.getAttribute('aria-label')) === 'Finish';
        await next.press('Enter');
      }
      await app.sees(/summary$/);
      return questions;
    },
  };
  return app;
}

/** Every test also fails on a page error, a console error or a request that leaves the app. */
export const test = base.extend({
  site: [
    async ({ playwright: _ }, provide) => {
      const site = await serve('dev/dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, site }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on(
      'request',
      (request) =>
        /^(data:|http:\/\/127\.0\.0\.1)/.test(request.url()) || faults.push(request.url()),
    );
    await provide(drive(page, site.url));
    expect(faults).toEqual([]);
  },
});
