import { calculated, choice, minutes, money, note, rating, tally, total, type Template } from '../define';

const focus = rating(['Focus', 'Concentración'], 'bulb', 'orange');

export const LEARNING: Template[] = [
  {
    id: 'reading',
    icon: 'book',
    name: ['Reading', 'Lectura'],
    about: [
      'Pages and minutes for each sitting with a book, and a line worth keeping.',
      'Páginas y minutos de cada rato con un libro, y una frase para guardar.',
    ],
    keywords: ['books', 'libros leer'],
    trackers: {
      pages: total(['Pages read', 'Páginas leídas'], 'book', 'brown', { units: 'pages' }),
      time: minutes(['Reading time', 'Tiempo de lectura'], 'timer', 'indigo'),
      quote: note(['Worth remembering', 'Para recordar'], 'pencil', 'pink'),
    },
  },
  {
    id: 'study',
    icon: 'school',
    name: ['Study session', 'Sesión de estudio'],
    about: [
      'See the hours add up before an exam, and which way of studying holds you.',
      'Mira cómo suman las horas antes de un examen y qué método te funciona.',
    ],
    keywords: ['school homework exams revision', 'estudiar deberes exámenes oposiciones'],
    trackers: {
      time: minutes(['Study time', 'Tiempo de estudio'], 'school', 'blue'),
      method: choice(['Study method', 'Método de estudio'], 'list', 'violet', {
        options: ['Reading, Exercises, Flashcards, Class', 'Lectura, Ejercicios, Tarjetas, Clase'],
      }),
      focus,
    },
  },
  {
    id: 'language',
    icon: 'language',
    name: ['Language practice', 'Práctica de idiomas'],
    about: [
      'Daily minutes, new words, and the skill you keep putting off.',
      'Minutos diarios, palabras nuevas y la destreza que siempre dejas para luego.',
    ],
    keywords: ['vocabulary Spanish English', 'vocabulario inglés'],
    trackers: {
      time: minutes(['Language time', 'Tiempo de idioma'], 'language', 'teal'),
      words: tally(['New words', 'Palabras nuevas'], 'chatbubbles', 'pink', { units: 'words', step: 1 }),
      skill: choice(['Skill practiced', 'Destreza'], 'headset', 'indigo', {
        options: ['Listening, Speaking, Reading, Writing', 'Escuchar, Hablar, Leer, Escribir'],
      }),
    },
  },
  {
    id: 'writing',
    icon: 'pencil',
    name: ['Writing', 'Escritura'],
    about: [
      'A novel or a thesis gets done one word count at a time.',
      'Una novela o una tesis se termina palabra a palabra.',
    ],
    keywords: ['novel thesis word count', 'escribir novela tesis'],
    trackers: {
      words: total(['Words written', 'Palabras escritas'], 'pencil', 'violet', { units: 'words' }),
      time: minutes(['Writing time', 'Tiempo de escritura'], 'timer', 'sky'),
      focus,
    },
  },
  {
    id: 'shift',
    icon: 'briefcase',
    name: ['Shift or gig', 'Turno o encargo'],
    about: [
      'Hours, pay and tips, and what an hour of your work really earns.',
      'Horas, paga y propinas, y lo que ganas de verdad por hora de trabajo.',
    ],
    keywords: ['job hours wages freelance', 'empleo horas sueldo autónomo'],
    trackers: {
      hours: total(['Hours worked', 'Horas trabajadas'], 'briefcase', 'blue', { units: 'h' }),
      earned: money(['Earned, with tips', 'Ganado, con propinas'], 'cash', 'green'),
      hourly: calculated(['Hourly earnings', 'Ganancia por hora'], 'trending-up', 'teal', {
        formula: '[earned] / [hours]',
      }),
    },
  },
  {
    id: 'music',
    icon: 'musical-notes',
    name: ['Music practice', 'Práctica musical'],
    about: [
      'Time at the piano or guitar, and the tempo creeping up.',
      'El tiempo al piano o a la guitarra, y el tempo que va subiendo.',
    ],
    keywords: ['instrument piano guitar', 'instrumento piano guitarra música'],
    trackers: {
      time: minutes(['Practice time', 'Tiempo de ensayo'], 'musical-notes', 'pink'),
      tempo: total(['Tempo', 'Tempo'], 'speedometer', 'indigo', { units: 'bpm', aggregation: 'avg', step: 2 }),
      piece: note(['Piece', 'Pieza'], 'journal', 'brown'),
    },
  },
];
