import type { Topic } from '../types';

/** Plants, the garden and the weather. */
export const OUTDOORS: Topic[] = [
  {
    look: ['leaf', 'green'],
    metrics: 'done count min',
    en: `watering, water plant, water garden, water lawn, water orchid, fertilizer, fertiliser, fertilizing, weeding,
      pruning, misting, repotting, water plants, water flowers, water houseplants, water tomatoes, water orchids,
      water succulents, water seedlings, water herbs`,
    es: 'regar, riego, abono, abonar, fertilizante, poda, fumigar',
  },
  {
    look: ['leaf', 'green'],
    metrics: 'done count length',
    traits: ['owner'],
    en: `plant, plants, houseplant, houseplants, lawn, grass, monstera, orchid, orchids, succulent, succulents, cactus,
      fern, bonsai, basil, sunflower, greenhouse, soil`,
    es: `planta, plantas, cesped, pasto, orquidea, orquideas, suculentas, macetas, albahaca, girasol, invernadero,
      tierra`,
  },
  {
    look: ['leaf', 'green'],
    metrics: 'min done money',
    en: 'garden, gardening, yard, yard work, yardwork, allotment',
    es: 'jardin, jardineria, huerto, huerta',
  },
  {
    look: ['leaf', 'green'],
    metrics: 'weight:sum count done',
    en: 'harvest, compost, honey, crop',
    es: 'cosecha, composta, miel, aceituna',
  },
  {
    look: ['rainy', 'sky'],
    metrics: 'rain:sum done',
    traits: ['typed'],
    en: 'rain, rainfall, snow, snowfall, precipitation, rain gauge, 🌧',
    es: 'lluvia, lluvias, nieve, precipitacion, precipitaciones, pluviometro',
  },
  {
    look: ['sunny', 'yellow'],
    metrics: 'choice temperature note',
    options: { en: 'Sunny, Cloudy, Rainy, Stormy, Snowy', es: 'Soleado, Nublado, Lluvia, Tormenta, Nieve' },
    en: 'weather, sky',
    es: 'clima, cielo, tiempo que hace, tiempo hace, tiempo atmosferico, meteo',
  },
  {
    look: ['thermometer', 'red'],
    metrics: 'temperature',
    en: 'daily high, daily low, overnight low',
    es: 'maxima, minima',
  },
  {
    look: ['earth', 'sky'],
    metrics: 'choice note',
    options: { en: 'North, East, South, West', es: 'Norte, Este, Sur, Oeste' },
    en: 'wind direction',
    es: 'direccion del viento',
  },
  {
    look: ['moon', 'indigo'],
    metrics: 'choice note',
    options: { en: 'New, Waxing, Full, Waning', es: 'Nueva, Creciente, Llena, Menguante' },
    en: 'moon, moon phase',
    es: 'fase lunar, fase de luna',
  },
  {
    look: ['snow', 'sky'],
    metrics: 'done count',
    en: 'frost, storm, thunderstorm, hail, power cut, outage',
    es: 'helada, tormenta, granizo, apagon, corte de luz',
  },
];
