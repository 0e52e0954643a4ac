import { calculated, choice, level, meter, minutes, note, rating, total, yesNo, type Template } from '../define';

export const HOME: Template[] = [
  {
    id: 'baby',
    icon: 'balloon',
    name: ['Baby care', 'Cuidado del bebé'],
    about: [
      'Feeds, diapers and naps with one thumb, at three in the morning.',
      'Tomas, pañales y siestas con un solo dedo, a las tres de la mañana.',
    ],
    keywords: ['newborn breastfeeding nappies diapers', 'recién nacido lactancia biberón pañales'],
    trackers: {
      nursing: minutes(['Nursing', 'Pecho'], 'heart', 'pink'),
      bottle: total(['Bottle', 'Biberón'], 'water', 'sky', { units: 'bottle' }),
      diaper: choice(['Diaper', 'Pañal'], 'shirt', 'teal', { options: ['Wet, Dirty, Both', 'Pipí, Caca, Ambos'] }),
      nap: minutes(['Nap', 'Siesta'], 'moon', 'indigo'),
    },
  },
  {
    id: 'growth',
    icon: 'resize',
    name: ['Growing up', 'Crecimiento'],
    about: [
      'Your child’s height, weight and firsts: the marks on the door frame.',
      'La altura, el peso y las primeras veces de tu peque: las marcas de la puerta.',
    ],
    keywords: ['children kids growth', 'niños hijos'],
    trackers: {
      height: level(['Child’s height', 'Altura del peque'], 'resize', 'green', { units: 'length' }),
      weight: level(['Child’s weight', 'Peso del peque'], 'scale', 'violet', { units: 'weight' }),
      milestone: note(['Milestone', 'Nuevo logro'], 'star', 'orange'),
    },
  },
  {
    id: 'pet',
    icon: 'paw',
    name: ['Pet care', 'Cuidado de la mascota'],
    about: [
      'Walks, appetite and medicine for a dog or cat, ready for the vet’s questions.',
      'Paseos, apetito y medicinas de tu perro o gato, a mano para el veterinario.',
    ],
    keywords: ['dog cat vet', 'perro gato veterinario'],
    trackers: {
      walk: minutes(['Walk and play', 'Paseo y juego'], 'paw', 'brown'),
      appetite: choice(['Pet’s appetite', 'Apetito de la mascota'], 'fish', 'sky', {
        options: ['Ate it all, Left some, Didn’t eat', 'Comió todo, Dejó algo, No comió'],
      }),
      medicine: yesNo(['Pet’s medicine', 'Medicina de la mascota'], 'medkit', 'green'),
    },
  },
  {
    id: 'garden',
    icon: 'leaf',
    name: ['Garden', 'Huerto y jardín'],
    about: [
      'Watering, rain and harvest, to compare with next season.',
      'Riego, lluvia y cosecha, para comparar con la próxima temporada.',
    ],
    keywords: ['plants gardening watering', 'plantas jardinería regar'],
    trackers: {
      watered: yesNo(['Watered', 'Riego'], 'water', 'sky'),
      rain: total(['Rainfall', 'Lluvia'], 'rainy', 'indigo', { units: 'rain mm in' }),
      harvest: total(['Harvest', 'Cosecha'], 'nutrition', 'orange', { units: 'weight' }),
      health: rating(['Plant health', 'Salud de las plantas'], 'leaf', 'green'),
      since: calculated(['Days since watering', 'Días sin regar'], 'calendar', 'teal', {
        formula: 'daysSinceYes([watered])',
        units: 'days',
        decimals: 0,
      }),
    },
  },
  {
    id: 'meters',
    icon: 'home',
    name: ['Utility meters', 'Contadores de casa'],
    about: [
      'Copy the dials once a week, and know your usage before the bill does.',
      'Copia las lecturas cada semana y conoce tu consumo antes de la factura.',
    ],
    keywords: ['bills power energy', 'facturas luz consumo medidores'],
    trackers: {
      electricity: meter(['Electricity meter', 'Contador de luz'], 'flash', 'yellow', { units: 'kwh' }),
      gas: meter(['Gas meter', 'Contador de gas'], 'flame', 'orange', { units: 'piped kwh therms' }),
      water: meter(['Water meter', 'Contador de agua'], 'water', 'sky', { units: 'piped gal l' }),
    },
  },
];
