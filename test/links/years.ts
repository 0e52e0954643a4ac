import { deviation, mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

// Made-up years of tracking. A tracker is `{ entries, blankIsNone }`, with a number or null for each day.

export const DAYS = range(365);

export function dice(seed) {
  // Neighbouring seeds would otherwise start alike.
  const random = randomLcg(Math.abs(Math.sin(seed + 1) * 1e4) % 1);
  return {
    random,
    normal: randomNormal.source(random)(),
    between: (low, high) => low + random() * (high - low),
    oneOf: (items) => items[Math.floor(random() * items.length)],
  };
}

function standard(values) {
  const [middle, spread] = [mean(values), deviation(values)];
  return values.map((value) => (value - middle) / spread);
}

/** Each day keeps this share of the day before. With 1 it is a random walk. */
function carried(shocks, share) {
  let level = 0;
  const scale = share < 1 ? Math.sqrt(1 - share ** 2) : Math.sqrt(6 / DAYS.length);
  return shocks.map((shock) => scale * (level = share * level + shock));
}

const noise = ({ normal }) => DAYS.map(() => normal());
const added = (...parts) =>
  DAYS.map((day) => parts.reduce((total, [weight, values]) => total + weight * values[day], 0));
export const correlated = (course, other, correlation) =>
  added([correlation, course], [Math.sqrt(1 - correlation ** 2), other]);
const weekends = DAYS.map((day) => Number(day % 7 >= 5));

/** Each picks a tracker's habits, and gives a function that draws a year's course with them. */
const COURSES = {
  independent: (roll) => () => noise(roll),
  mild: (roll) => () => carried(noise(roll), 0.5),
  drift(roll) {
    const [jitter, slope] = [roll.between(0.2, 2), roll.between(-3, 3)];
    return roll.oneOf([
      () => carried(noise(roll), 1),
      () => carried(noise(roll), 0.95),
      () => added([1, carried(noise(roll), 1)], [jitter, noise(roll)]),
      () => added([slope, standard(DAYS)], [1, noise(roll)]),
    ]);
  },
  weekly(roll) {
    const lift = roll.between(1, 3);
    return () => added([lift, weekends], [1, carried(noise(roll), 0.3)]);
  },
  mixed(roll) {
    const [drift, lift, share] = [roll.between(0, 1), roll.between(-1.5, 1.5), roll.between(0, 0.7)];
    return () => added([drift, carried(noise(roll), 1)], [lift, weekends], [1, carried(noise(roll), share)]);
  },
};

const above = (course, share) => {
  const bar = [...course].sort((a, b) => b - a)[Math.round(share * course.length)];
  return course.map((value) => (value > bar ? 1 : null));
};

/** How a course is written down. */
const FORMS = {
  measurement: (_, course) => ({ entries: course.map((value) => Math.round(7000 + 200 * value) / 100) }),
  rating: (_, course) => ({ entries: course.map((value) => Math.max(1, Math.min(5, Math.round(3.2 + value)))) }),
  total: (_, course) => ({ blankIsNone: true, entries: course.map((value) => Math.round(8000 * Math.exp(value / 3))) }),
  habit: (roll, course) => ({ blankIsNone: true, entries: above(course, roll.between(0.15, 0.7)) }),
  rare: (roll, course) => ({ blankIsNone: true, entries: above(course, roll.between(0.015, 0.08)) }),
  spending: (roll, course) => ({
    blankIsNone: true,
    entries: above(course, roll.between(0.1, 0.6)).map((spent) => spent && Math.exp(3 + 1.2 * roll.normal())),
  }),
};

/** Weeks away from the app, days on which nothing was logged, and entries that were forgotten. */
function withGaps(roll, trackers) {
  const [away, length] = [roll.between(0, 340), roll.between(7, 30)];
  const absent = DAYS.map((day) => (day >= away && day < away + length) || roll.random() < 0.05);
  return trackers.map((tracker) => ({
    ...tracker,
    entries: tracker.entries.map((value, day) => (absent[day] || roll.random() < 0.07 ? null : value)),
  }));
}

const ALL_FORMS = Object.keys(FORMS);

function year({ course, forms = ['measurement'], linked = forms, count = 10, gaps = false }) {
  return (seed, correlation = 0) => {
    const roll = dice(seed);
    const draws = range(count).map(() => COURSES[course](roll));
    const courses = draws.map((draw) => draw());
    if (correlation) courses[0] = correlated(courses[1], draws[1](), correlation);
    const trackers = courses.map((own, index) =>
      FORMS[roll.oneOf(correlation && index < 2 ? linked : forms)](roll, standard(own)),
    );
    return gaps ? withGaps(roll, trackers) : trackers;
  };
}

const everything = { course: 'mixed', forms: ALL_FORMS, linked: ['measurement', 'rating', 'total'], gaps: true };

/** Each gives a year's trackers for a seed. With a correlation, the courses of the first two have it. */
export const YEARS = {
  'independent days': year({ course: 'independent' }),
  'each day like the last': year({ course: 'mild' }),
  drift: year({ course: 'drift' }),
  'drift, two trackers': year({ course: 'drift', count: 2 }),
  'weekly rhythm': year({ course: 'weekly' }),
  'drift and gaps': year({ course: 'drift', gaps: true }),
  'rare events': year({ course: 'mixed', forms: ['rare', 'rare', 'rare', 'rating'], linked: ['rating'] }),
  'habits alone': year({ course: 'weekly', forms: ['habit', 'spending'], linked: ['total'], count: 3 }),
  'all of these': year(everything),
  'all of these, 80 trackers': year({ ...everything, count: 80 }),
};
