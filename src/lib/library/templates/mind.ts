import { DAILY } from '@/lib/goals/schedule';

import { choice, color, minutes, money, note, outOfTen, rating, yesNo, type Template } from '../define';
import { energy, mood, stress } from './shared';

export const MIND: Template[] = [
  {
    id: 'mood',
    icon: 'happy',
    name: ['Mood check', '¿Cómo estoy?'],
    about: ['A few taps on how you feel, and what is behind it.', 'Unos toques sobre cómo te sientes y a qué se debe.'],
    keywords: ['anxiety depression emotions mental health', 'ansiedad depresión emociones humor salud mental'],
    trackers: {
      mood,
      energy,
      stress,
      cause: choice(['On my mind', 'En qué pienso'], 'bulb', 'violet', {
        options: [
          'Work, Family, Friends, Health, Money, Nothing much',
          'Trabajo, Familia, Amistades, Salud, Dinero, Nada en especial',
        ],
      }),
    },
  },
  {
    id: 'journal',
    icon: 'journal',
    name: ['One-minute journal', 'Diario de un minuto'],
    about: [
      'End the day with a line, a thank-you and a color. A year of them makes a picture.',
      'Cierra el día con una frase, un gracias y un color. En un año forman un cuadro.',
    ],
    keywords: ['diary gratitude journaling', 'gratitud reflexión'],
    trackers: {
      best: note(['Best moment', 'Lo mejor del día'], 'sparkles', 'orange'),
      grateful: note(['Grateful for', 'Doy gracias por'], 'heart', 'pink'),
      color: color(['Color of the day', 'Color del día'], 'color-palette', 'violet'),
    },
  },
  {
    id: 'meditation',
    icon: 'flower',
    name: ['Meditation', 'Meditación'],
    about: [
      'Keep the streak going, and see which practice leaves you calmest.',
      'Mantén la racha y descubre qué práctica te deja más en calma.',
    ],
    keywords: ['mindfulness meditate yoga', 'mindfulness meditar yoga'],
    trackers: {
      time: minutes(['Time meditating', 'Tiempo de meditación'], 'timer', 'violet'),
      practice: choice(['Practice', 'Práctica'], 'flower', 'pink', {
        options: ['Breath, Body scan, Guided, Walking', 'Respiración, Escaneo corporal, Guiada, Caminando'],
      }),
      calm: rating(['Calm afterward', 'Calma al terminar'], 'leaf', 'teal'),
    },
  },
  {
    id: 'quitting',
    icon: 'ban',
    name: ['Quitting a habit', 'Dejar un hábito'],
    about: [
      'Smoking, drinking or anything else: count the clean days and the money kept.',
      'Tabaco, alcohol o lo que sea: cuenta los días sin recaer y el dinero ahorrado.',
    ],
    keywords: ['smoking vaping alcohol drinking sober', 'fumar tabaco alcohol beber adicción'],
    trackers: {
      slipped: yesNo(['Staying free', 'Sin recaer'], 'ban', 'teal', {
        goal: { direction: 'quit', value: 0, unitId: null, per: 'day' },
        schedule: null,
      }),
      craving: outOfTen(['Craving', 'Ganas'], 'flame', 'orange'),
      kept: money(['Money not spent', 'Dinero no gastado'], 'wallet', 'green', { schedule: DAILY }),
    },
  },
];
