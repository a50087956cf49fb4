import { bank } from '@/content/bank';
import { topicOf } from '@/content/topics';
import { unique } from '@/lib/lists';
import { AFQT_DOMAINS, DOMAINS, FORM_IDS, TECHNICAL_DOMAINS } from '@/types/content';

import {
  attempt,
  domainsOf,
  draw,
  freeStudy,
  ids,
  NOW,
  paidStudy,
  practiced,
  sitExam,
  takeExam,
} from '../../../test/study';
import { pickDrill, pickPlacement, pickQuiz, pickRehearsal, pickTopicDrill } from './selection';

const AR = bank.inDomain('AR');
const free = DOMAINS.flatMap(bank.inDomain).filter((question) => question.free);
const among = (questions, domains) => questions.filter(({ domain }) => domains.includes(domain));
const inForms = (questions, forms = FORM_IDS) =>
  ids(questions).filter((id) => forms.some((form) => bank.form(form).questionIds.includes(id)));
const after = (right, wrong = []) => ({
  attempts: [
    ...right.map((each) => attempt(each, true)),
    ...wrong.map((each) => attempt(each, false)),
  ],
});

describe('Quick Quiz', () => {
  test.each([
    ['the free pool', freeStudy(), true],
    ['the full bank', paidStudy(), false],
  ])(
    'a first quiz from %s has ten questions, six over all four AFQT subtests',
    (_, study, allFree) => {
      for (let seed = 0; seed < 20; seed++) {
        const quiz = pickQuiz(draw(study, seed));
        expect(quiz).toHaveLength(10);
        expect(among(quiz, AFQT_DOMAINS)).toHaveLength(6);
        expect(domainsOf(quiz)).toEqual(expect.arrayContaining(AFQT_DOMAINS));
        expect(quiz.every((question) => question.free)).toBe(allFree);
      }
    },
  );

  test('mistakes come first, then unseen questions, then the least recently seen', () => {
    const [missed, unseen, ...rest] = among(free, AFQT_DOMAINS);
    const technical = among(free, TECHNICAL_DOMAINS);
    const quiz = pickQuiz(draw(freeStudy(after([...rest, ...technical], [missed]))));
    expect(ids(quiz)).toEqual(ids([missed, unseen, ...rest.slice(0, 4), ...technical.slice(0, 4)]));
  });

  test('a pile of mistakes takes only the slots of its own side', () => {
    const missed = bank.inDomain('GS').slice(0, 12);
    const quiz = pickQuiz(draw(paidStudy(after([], missed))));
    expect(quiz.slice(0, 4)).toEqual(missed.slice(0, 4));
    expect(among(quiz, AFQT_DOMAINS)).toHaveLength(6);
  });

  test('unseen questions go to the subtests with the fewest answers', () => {
    const quiz = pickQuiz(draw(practiced({ AR: [9, 9], MK: [9, 9], WK: [9, 9] })));
    expect(among(quiz, ['PC'])).toHaveLength(6);
  });

  test.each(['AR', 'GS'])('with only %s questions left, the other side borrows them', (only) => {
    const small = { ...bank, inDomain: (domain) => (domain === only ? bank.inDomain(only) : []) };
    expect(domainsOf(pickQuiz({ ...draw(paidStudy()), bank: small }))).toEqual(
      Array(10).fill(only),
    );
  });

  test('none of 1,000 quizzes holds a question twice, though one is missed and bookmarked', () => {
    const bookmarks = [{ questionId: free[0].id, createdAt: NOW }];
    const shared = draw(freeStudy({ ...after([], [free[0]]), bookmarks }));
    const quizzes = Array.from({ length: 1000 }, () => ids(pickQuiz(shared)));
    expect(unique(quizzes.map((quiz) => unique(quiz).length))).toEqual([10]);
    expect(unique(quizzes.map(String)).length).toBeGreaterThan(900);
  });
});

