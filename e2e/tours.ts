import { bank } from '@/content/bank';
import { timestamp } from '@/domain/study/days';
import { sortBy } from '@/lib/lists';

import { sampleMonth } from '../dev/sample-study';
import { saved } from '../test/saved';
import { dayFromStart, HOUR, START } from './driver';

/** An unlocked user with an unfinished drill of these questions. */
function inDrillOf(questions) {
  const questionIds = questions.map(({ id }) => id);
  const drill = {
    id: 'drill',
    mode: 'drill',
    questionIds,
    currentIndex: 0,
    status: 'active',
    startedAt: timestamp(START),
    flagged: [],
    scoreCorrect: 0,
  };
  return saved({ unlocked: true }, { sessions: [drill] });
}

/** Walks that between them reach every screen and state. Each calls `stop` wherever there is one to check. */
export const TOURS = {
  async 'a new user'(app, stop) {
    await app.open(undefined, { permission: 'denied' });
    await app.sees('Welcome to Muster');
    await stop('onboarding-welcome');
    await app.tap('Continue');
    await app.pick('Navy');
    await stop('onboarding-branch');
    await app.tap('Continue');
    await app.fill('Exam date', dayFromStart(-1));
    await stop('onboarding-date');
    await app.tap('Continue');
    await app.role('switch', 'Daily reminder').click();
    await stop('onboarding-reminder');
    await app.tap('Skip');
    await stop('home-new');
    for (const tab of ['Exam', 'Scores', 'Progress', 'Practice']) {
      await app.tab(tab);
      await stop(`${tab.toLowerCase()}-new`);
    }
    for (const list of ['Mistakes', 'Bookmarks']) {
      await app.tap(list);
      await stop(`${list.toLowerCase()}-empty`);
      await app.tap('Back');
    }
    await app.tap(/Arithmetic Reasoning/);
    await stop('drill-locked');
    await app.tap(/questions locked/);
    await app.sees('$9.99');
    await stop('paywall');
    await app.inDevPanel(() => app.pick('offline'));
    await app.tap('Close');
    await app.tap(/questions locked/);
    await stop('paywall-offline');
  },

  async 'the placement check'(app, stop) {
    await app.open(saved());
    await app.tap(/Placement check/);
    await app.finish((index) => index % 3 > 0);
    await stop('summary-placement');
    await app.pick('Navy');
    await app.tap('Done');
    await stop('home-done');
    await app.tab('Progress');
    await stop('progress-first-day');
    await app.tab('Scores');
    await stop('scores-early');
    await app.button('Show all').scrollIntoViewIfNeeded();
    await stop('navy-sums');
    await app.tap('Enter real scores');
    await app.fill('AR', '140');
    await app.tap('Save scores');
    await stop('real-scores');
    await app.tap('Back');
    await stop('real-scores-leave');
    await app.tap('Keep editing');
    for (const [field, text] of Object.entries({
      'Test date': dayFromStart(-10),
      AR: '50',
      MK: '48',
      VE: '54',
    }))
      await app.fill(field, text);
    await app.tap('Save scores');
    await stop('scores-real');
  },

  async 'each kind of question'(app, stop) {
    const withFigure = (domain) =>
      bank.inDomain(domain).find(({ free, imageAsset }) => free && imageAsset);
    const longest = sortBy(
      bank.inDomain('PC'),
      ({ passage, choices }) => -(passage + choices).length,
    )[0];
    const questions = {
      figure: withFigure('MC'),
      fractions: bank
        .inDomain('AR')
        .find(({ stem, choices }) => / \d+ \d\/\d/.test(stem) && /\//.test(choices[0])),
      powers: bank.inDomain('MK').find(({ stem }) => stem.includes('⁻')),
      roots: bank
        .inDomain('MK')
        .find(({ stem, choices }) => [stem, ...choices].every((text) => text.includes('√'))),
      word: bank.inDomain('WK').find(({ free, topic }) => free && topic === 'context'),
      passage: longest,
      pictures: withFigure('AO'),
    };
    await app.open(inDrillOf(Object.values(questions)));
    await stop('home-resume');
    await app.tap(/^Dismiss/);
    await stop('drop-session');
    await app.tap('Keep it');
    await app.tap('Resume');
    await app.role('switch', 'Scratch pad').click();
    await app.role('img', 'Drawing area').click();
    await stop('scratch-pad');
    await app.tap('Close the pad');
    for (const kind of Object.keys(questions)) {
      await app.choose(kind === 'word');
      await stop(`question-${kind}`);
      await app.tap('Check');
      await stop(`verdict-${kind}`);
      await app.tap('Show the question');
      if (kind === 'pictures') await stop('verdict-lowered');
      await app.tap(/^(Next|Finish)$/);
    }
    await stop('summary');
    await app.tap(/^2 · Wrong/);
    await stop('answer');
    await app.tap('Read the lesson');
    await stop('lesson');
  },

  async 'a month of study'(app, stop) {
    await app.open(sampleMonth(START));
    await stop('home');
    await app.tap('Mistakes');
    await stop('mistakes');
    await app.tap('Back');
    await app.tap('Settings');
    await app.role('switch', 'Daily reminder').click();
    await stop('settings');
    await app.tap('Target branch');
    await stop('branch-sheet');
    await app.tap('Close');
    await app.tap('Reset progress');
    await stop('reset');
    await app.tap('Cancel');
    await app.tap('Sources');
    await stop('sources');
    await app.reopen();
    for (const tab of ['Progress', 'Exam', 'Practice']) {
      await app.tab(tab);
      await stop(tab.toLowerCase());
    }
    await app.tap(/Mathematics Knowledge/);
    await stop('drill');
  },

  async 'scores and jobs'(app, stop) {
    await app.open(sampleMonth(START));
    await app.tab('Scores');
    await stop('scores');
    await app.button(/^GM \d+/).scrollIntoViewIfNeeded();
    await stop('line-scores');
    for (const [name, opener, closer] of [
      ['line-sheet', /^GT \d+/, 'Close'],
      ['job-sheet', '17C', 'Close'],
      ['goal', 'Change goal', 'Back'],
      ['method', 'How this is estimated', 'Back'],
    ]) {
      await app.tap(opener);
      await stop(name);
      await app.tap(closer);
    }
    await app.tap('What if?');
    await app.tap('Raise Arithmetic Reasoning');
    await stop('what-if');
    await app.tap('Back');
    await app.tap('See all');
    await stop('jobs');
    await app.fill('Search by code or title', 'astronaut');
    await stop('jobs-none');
  },

  async 'an exam'(app, stop) {
    await app.open(sampleMonth(START));
    await app.tab('Exam');
    await app.tap(/^Form A January/);
    await stop('exam-result');
    await app.tap('Review answers');
    await stop('exam-review');
    await app.pick('Blank 0');
    await stop('exam-review-empty');
    await app.reopen();
    await app.tab('Exam');
    await app.tap('Form B');
    await stop('exam-start');
    await app.tap('Start exam');
    for (const flag of [false, true, false]) {
      await app.choose(true);
      if (flag) await app.role('switch', 'Flag to revisit').click();
      await app.tap('Next');
    }
    await stop('exam-room');
    await app.tap('All questions');
    await stop('exam-navigator');
    await app.tap('Submit exam');
    await stop('exam-submit');
    await app.tap('Keep working');
    await app.tap('Leave');
    await stop('exam-leave');
    await app.tap('Keep running');
    await stop('exam-running');
    await app.reopen(4 * HOUR);
    await stop('exam-time-up');
    await app.tap('Close');
    await app.tab('Scores');
    await stop('scores-passed-over');
  },

  async 'a rehearsal'(app, stop) {
    await app.open(saved({ unlocked: true }), {}, { bookmarks: '[{"questionId":' });
    await stop('storage-notice');
    await app.tap('Dismiss');
    await app.tab('Exam');
    await app.tap('Test-day rehearsal');
    await stop('rehearsal-setup');
    for (const name of [/^Arithmetic/, /^Mathematics/, /^Paragraph/])
      await app.role('checkbox', name).click();
    await app.tap('Start');
    await stop('rehearsal-intro');
    await app.tap('Start the clock');
    await app.choose(true);
    await app.tap('Next');
    await stop('rehearsal-room');
    await app.inDevPanel(() => app.tap('+10 min'));
    await app.sees('Rehearsal result');
    await stop('rehearsal-result');
  },
};
