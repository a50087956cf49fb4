import * as library from 'expo-notifications';

import { localReminder } from './local-reminder';

// The library cannot be loaded without its native modules, so its constants are repeated here.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const system = jest.mocked(library);
const { AndroidImportance, IosAuthorizationStatus } = library;

const allowed = { status: 'granted', granted: true, canAskAgain: true };
const unasked = { status: 'undetermined', granted: false, canAskAgain: true };
const refused = { status: 'denied', granted: false, canAskAgain: false };
const provisional = { ...unasked, ios: { status: IosAuthorizationStatus.PROVISIONAL } };

const channels = new Map();
const scheduled = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  channels.clear();
  scheduled.clear();
  system.getPermissionsAsync.mockResolvedValue(allowed);
  system.setNotificationChannelAsync.mockImplementation(async (id, to) => channels.set(id, to));
  system.getNotificationChannelAsync.mockImplementation(async (id) => channels.get(id) ?? null);
  system.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
    scheduled.set(identifier ?? Symbol(), {
      ...trigger,
      hasChannel: channels.has(trigger.channelId),
    }),
  );
  system.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduled.delete(id));
});

describe('permission', () => {
  test.each([
    ['granted', 'allowed', allowed],
    ['granted', 'provisional on iOS', provisional],
    ['denied', 'not asked for yet', unasked],
    ['denied', 'refused', refused],
    ['denied', 'held on Android with notifications off', { ...allowed, status: 'denied' }],
  ])('reads %s when %s, and a check never prompts', async (result, _, status) => {
    system.getPermissionsAsync.mockResolvedValue(status);
    expect(await localReminder.permission()).toBe(result);
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'the user allows it', unasked, allowed],
    ['denied', 'the user refuses it', unasked, refused],
    ['granted', 'Android read denied before any prompt', { ...unasked, status: 'denied' }, allowed],
  ])('is %s after a prompt when %s', async (result, _, before, after) => {
    system.getPermissionsAsync.mockResolvedValue(before);
    system.requestPermissionsAsync.mockResolvedValue(after);
    expect(await localReminder.permission({ ask: true })).toBe(result);
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['allowed', allowed, 'granted'],
    ['provisional', provisional, 'granted'],
    ['refused for good', refused, 'denied'],
  ])('is not asked for again once %s', async (_, status, result) => {
    system.getPermissionsAsync.mockResolvedValue(status);
    expect(await localReminder.permission({ ask: true })).toBe(result);
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is asked for only after the channel exists', async () => {
    system.getPermissionsAsync.mockResolvedValue(unasked);
    system.requestPermissionsAsync.mockImplementation(async () =>
      channels.size ? allowed : unasked,
    );
    expect(await localReminder.permission({ ask: true })).toBe('granted');
  });

  test("reads denied once the user turns off the reminder's own channel", async () => {
    await localReminder.schedule('19:00');
    expect(await localReminder.permission()).toBe('granted');
    for (const channel of channels.values()) channel.importance = AndroidImportance.NONE;
    expect(await localReminder.permission()).toBe('denied');
  });
});

describe('the reminder', () => {
  test.each([
    ['00:00', 0, 0],
    ['08:09', 8, 9],
    ['23:59', 23, 59],
  ])('repeats daily at %s, on a channel that exists', async (time, hour, minute) => {
    await localReminder.schedule(time);
    expect([...scheduled.values()]).toMatchObject([
      { type: 'daily', hour, minute, hasChannel: true },
    ]);
  });

  test('is scheduled once, at the last of three times', async () => {
    for (const time of ['07:00', '12:15', '20:30']) await localReminder.schedule(time);
    expect([...scheduled.values()]).toMatchObject([{ hour: 20, minute: 30 }]);
  });

  test('is gone once cancelled', async () => {
    await localReminder.schedule('19:00');
    await localReminder.cancel();
    expect(scheduled.size).toBe(0);
  });

  test('rejects when the system will not schedule it', async () => {
    system.scheduleNotificationAsync.mockRejectedValue(new Error('Refused'));
    await expect(localReminder.schedule('19:00')).rejects.toThrow('Refused');
  });
});
