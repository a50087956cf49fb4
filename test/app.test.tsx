import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { bank } from '@/content/bank';

import { Root } from '../app/Root';
import { reinstall } from '../dev/reinstall';
import { sampleStudy } from '../dev/sample-study';
import { standIns } from '../dev/stand-ins';
import { saved, wrongIndex } from './saved';

const NOW = Date.parse('2027-01-07T12:00:00-05:00');

const settle = () => act(() => jest.advanceTimersByTimeAsync(400));

async function launch(progress) {
  await reinstall(progress);
  render(<Root services={standIns} />);
  await settle();
}

async function tap(text) {
  fireEvent.press(screen.queryAllByLabelText(text).at(-1) ?? screen.getAllByText(text).at(-1));
  await settle();
}

async function choose(right) {
  const question = bank.find(
    screen.getByTestId(/^question-/).props.testID.replace('question-', ''),
  );
  fireEvent.press(
    screen.getAllByRole('radio')[right ? question.correctIndex : wrongIndex(question)],
  );
  await settle();
}

const sees = (text) => expect(screen.getAllByText(text)[0]).toBeVisible();

/** Android's own button, or the screen's on iOS. */
async function goBack(label) {
  if (Platform.OS === 'ios') return tap(label);
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('a new user reaches a question in two taps and completes a quiz', async () => {
  await launch();
  await tap('Skip');
  await tap('Quick Quiz');
  for (let index = 0; index < 10; index++) {
    await choose(index < 7);
    await tap('Check');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringMatching(index < 7 ? /^Correct/ : /^Incorrect/),
      { queue: true },
    );
    await tap(index < 9 ? 'Next' : 'Finish');
  }
  sees('7 of 10');
  expect(JSON.parse(await AsyncStorage.getItem('attempts'))).toHaveLength(10);
  await tap('Done');
  sees('3 to review');
  sees('1 day streak');
});

test('every tab draws a month of study', async () => {
  await launch(sampleStudy({ answers: 600, days: 30, now: NOW, seed: 1 }));
  sees('21 days to exam');
  for (const [tab, text] of Object.entries({
    Practice: 'Math and verbal',
    Exam: 'Past results',
    Scores: 'Army line scores',
    Progress: 'Accuracy by subtest',
  })) {
    await tap(tab);
    sees(text);
  }
});

test('the system date picker sets the exam date, and offers no day before today', async () => {
  await launch(saved());
  await tap('Set your exam date');
  await tap('Pick a date');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.minimumDate).toEqual(new Date(2027, 0, 7));
  act(() => picker.onValueChange({}, new Date(2027, 0, 19, 23, 30)));
  if (Platform.OS === 'ios') await tap('Done');
  await goBack('Back');
  sees('12 days to exam');
});

test('going back steps through onboarding, and asks before leaving an exam', async () => {
  await launch(saved({ onboarded: false, unlocked: true }));
  await tap('Continue');
  await goBack('Back');
  sees('Welcome to Muster');
  for (const text of ['Skip', 'Exam', 'Form A', 'Start exam']) await tap(text);
  await choose(true);
  await goBack('Leave');
  await tap('Keep running');
  sees('Form A · 1 of 135 answered');
});

test('a screen that crashes offers a way back, with progress kept', async () => {
  await launch(saved({ examDate: '2027-01-10' }));
  await tap('Practice');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => undefined),
    jest.spyOn(bank, 'inDomain').mockImplementation(() => {
      throw new Error('The bank is broken');
    }),
  ];
  await tap('Word Knowledge');
  spies.forEach((spy) => spy.mockRestore());
  sees('Something went wrong');
  await tap('Back to Home');
  sees('3 days to exam');
});