describe('a drill', () => {
  const pick = (study, length, onlyUnseen) =>
    pickDrill({ domains: ['AR'], length, onlyUnseen }, draw(study));

  test('draws mistakes, then unseen questions, then the least recently seen', () => {
    const [missed, unseen, ...rest] = AR;
    expect(ids(pick(paidStudy(after(rest, [missed])), 10))).toEqual(
      ids([missed, unseen, ...rest.slice(0, 8)]),
    );
  });

  test.each([
    ['at most half while other questions remain', 20, 5],
    ['the rest once other questions run out', AR.length - 2, 8],
  ])('gives mistakes %s', (_, missedCount, expected) => {
    const missed = AR.slice(0, missedCount);
    const picked = pick(paidStudy(after([], missed)), 10);
    expect(picked).toHaveLength(10);
    expect(picked.filter((question) => missed.includes(question))).toHaveLength(expected);
  });

  test('with "only unseen" leaves out mistakes too, and can be short or empty', () => {
    const [unseen, missed, ...rest] = AR;
    expect(pick(paidStudy(after(rest, [missed])), 10, true)).toEqual([unseen]);
    expect(pick(paidStudy(after(AR)), 10, true)).toEqual([]);
  });

  test('without the unlock holds only the free questions of its subtest', () => {
    expect(ids(pick(freeStudy(), 20)).sort()).toEqual(ids(among(free, ['AR'])).sort());
  });

  test('keeps the questions of forms not yet taken for last', () => {
    const picked = pick(paidStudy(), AR.length);
    expect(picked).toHaveLength(AR.length);
    expect(inForms(picked.slice(-45))).toHaveLength(45);
  });

  test('over several subtests spreads evenly', () => {
    const picked = pickDrill({ domains: ['AR', 'SI'], length: 10 }, draw(paidStudy()));
    expect(among(picked, ['SI'])).toHaveLength(5);
  });

  test.each([
    ['AR', 'percents', 5],
    ['WK', 'context', 8],
  ])(
    'on the %s topic of %s has %i questions, to last about five minutes',
    (domain, topic, length) => {
      const picked = pickTopicDrill(topicOf({ domain, topic }), draw(paidStudy()));
      expect(picked.map((question) => question.topic)).toEqual(Array(length).fill(topic));
    },
  );

  test('on a topic with few free questions borrows free ones from its subtest', () => {
    const pool = among(free, ['AR']);
    const picked = pickTopicDrill(topicOf(pool[0]), draw(freeStudy()));
    expect(picked[0].topic).toBe(pool[0].topic);
    expect(unique(picked)).toHaveLength(5);
    expect(pool).toEqual(expect.arrayContaining(picked));
  });
});

describe('the placement check', () => {
  test('has the 20 free questions that open estimates, over every subtest in order', () => {
    const picked = pickPlacement(draw(paidStudy()));
    expect(unique(picked)).toHaveLength(20);
    expect(free).toEqual(expect.arrayContaining(picked));
    expect(unique(domainsOf(picked))).toEqual(DOMAINS);
    expect(among(picked, AFQT_DOMAINS)).toHaveLength(12);
  });

  test('prefers unseen questions', () => {
    const pool = among(free, ['AR']);
    const picked = pickPlacement(draw(freeStudy(after(pool.slice(3)))));
    expect(ids(among(picked, ['AR'])).sort()).toEqual(ids(pool.slice(0, 3)).sort());
  });
});

describe('a rehearsal', () => {
  test('has the official order and counts', () => {
    const picked = pickRehearsal(['MK', 'PC'], draw(paidStudy()));
    expect(domainsOf(picked)).toEqual([...Array(10).fill('PC'), ...Array(15).fill('MK')]);
  });

  test('spends neither mistakes nor the forms while other unseen questions remain', () => {
    const picked = pickRehearsal(DOMAINS, draw(takeExam(paidStudy(), { right: () => false })));
    expect(picked).toHaveLength(135);
    expect(inForms(picked)).toEqual([]);
  });
});

test.each(FORM_IDS)('nothing serves a question of Form %s while it is in progress', (formId) => {
  const missed = bank.findAll(bank.form(formId).questionIds);
  const during = draw(sitExam(paidStudy(after([], missed)), { formId, count: 0 }));
  const served = [
    pickQuiz(during),
    pickDrill({ domains: ['AR'], length: AR.length }, during),
    pickTopicDrill(topicOf(missed[0]), during),
    pickRehearsal(DOMAINS, during),
    ...Array.from({ length: 30 }, () => pickPlacement(during)),
  ];
  expect(inForms(served.flat(), [formId])).toEqual([]);
});
