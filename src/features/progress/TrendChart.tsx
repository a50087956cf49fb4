import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { readinessTrend } from '@/domain/study/history';
import { MIN_ATTEMPTS } from '@/domain/study/readiness';
import { shortDate } from '@/lib/words';
import { useStudy } from '@/store/hooks';
import { useTheme } from '@/theme/use-theme';

import { ChartCard, ChartLabel } from './ChartCard';

const DAYS = 30;
const HEIGHT = 170;
const PLOT = { left: 30, right: 8, top: 8, bottom: HEIGHT - 26 };

const yOf = (readiness: number): number =>
  PLOT.bottom - (readiness / 100) * (PLOT.bottom - PLOT.top);

export function TrendChart(): ReactNode {
  const { tones, line, card } = useTheme();
  const { history, today } = useStudy();
  const days = readinessTrend(history, today, DAYS);
  const points = days.flatMap(({ day, readiness }, index) =>
    readiness === undefined ? [] : { day, readiness, index },
  );
  const [first, last] = [points[0], points.at(-1)];
  const since =
    first && first !== last ? `, from ${first.readiness} on ${shortDate(first.day)}` : '';
  const summary = last
    ? `${last.readiness} today${since}.`
    : `The line starts once you have answered ${MIN_ATTEMPTS} questions.`;

  function draw(width: number): ReactNode {
    const xOf = (index: number): number =>
      PLOT.left + (index / (DAYS - 1)) * (width - PLOT.left - PLOT.right);
    const path = `M${points.map(({ index, readiness }) => `${xOf(index)} ${yOf(readiness)}`).join('L')}`;
    return (
      <>
        {first && (
          <Path d={`${path}V${PLOT.bottom}H${xOf(first.index)}Z`} fill={tones.primary.tint} />
        )}
        {[0, 25, 50, 75, 100].map((level) => (
          <Fragment key={level}>
            <Line
              x1={PLOT.left}
              x2={width - PLOT.right}
              y1={yOf(level)}
              y2={yOf(level)}
              stroke={line}
            />
            <ChartLabel x={PLOT.left - 7} y={yOf(level)} anchor="end">
              {level}
            </ChartLabel>
          </Fragment>
        ))}
        {days.map(
          ({ day }, index) =>
            index % 10 === 0 && (
              <ChartLabel
                key={day}
                x={xOf(index)}
                y={HEIGHT - 9}
                anchor={index === 0 ? 'start' : 'middle'}
              >
                {shortDate(day)}
              </ChartLabel>
            ),
        )}
        <ChartLabel x={width} y={HEIGHT - 9} anchor="end">
          Today
        </ChartLabel>
        {last && (
          <>
            <Path
              d={path}
              fill="none"
              stroke={tones.primary.fill}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={xOf(last.index)}
              cy={yOf(last.readiness)}
              r={5}
              fill={card}
              stroke={tones.primary.fill}
              strokeWidth={3}
            />
          </>
        )}
      </>
    );
  }

  return (
    <ChartCard
      title={`Readiness, last ${DAYS} days`}
      summary={summary}
      height={HEIGHT}
      draw={draw}
    />
  );
}
