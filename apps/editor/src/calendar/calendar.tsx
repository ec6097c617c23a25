import './calendar.css';
import { addDays, localDateSchema } from '@devotional/domain';
import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import type { CalendarDay, PieceSummary } from '../server/contract';
import { useRead } from '../server/queries';
import { IconButton } from '../ui/icon-button';
import { Loaded, Page } from '../ui/page';
import { pieceAddress } from '../ui/piece-row';
import { formatDate, today } from '../ui/wording';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function sourceOf({ key, fromLibrary }: PieceSummary): string {
  if (key.startsWith('date:')) return 'Yours, this date';
  if (key.startsWith('feast:')) return fromLibrary ? 'Movable feast' : 'Yours, movable feast';
  return fromLibrary ? 'Starter library' : 'Yours, every year';
}

function Day({ day: { date, reading, draftKey } }: { day: CalendarDay }): ReactElement {
  const isOurs = reading !== null && !reading.fromLibrary;
  const key = draftKey ?? (isOurs ? reading.key : `date:${date}`);
  return (
    <li style={{ gridColumnStart: new Date(date).getUTCDay() + 1 }}>
      <Link
        className="day"
        to={`${pieceAddress({ kind: 'devotional', key })}?on=${date}`}
        data-ours={isOurs || undefined}
        aria-current={date === today() ? 'date' : undefined}
      >
        <span className="day-date">
          <span className="caption">{formatDate(date, { weekday: 'short' })}</span>
          <span className="day-number">{Number(date.slice(8))}</span>
        </span>
        <span className="day-reading">
          <span className="day-title serif">{reading?.title ?? 'No reading yet'}</span>
          <span className="caption">{reading?.detail}</span>
          {draftKey && (
            <span className="tag" data-tone="gold">
              Draft
            </span>
          )}
          {reading && (
            <span
              className={`day-source ${reading.fromLibrary && reading.key.startsWith('day:') ? 'caption' : 'label'}`}
            >
              {sourceOf(reading)}
            </span>
          )}
        </span>
      </Link>
    </li>
  );
}

export function Calendar(): ReactElement {
  const [search, setSearch] = useSearchParams();
  const first = localDateSchema.safeParse(`${search.get('month')}-01`).data ?? `${today().slice(0, 7)}-01`;
  const nextMonth = addDays(first, 31).slice(0, 7);
  const month = useRead<{ days: CalendarDay[] }>(
    `calendar?from=${first}&to=${addDays(`${nextMonth}-01`, -1)}`,
  );
  return (
    <Page
      title={formatDate(first, { month: 'long', year: 'numeric' })}
      lead="What members will read each day. Open a day to mend it or write your own."
      actions={
        <Group gap="xs">
          <Group gap={0}>
            <IconButton
              icon="left"
              label="Previous month"
              onClick={() => setSearch({ month: addDays(first, -1).slice(0, 7) })}
            />
            <Button variant="subtle" px="xs" onClick={() => setSearch({})}>
              Today
            </Button>
            <IconButton icon="right" label="Next month" onClick={() => setSearch({ month: nextMonth })} />
          </Group>
          <Button
            component={Link}
            to={pieceAddress({ kind: 'devotional', key: `date:${addDays(today(), 1)}` })}
          >
            Write tomorrow’s
          </Button>
        </Group>
      }
    >
      <Loaded query={month}>
        {({ days }) => (
          <div>
            <div className="weekdays caption" aria-hidden>
              {WEEKDAYS.map((name) => (
                <span key={name}>{name}</span>
              ))}
            </div>
            <ol className="month">
              {days.map((day) => (
                <Day key={day.date} day={day} />
              ))}
            </ol>
          </div>
        )}
      </Loaded>
    </Page>
  );
}
