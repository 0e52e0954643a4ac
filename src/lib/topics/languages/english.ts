import { wordSet } from '@/lib/text/word-set';
import { inflect } from '@/lib/units/inflect';

import { isPlural } from './plurals';
import type { Morphology } from './types';

/** Words that are more likely a verb than a noun at the start of a name. Before an article, any word is. */
const VERBS = wordSet(`
  add, air, answer, apply, arrive, ask, attend, avoid, bake, bathe, be, bring, brush, build, buy, call, carry, catch,
  change, charge, check, chew, choose, clean, clear, clip, close, collect, comb, complete, compliment, connect, cook,
  create, cut, declutter, delete, do, donate, draw, dress, drink, dust, eat, edit, empty, enjoy, exfoliate, feed, feel,
  file, fill, find, finish, fix, flip, floss, fold, follow, forget, get, give, go, groom, hang, have, help, hit, hold,
  hoover, hug, keep, kiss, lay, learn, leave, lift, limit, listen, load, lock, look, lose, make, meditate, meet,
  memorize, memorise, miss, mist, moisturize, moisturise, mop, move, mow, open, organise, organize, pack, pay, pick,
  plan, play, practice, practise, pray, prep, prepare, prune, publish, put, reach, read, recite, recycle, reduce,
  refill, reflect, relax, remember, remove, replace, reply, repot, reset, review, ring, rinse, rotate, say, scoop, scrub,
  see, sell, send, set, share, shave, shut, sing, sit, skip, smile, solve, sort, speak, spend, spray, stand, start, stay,
  stick, stop, stretch, study, submit, swap, sweep, switch, take, talk, teach, tell, text, thank, think, throw, tidy,
  touch, trim, try, turn, unload, unplug, update, use, vacuum, visit, walk, wash, watch, wear, wind, wipe, write`);

const IRREGULAR_PASTS = new Map(
  [
    ...wordSet(`
      ate eat, eaten eat, bought buy, brought bring, built build, caught catch, did do, done do, drank drink,
      drunk drink, drew draw, drawn draw, drove drive, driven drive, fed feed, felt feel, flown fly, forgot forget,
      found find, gave give, given give, got get, had have, heard hear, held hold, kept keep, laid lay, learnt learn,
      lost lose, made make, met meet, paid pay, ran run, rode ride, ridden ride, said say, sang sing, saw see, seen see,
      sent send, sewn sew, slept sleep, sold sell, spent spend, spoke speak, spoken speak, stuck stick, swam swim,
      swum swim, swept sweep, taken take, taught teach, threw throw, thrown throw, told tell, took take, went go,
      won win, wore wear, worn wear, written write, wrote write`),
  ].map((pair) => pair.split(' ') as [string, string]),
);

/** After a noun these are participles: "Books read". */
const UNCHANGED_PASTS = wordSet('read, cut, hit, put, shut');

export const ENGLISH: Morphology = {
  headFirst: false,
  articles: wordSet('the, a, an, my, our, your, his, her, their, some, all, any, this, that'),
  links: wordSet(`
    in, on, at, for, with, without, to, from, by, per, before, after, during, since, until, till, while, when, into,
    over, under, about, around, between, and, or, vs, i, we`),
  fillers: wordSet(`
    daily, weekly, monthly, yearly, nightly, today, tonight, yesterday, everyday, every, each, day, week, month, year,
    morning, afternoon, evening, night, overnight, midday, noon, am, pm, weekend, weekends, weekday, weekdays, now,
    total, average, avg, max, min, overall, current, new, last, left, right, high, low, outside, outdoors, outdoor,
    inside, indoors, indoor, log, tracker, tracking, track, record, monitor, history, goal, target, up, down, out, off,
    monday, tuesday, wednesday, thursday, friday, saturday, sunday, mondays, fridays, saturdays, sundays`),
  formOf({ key, opensClause }) {
    if (IRREGULAR_PASTS.has(key) || /..[^e]ed$|^used$/.test(key) || (!opensClause && UNCHANGED_PASTS.has(key)))
      return 'past';
    if (/[aeiouy].*ing$/.test(key)) return 'gerund';
    return isPlural(key) ? 'plural' : 'plain';
  },
  basesOf({ key }, form) {
    if (form === 'plain') return [];
    if (form === 'plural') return [inflect(key, 'en').singular, key.slice(0, -1)];
    const stem = key.replace(/ed$|ing$/, '');
    return [IRREGULAR_PASTS.get(key) ?? stem, `${stem}e`, stem.replace(/(.)\1$/, '$1').replace(/i$/, 'y')];
  },
  isVerb: (key) => VERBS.has(key),
  endings: [
    [/(?:ness|ity|itis|algia|ache|[ae]nc[ey])$/, 'scale done count'],
    [/(?:[aeiouy].*ing|ics|ology|ball)$/, 'min done count'],
  ],
};
