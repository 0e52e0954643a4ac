// Trackers that several templates have. They keep one name, so a second template offers to reuse them.

import { level, outOfTen, rating, tally } from '../define';

export const mood = rating(['Mood', 'Ánimo'], 'happy', 'teal');
export const energy = rating(['Energy', 'Energía'], 'flash', 'orange');
export const stress = outOfTen(['Stress', 'Estrés'], 'thunderstorm', 'red');
export const effort = outOfTen(['Effort', 'Esfuerzo'], 'flame', 'red');
export const sleep = level(['Sleep', 'Sueño'], 'moon', 'indigo', { units: 'h', captureStyle: 'stepper' });
export const water = tally(['Water', 'Agua'], 'water', 'sky', { units: 'drink' });
export const pulse = level(['Pulse', 'Pulso'], 'pulse', 'pink', { units: 'bpm', range: [20, 250] });
