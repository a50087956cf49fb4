import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { Fragment, type ReactNode } from 'react';
import { Rect, Text as SvgText } from 'react-native-svg';

import { shiftDay } from '@/domain/study/days';
import { count, shortDate } from '@/lib/words';
import { useStudy } from '@/store/hooks';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { ChartCard, ChartLabel } from './ChartCard';
import { useStreak } from './use-streak';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const WEEKS = 5;
const HEAD = 20;
const ROW = 38;
const GAP = 6;

export function StreakCalendar(): ReactNode {
  const { tones, sunken, muted, text } = useTheme();
  const { history, today } = useStudy();
  const streak = useStreak();
  const length = (WEEKS - 1) * WEEKDAYS.length + getDay(parseISO(today)) + 1;
  const firstDay = shiftDay(today, 1 - length);
  const days = Array.from({ length }, (_, index) => shiftDay(firstDay, index));
  const studied = days.filter((day) => history.answersByDay[day]);
  const summary =
    studied.length > 0
      ? `${count(streak, 'day')} in a row, and ${studied.length} in all since ${shortDate(firstDay)}.`
      : 'Answer one question to count the day.';

  function draw(width: number): ReactNode {
    const column = width / WEEKDAYS.length;
    return (
      <>
        {WEEKDAYS.map((name, index) => (
          <ChartLabel key={name} x={(index + 0.5) * column} y={8} anchor="middle">
            {name}
          </ChartLabel>
        ))}
        {days.map((day, index) => {
          const x = (index % WEEKDAYS.length) * column;
          const y = HEAD + Math.floor(index / WEEKDAYS.length) * ROW;
          const done = studied.includes(day);
          return (
            <Fragment key={day}>
              <Rect
                x={x + GAP / 2}
                y={y + GAP / 2}
                width={column - GAP}
                height={ROW - GAP}
                rx={10}
                fill={done ? tones.primary.fill : sunken}
                stroke={day === today ? text : 'none'}
                strokeWidth={2.5}
              />
              <SvgText
                x={x + column / 2}
                y={y + ROW / 2 + 5}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={14}
                fill={done ? tones.primary.on : muted}
              >
                {Number(day.slice(-2))}
              </SvgText>
            </Fragment>
          );
        })}
      </>
    );
  }

  return <ChartCard title="Streak" summary={summary} height={HEAD + WEEKS * ROW} draw={draw} />;
}
