import { idle, newPhone } from '../../test/phone';
import { reminderSync } from './reminder-sync';

let phone, app, system, reminder, sync;

function change(settings) {
  app.actions.changeSettings(settings);
  return sync();
}

beforeEach(async () => {
  phone = newPhone();
  app = await phone.launch();
  system = { permission: 'granted', scheduled: undefined };
  reminder = {
    permission: jest.fn(async () => system.permission),
    schedule: jest.fn(async (time) => void (system.scheduled = time)),
    cancel: async () => void (system.scheduled = undefined),
  };
  sync = reminderSync(app, reminder);
  await change({ reminderOn: true, reminderTime: '18:00' });
});

test('three time changes leave one reminder at the last time, though the first is slow', async () => {
  let finishFirst;
  reminder.schedule.mockImplementationOnce(async (time) => {
    await new Promise((resolve) => (finishFirst = resolve));
    system.scheduled = time;
  });
  for (const reminderTime of ['07:00', '08:15', '21:30']) {
    void change({ reminderTime });
    await idle();
  }
  finishFirst();
  await idle();

  expect(system.scheduled).toBe('21:30');
});

test.each([
  ['turning it off', () => app.actions.changeSettings({ reminderOn: false })],
  ['a reset', () => app.actions.reset()],
])('%s cancels the reminder', async (_, act) => {
  expect(system.scheduled).toBe('18:00');
  act();
  await sync();

  expect(system.scheduled).toBeUndefined();
});

test('permission taken away turns the reminder off, and saves why', async () => {
  system.permission = 'denied';
  await sync();

  expect(system.scheduled).toBeUndefined();
  const { profile } = (await phone.relaunch()).get();
  expect(profile).toMatchObject({ reminderOn: false, reminderDenied: true });
});

test('permission given back clears the hint, and leaves the reminder off', async () => {
  system.permission = 'denied';
  await sync();
  system.permission = 'granted';
  await sync();

  expect(app.get().profile).toMatchObject({ reminderOn: false, reminderDenied: false });
  expect(system.scheduled).toBeUndefined();
});

test('a user who wants no reminder gets neither a hint nor a prompt', async () => {
  system.permission = 'denied';
  await change({ reminderOn: false });

  expect(app.get().profile.reminderDenied).toBeUndefined();
  expect(reminder.permission).not.toHaveBeenCalledWith({ ask: true });
});

test('a run that fails is made good by the next', async () => {
  reminder.schedule.mockRejectedValueOnce(new Error('The system is busy'));
  await change({ reminderTime: '07:00' });
  expect(system.scheduled).toBe('18:00');

  await sync();
  expect(system.scheduled).toBe('07:00');
});
