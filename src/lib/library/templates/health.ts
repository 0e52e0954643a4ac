import { calculated, choice, level, outOfTen, rating, tally, total, yesNo, type Template } from '../define';
import { energy, mood, pulse, sleep } from './shared';

export const HEALTH: Template[] = [
  {
    id: 'migraine',
    icon: 'thunderstorm',
    name: ['Migraine diary', 'Diario de migrañas'],
    about: [
      'How bad, how long and what set it off: the record a neurologist asks for.',
      'Intensidad, duración y desencadenante: el registro que pide el neurólogo.',
    ],
    keywords: ['headaches migraines', 'jaquecas cefaleas'],
    trackers: {
      pain: outOfTen(['Head pain', 'Dolor de cabeza'], 'thunderstorm', 'red'),
      length: total(['Attack length', 'Duración de la crisis'], 'timer', 'orange', { units: 'h min' }),
      trigger: choice(['Likely trigger', 'Posible desencadenante'], 'flash', 'violet', {
        options: [
          'Stress, Poor sleep, Missed meal, Alcohol, Weather, Hormones, Screens, Not sure',
          'Estrés, Mal sueño, Ayuno, Alcohol, Clima, Hormonas, Pantallas, No lo sé',
        ],
      }),
      aura: yesNo(['Aura', 'Aura'], 'eye', 'indigo'),
      relief: yesNo(['Took a painkiller', 'Analgésico tomado'], 'medkit', 'green'),
      since: calculated(['Days since a migraine', 'Días sin migraña'], 'calendar', 'teal', {
        formula: 'daysSinceYes([pain])',
        units: 'days',
        decimals: 0,
      }),
    },
  },
  {
    id: 'blood-pressure',
    icon: 'heart',
    name: ['Blood pressure', 'Presión arterial'],
    about: [
      'Both numbers and your pulse, in the order your monitor shows them.',
      'Las dos cifras y el pulso, en el orden en que los muestra el tensiómetro.',
    ],
    keywords: ['BP hypertension heart', 'tensión hipertensión corazón'],
    trackers: {
      systolic: level(['Systolic', 'Sistólica'], 'heart', 'red', { units: 'mmhg', range: [40, 300] }),
      diastolic: level(['Diastolic', 'Diastólica'], 'heart', 'blue', { units: 'mmhg', range: [20, 200] }),
      pulse,
      gap: calculated(['Pulse pressure', 'Presión de pulso'], 'analytics', 'violet', {
        formula: '[systolic] - [diastolic]',
        units: 'mmhg',
        decimals: 0,
      }),
    },
  },
  {
    id: 'sleep',
    icon: 'moon',
    name: ['Last night’s sleep', 'El sueño de anoche'],
    about: [
      'Half a minute each morning shows what your good nights have in common.',
      'Medio minuto cada mañana muestra qué tienen en común tus buenas noches.',
    ],
    keywords: ['insomnia bedtime sleeping tired', 'dormir insomnio descanso'],
    trackers: {
      sleep,
      quality: rating(['Sleep quality', 'Calidad del sueño'], 'bed', 'violet'),
      wakings: level(['Times awake', 'Despertares'], 'cloudy-night', 'gray', {
        units: 'times',
        captureStyle: 'stepper',
      }),
      caffeine: yesNo(['Late caffeine', 'Cafeína por la tarde'], 'cafe', 'brown'),
    },
  },
  {
    id: 'blood-sugar',
    icon: 'flask',
    name: ['Blood sugar', 'Glucosa en sangre'],
    about: [
      'A diabetes log: each reading with its moment, carbs and insulin.',
      'Un diario de diabetes: cada lectura con su momento, carbohidratos e insulina.',
    ],
    keywords: ['diabetes glucose', 'diabetes azúcar glucemia'],
    trackers: {
      glucose: level(['Glucose', 'Glucosa'], 'flask', 'red', { units: 'glucose' }),
      moment: choice(['Reading taken', 'Momento de la lectura'], 'time', 'indigo', {
        options: [
          'Fasting, Before a meal, After a meal, Bedtime',
          'En ayunas, Antes de comer, Después de comer, Al acostarme',
        ],
      }),
      carbs: total(['Carbs', 'Carbohidratos'], 'restaurant', 'orange', { units: 'g' }),
      insulin: total(['Insulin', 'Insulina'], 'medkit', 'teal', { units: 'iu' }),
    },
  },
  {
    id: 'sick-day',
    icon: 'thermometer',
    name: ['Sick day', 'Día de malestar'],
    about: [
      'Follow a fever or a flu, and never wonder when the last dose was.',
      'Sigue una fiebre o una gripe, y no dudes de cuándo fue la última dosis.',
    ],
    keywords: ['fever flu cold illness symptoms medicine', 'fiebre gripe resfriado enfermedad síntomas medicina'],
    trackers: {
      temperature: level(['Temperature', 'Temperatura'], 'thermometer', 'red', { units: 'temperature' }),
      symptom: choice(['Worst symptom', 'Peor síntoma'], 'bandage', 'orange', {
        options: [
          'Cough, Sore throat, Congestion, Aches, Nausea, Tiredness',
          'Tos, Dolor de garganta, Congestión, Dolores, Náuseas, Cansancio',
        ],
      }),
      doses: tally(['Medicine', 'Medicina'], 'medkit', 'green', { units: 'doses/dosis', usual: 1 }),
      energy,
    },
  },
  {
    id: 'cycle',
    icon: 'flower',
    name: ['Period and cycle', 'Regla y ciclo'],
    about: [
      'Flow, cramps and mood, kept only on your own devices.',
      'Flujo, cólicos y ánimo, guardados solo en tus dispositivos.',
    ],
    keywords: ['menstruation PMS', 'menstruación periodo'],
    trackers: {
      started: yesNo(['Period started', 'Empezó la regla'], 'flower', 'pink'),
      flow: choice(['Flow', 'Flujo'], 'water', 'red', {
        options: ['None, Spotting, Light, Medium, Heavy', 'Nada, Manchado, Ligero, Medio, Abundante'],
      }),
      cramps: outOfTen(['Cramps', 'Cólicos'], 'flash', 'orange'),
      mood,
      since: calculated(['Days since period began', 'Días desde la regla'], 'calendar', 'violet', {
        formula: 'daysSinceYes([started])',
        units: 'days',
        decimals: 0,
      }),
    },
  },
  {
    id: 'asthma',
    icon: 'leaf',
    name: ['Asthma and allergies', 'Asma y alergias'],
    about: [
      'Peak flow and inhaler use, so you see a bad week coming.',
      'Flujo espiratorio y uso del inhalador, para ver venir una mala semana.',
    ],
    keywords: ['allergy hay fever breathing pollen', 'alergia respiración polen'],
    trackers: {
      peak: level(['Peak flow', 'Flujo máximo'], 'speedometer', 'sky', { unitId: 'lmin', range: [0, 900], step: 10 }),
      puffs: tally(['Rescue inhaler', 'Inhalador de rescate'], 'medkit', 'blue', { units: 'puffs' }),
      allergy: outOfTen(['Allergy symptoms', 'Síntomas de alergia'], 'leaf', 'green'),
      woken: yesNo(['Woken by coughing', 'Tos nocturna'], 'cloudy-night', 'indigo'),
    },
  },
];
