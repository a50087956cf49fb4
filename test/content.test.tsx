import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { bank } from '@/content/bank';
import { findFigure } from '@/content/figures';
import { findLesson } from '@/content/lessons';
import { topicsIn } from '@/content/topics';
import { LessonView } from '@/features/practice/LessonView';
import { Explanation } from '@/features/question/Explanation';
import { QuestionView } from '@/features/question/QuestionView';
import { DOMAINS } from '@/types/content';

import { wrongIndex } from './saved';

/** All the text and spoken labels on screen. */
function words(node = screen.toJSON()) {
  if (Array.isArray(node)) return node.map((child) => words(child)).join('');
  return typeof node === 'string'
    ? node
    : (node.props['aria-label'] ?? '') + words(node.children ?? []);
}

function missingFrom(view, texts) {
  render(<NavigationContainer>{view}</NavigationContainer>);
  const shown = words();
  screen.unmount();
  return texts.filter((text) => text && !shown.includes(text));
}

test.each(DOMAINS)('every %s question shows all of its text and its figure', (domain) => {
  const missing = bank.inDomain(domain).flatMap((question) => {
    const {
      passage,
      stem,
      choices,
      explanation,
      distractorNotes,
      workedSteps = [],
      imageAsset,
    } = question;
    const figure = findFigure(domain, imageAsset);
    const view = (
      <>
        <QuestionView question={question} chosen={wrongIndex(question)} graded />
        <Explanation question={question} chosen={wrongIndex(question)} />
      </>
    );
    const offered = figure?.choices?.map(({ description }) => description) ?? choices;
    return missingFrom(view, [
      passage,
      stem,
      figure?.description,
      ...offered,
      explanation,
      ...distractorNotes,
      ...workedSteps,
    ]);
  });
  expect(missing).toEqual([]);
});

test('every topic has a lesson that shows all of its text', () => {
  const missing = DOMAINS.flatMap(topicsIn).flatMap((topic) => {
    const lesson = findLesson(topic);
    const { idea, facts, example, trap } = lesson;
    return missingFrom(<LessonView topic={topic} lesson={lesson} />, [
      idea,
      ...facts,
      ...Object.values(example).flat(),
      trap,
    ]);
  });
  expect(missing).toEqual([]);
});

test('a question can have five choices', () => {
  const [question] = bank.inDomain('WK');
  render(<QuestionView question={{ ...question, choices: [...question.choices, 'a fifth'] }} />);
  expect(screen.getByRole('radio', { name: 'E. a fifth' })).toBeVisible();
});
