// The rules for judging a day, written the slow and obvious way. It shares no code with the app, and dates are text.

export const plusDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

const weekdayOf = (date: string) => new Date(date).getUTCDay();

export function datesFrom(first: string, last: string) {
  const dates: string[] = [];
  for (let date = first; date <= last; date = plusDays(date, 1)) dates.push(date);
  return dates;
}

/** The date that an instant counts for where it happened. */
export function dateAt(at: number, zone: string, dayStart: number) {
  const [date, time] = new Date(at).toLocaleString('sv', { timeZone: zone }).split(' ');
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes < dayStart ? plusDays(date, -1) : date;
}

function later(date: string, { every, unit }) {
  if (unit !== 'month') return plusDays(date, every * (unit === 'week' ? 7 : 1));
  const [year, month, day] = date.split('-').map(Number);
  const sameDate = Math.min(Date.UTC(year, month - 1 + every, day), Date.UTC(year, month + every, 0));
  return new Date(sameDate).toISOString().slice(0, 10);
}

export function modelOf({ measure, blank, created, today, weekStart, entries, plans, daysOff }) {
  const start = [created, ...entries.map(({ date }) => date)].sort()[0];
  const planOn = (date) => plans.findLast(({ from }) => from <= date);
  const valuesOn = (dates) =>
    entries.filter(({ date }) => dates.includes(date) && date <= today).map(({ value }) => value);
  const isDone = (date) => valuesOn([date]).some((value) => measure !== 'yes' || value === 1);
  const isOff = (date) => daysOff.includes(date);

  function periodAround(date, per) {
    if (per === 'day') return [date];
    if (per === 'month')
      return datesFrom(`${date.slice(0, 8)}01`, plusDays(date, 31)).filter((one) => one.startsWith(date.slice(0, 7)));
    let first = date;
    while (weekdayOf(first) !== weekStart) first = plusDays(first, -1);
    return datesFrom(first, plusDays(first, 6));
  }

  function amountOver(dates, per) {
    const values = valuesOn(dates);
    if (values.length === 0) return blank === 'none' && measure !== 'average' ? 0 : null;
    if (measure === 'yes' && per !== 'day') return dates.filter(isDone).length;
    return values.reduce((a, b) => a + b) / (measure === 'average' ? values.length : 1);
  }

  const least = ({ direction, value }) => (direction === 'atMost' ? -Infinity : value);
  const most = ({ direction, value, upTo }) => (direction === 'atLeast' ? Infinity : (upTo ?? value));
  const meets = (goal, amount) => amount !== null && amount >= least(goal) && amount <= most(goal);

  function wasTheLastTime(date) {
    const { goal } = planOn(date);
    const hasDailyAim = goal?.per === 'day' && ['atLeast', 'between'].includes(goal.direction);
    return hasDailyAim ? valuesOn([date]).length > 0 && meets(goal, amountOver([date], 'day')) : isDone(date);
  }

  function dueDate(date, schedule) {
    const last = datesFrom(start, plusDays(date, -1)).findLast(wasTheLastTime);
    let due = last ? later(last, schedule) : date;
    while (isOff(due)) due = plusDays(due, 1);
    return due;
  }

  function isAsked(date, { goal, schedule }) {
    if (schedule?.every) return wasTheLastTime(date) || dueDate(date, schedule) <= date;
    if (schedule?.weekdays.length) return schedule.weekdays.includes(weekdayOf(date));
    return (!schedule && (goal || measure === 'yes')) || isDone(date);
  }

  /** Paused, skipped and not due all read "off". */
  function verdictOn(date) {
    const { goal, schedule, from } = planOn(date);
    if (goal?.direction === 'quit') {
      if (date < start || date < from) return 'off';
      return valuesOn([date]).some((value) => value > 0) ? 'missed' : date === today ? 'holding' : 'met';
    }
    const dates = periodAround(date, goal?.per ?? 'day');
    const active = dates.filter((one) => one >= start && !isOff(one));
    if (active.length === 0 || (dates.length === 1 && !isAsked(date, planOn(date)))) return 'off';
    const open = dates.length === 1 && schedule?.every && dueDate(date, schedule) < date ? 'overdue' : 'due';
    if (!goal) return isDone(date) ? 'met' : date < today || valuesOn([date]).length > 0 ? 'missed' : open;

    const amount = amountOver(dates, goal.per);
    const isOver = dates.at(-1) < today;
    if (meets(goal, amount)) return goal.direction === 'atMost' && !isOver ? 'holding' : 'met';
    if (!isOver && !(amount > most(goal) && measure !== 'average')) return open;
    if (active.length === dates.length) return 'missed';
    if (active.length * 2 <= dates.length) return 'off';
    const whileActive = amountOver(active, goal.per);
    if (measure === 'average') return meets(goal, whileActive) ? 'off' : 'missed';
    const share = (least(goal) * active.length) / dates.length;
    const isEnough = amount !== null && amount >= (measure === 'yes' ? Math.floor(share) : share);
    return isEnough && !(whileActive > most(goal)) ? 'off' : 'missed';
  }

  /** For a tracker whose goal has kept its period. */
  function streak() {
    const { goal } = planOn(today);
    const isQuit = goal?.direction === 'quit';
    const lastDates = datesFrom(start, today).filter(
      (date) => date === today || periodAround(date, goal?.per ?? 'day').at(-1) === date,
    );
    let [current, best] = [0, 0];
    for (const date of lastDates) {
      const verdict = verdictOn(date);
      if (verdict === 'missed') current = 0;
      else if (isQuit ? date > start : verdict === 'met') current++;
      best = Math.max(best, current);
    }
    return { current, best };
  }

  return { verdictOn, streak };
}
