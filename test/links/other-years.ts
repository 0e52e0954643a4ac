import { range } from 'd3-array';
import { randomPoisson } from 'd3-random';

import { correlated, DAYS, dice } from './years';

// Years of another make, as a check on the first: nothing in the judgement was set by looking at these.

/** True during spells that begin and end at random, with these mean lengths in days. */
function spells({ random }, on, off) {
  let isOn = random() < on / (on + off);
  return DAYS.map(() => (isOn = isOn ? random() > 1 / on : random() < 1 / off));
}

const wave = (length, phase) => DAYS.map((day) => Math.sin((2 * Math.PI * (day + phase)) / length));

/** Student's t with four degrees of freedom. */
const wild = ({ normal }) => (2 * normal()) / Math.hypot(normal(), normal(), normal(), normal());

/** Seasons, a monthly cycle, a weekday pattern, spells at another level, and noise that lingers for three days. */
function life(roll) {
  const [season, cycle] = [wave(365, roll.between(0, 60)), wave(roll.between(26, 32), roll.between(0, 30))];
  const [ofSeason, ofCycle, ofSpell] = [roll.between(0, 1.2), roll.between(0, 0.6), roll.between(-1.5, 1.5)];
  const weekdays = range(7).map(() => roll.normal() / 2);
  return () => {
    const [spell, shocks] = [spells(roll, 25, 60), range(367).map(() => wild(roll))];
    const lingering = (day) => 0.6 * shocks[day + 2] + 0.3 * shocks[day + 1] + 0.2 * shocks[day];
    return DAYS.map(
      (day) =>
        ofSeason * season[day] +
        ofCycle * cycle[day] +
        ofSpell * Number(spell[day]) +
        weekdays[day % 7] +
        lingering(day),
    );
  };
}

const DAILY = [
  (roll, course) => ({
    entries: course.map((value) => Math.round(120 + 8 * value) * (roll.random() < 0.004 ? 10 : 1)),
  }),
  (_, course) => ({ entries: course.map((value) => Math.max(0, Math.min(10, Math.round(5 + 1.5 * value)))) }),
];

const done = (entries) => ({ blankIsNone: true, entries: entries.map((value) => Number(value) || null) });

const OTHERS = [
  ...DAILY,
  (roll, course) => done(course.map((value) => randomPoisson.source(roll.random)(Math.exp(Math.min(value, 6) / 3))())),
  (roll) => done(spells(roll, 5, 70)),
  (roll) => done(DAYS.map((day) => day % 7 >= 5 && roll.random() < 0.4)),
  (roll) => done(spells(roll, 60, 120).map((keen) => keen && roll.random() < 0.6)),
  (roll, _, due = Math.floor(roll.between(0, 30))) => done(DAYS.map((day) => day % 30 === due && 900)),
  (_, course) => ({ entries: course.map((value, day) => (day % 7 === 0 ? 80 + value : null)) }),
  (roll, course, start = roll.between(200, 335)) => ({
    entries: course.map((value, day) => (day > start ? value : null)),
  }),
];

const year =
  (count) =>
  (seed, correlation = 0) => {
    const roll = dice(seed);
    const away = spells(roll, 4, 35);
    const draws = range(count).map(() => life(roll));
    const courses = draws.map((draw) => draw());
    if (correlation) courses[0] = correlated(courses[1], draws[1](), correlation);
    return courses.map((course, index) => {
      const tracker = roll.oneOf(correlation && index < 2 ? DAILY : OTHERS)(roll, course);
      return { ...tracker, entries: tracker.entries.map((value, day) => (away[day] ? null : value)) };
    });
  };

export const OTHER_YEARS = {
  'seasons, spells and typos': year(10),
  'seasons, spells and typos, 40 trackers': year(40),
};
