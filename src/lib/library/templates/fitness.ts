import { calculated, choice, level, minutes, tally, total, type Template } from '../define';
import { effort, water } from './shared';

export const FITNESS: Template[] = [
  {
    id: 'workout',
    icon: 'barbell',
    name: ['Workout', 'Entrenamiento'],
    about: [
      'What you did at the gym or at home, for how long, and how hard it felt.',
      'Qué hiciste en el gimnasio o en casa, cuánto tiempo y cuánto te costó.',
    ],
    keywords: ['gym exercise training lifting sport', 'gimnasio pesas deporte'],
    trackers: {
      kind: choice(['Workout type', 'Tipo de ejercicio'], 'barbell', 'blue', {
        options: ['Strength, Cardio, Yoga, Sport, Stretching', 'Fuerza, Cardio, Yoga, Deporte, Estiramientos'],
      }),
      time: minutes(['Workout time', 'Tiempo de ejercicio'], 'timer', 'orange'),
      effort,
    },
  },
  {
    id: 'run',
    icon: 'walk',
    name: ['Run', 'Salir a correr'],
    about: [
      'Give the distance and the time. Your pace works itself out.',
      'Anota la distancia y el tiempo. El ritmo se calcula solo.',
    ],
    keywords: ['running jogging marathon', 'running carrera trotar maratón'],
    trackers: {
      distance: total(['Running', 'Carrera'], 'walk', 'orange', { units: 'distance' }),
      time: minutes(['Run time', 'Tiempo de carrera'], 'timer', 'sky', { step: 1 }),
      effort,
      pace: calculated(['Pace', 'Ritmo'], 'speedometer', 'violet', { formula: '[time] / [distance]' }),
    },
  },
  {
    id: 'weigh-in',
    icon: 'scale',
    name: ['Weigh-in', 'Peso y medidas'],
    about: [
      'Weight, waist and body fat together say more than the scale alone.',
      'Peso, cintura y grasa corporal dicen juntos más que la báscula sola.',
    ],
    keywords: ['weight loss diet scale BMI', 'adelgazar dieta báscula IMC'],
    trackers: {
      weight: level(['Weight', 'Peso'], 'scale', 'violet', { units: 'weight' }),
      waist: level(['Waist', 'Cintura'], 'resize', 'teal', { units: 'length' }),
      fat: level(['Body fat', 'Grasa corporal'], 'body', 'orange', { units: '%', range: [0, 100], step: 0.1 }),
    },
  },
  {
    id: 'eating',
    icon: 'nutrition',
    name: ['Eating well', 'Comer bien'],
    about: [
      'The parts of a diet that matter most, with no calorie counting.',
      'Lo que más importa de una dieta, sin contar calorías.',
    ],
    keywords: ['diet nutrition meals calories hydration', 'dieta nutrición alimentación calorías hidratación'],
    trackers: {
      water,
      produce: tally(['Fruit and vegetables', 'Frutas y verduras'], 'nutrition', 'green', {
        units: 'servings/raciones',
      }),
      protein: total(['Protein', 'Proteína'], 'egg', 'brown', { units: 'g' }),
      alcohol: tally(['Alcohol', 'Alcohol'], 'wine', 'pink', { units: 'drinks' }),
    },
  },
];
