import { bank } from '@/content/bank';

import { answerFact, bookmarkFact, UNLOCK } from './ledger';
import { DAY, HOUR, idsIn, MINUTE } from './phone';
import { travelTo } from './time-zone';

/** Each zone, with its offset in January. */
export const ZONES = {
  'America/New_York': '-05:00',
  'Europe/London': '+00:00',
  'Asia/Kolkata': '+05:30',
  'Pacific/Kiritimati': '+14:00',
  'Pacific/Pago_Pago': '-11:00',
};

/** Few, so that the same question is often missed, cleared and bookmarked again. */
const POOL = ['GS', 'AR', 'WK'].flatMap((domain) => idsIn(domain, 3));

const active = (app) => app.get().sessions.filter(({ status }) => status === 'active');
const activeExam = (app) => active(app).find(({ mode }) => mode === 'exam');

/** An exam that was handed in is running again only while its attempts cannot be read. */
const recorderFor = ({ ledger, handedIn, readAll }, { id }) =>
  !readAll && handedIn.has(id) ? ledger.allow : ledger.change;

function answer(run) {
  const { app, phone, pick } = run;
  if (active(app).length === 0) practice(run);
  const session = pick(active(app));
  const { id, mode, questionIds, currentIndex, deadlineAt } = session;
  if (mode === 'rehearsal') app.actions.startPart(id);
  const question = bank.find(mode === 'exam' ? pick(questionIds) : questionIds[currentIndex]);
  const index = pick([0, 1, 2, 3]);
  for (let taps = pick([1, 1, 2]); taps > 0; taps--)
    app.actions.answer(id, { question, index, timeMs: 1000 });
  if (!deadlineAt || phone.now < Date.parse(deadlineAt))
    recorderFor(run, session)(answerFact(id, question.id), index);
}

function practice({ app, pick }) {
  const first = pick([0, 2, 4, 6]);
  app.actions.startPractice({
    mode: pick(['quiz', 'drill', 'mistakes', 'rehearsal']),
    questionIds: POOL.slice(first, first + pick([2, 3, 5])),
  });
}

function purchase({ app, ledger }) {
  void app.actions.unlock();
  ledger.change(UNLOCK, true);
}

function startOrSubmitExam(run) {
  const { app, pick } = run;
  const exam = activeExam(app);
  if (exam) return app.actions.submitExam(exam.id);
  if (!app.get().profile.unlocked) purchase(run);
  app.actions.startExam(pick(['A', 'B', 'C']));
}

function discardExam(run) {
  const exam = activeExam(run.app);
  if (!exam) return;
  run.app.actions.abandon(exam.id);
  if (run.phone.now < Date.parse(exam.deadlineAt))
    for (const questionId of exam.questionIds)
      recorderFor(run, exam)(answerFact(exam.id, questionId), undefined);
}

function bookmark({ app, ledger, pick, readAll }) {
  const id = pick(POOL.slice(0, 3));
  const marked = app.get().bookmarks.some(({ questionId }) => questionId === id);
  app.actions.toggleBookmark(id);
  if (marked) (readAll ? ledger.change : ledger.allow)(bookmarkFact(id), undefined);
  else ledger.change(bookmarkFact(id), true);
}

function reset({ app, ledger }) {
  app.actions.reset();
  ledger.reset();
}

function moveClock({ phone, pick }) {
  phone.now += pick([MINUTE, 15 * MINUTE, 4 * HOUR, DAY, 3 * DAY, -HOUR, -4 * DAY]);
}

const tick = ({ app }) => app.actions.keepTime();
const travel = ({ pick }) => travelTo(pick(Object.keys(ZONES)));

/** What a user can do, each as often as it is likely. A move tells the ledger what it changed. */
export const MOVES = [
  [answer, 16],
  [practice, 3],
  [startOrSubmitExam, 5],
  [discardExam, 1],
  [bookmark, 3],
  [purchase, 1],
  [reset, 1],
  [moveClock, 4],
  [tick, 1],
  [travel, 1],
].flatMap(([move, weight]) => Array(weight).fill(move));
