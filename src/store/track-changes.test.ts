import { DAY, idsIn, newPhone } from '../../test/phone';

let phone, app;
beforeEach(async () => {
  phone = newPhone();
  app = await phone.launch();
});

test('onboarding and the unlock are each reported once, and not again at launch or reset', async () => {
  app.actions.changeSettings({ onboarded: true });
  app.actions.changeSettings({ hasGed: true });
  await app.actions.unlock();
  await app.actions.unlock();
  (await phone.relaunch()).actions.reset();

  expect(phone.events).toEqual([{ name: 'onboarding_finished' }, { name: 'unlocked' }]);
});

test('a session reports its start and its end, with its mode and nothing else', async () => {
  const id = app.actions.startPractice({ mode: 'quiz', questionIds: idsIn('WK', 2) });
  app.answer(id);
  app = await phone.relaunch();
  app.answer(id);
  app.drill();

  expect(phone.events).toEqual([
    { name: 'session_started', mode: 'quiz' },
    { name: 'session_finished', mode: 'quiz' },
    { name: 'session_started', mode: 'drill' },
  ]);
});

test('a session that is replaced or abandoned is not reported as finished', () => {
  app.drill();
  app.actions.abandon(app.drill());

  expect(phone.events).toEqual(Array(2).fill({ name: 'session_started', mode: 'drill' }));
});

test('an exam that submits itself at launch is reported as finished once', async () => {
  await app.actions.unlock();
  app.actions.startExam('A');
  phone.now += DAY;
  await phone.relaunch();
  await phone.relaunch();

  expect(phone.events.slice(1)).toEqual([
    { name: 'session_started', mode: 'exam' },
    { name: 'session_finished', mode: 'exam' },
  ]);
});
