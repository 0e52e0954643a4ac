import type { Unit } from '@/lib/units/types';

import { presets } from './define';

const US: Partial<Unit> = { variant: 'us', regions: ['US', 'PR'] };
const UK: Partial<Unit> = { variant: 'uk', regions: ['GB', 'IE', 'CA', 'AU', 'NZ'] };
const METRIC: Partial<Unit> = { variant: 'metric' };

// Smaller measures are taken from the gallon, so that 16 cups are exactly one.
const US_GALLON = 3785.411784;
const UK_GALLON = 4546.09;
const FOOT = 0.3048;
const MILE = 1609.344;
const NAUTICAL_MILE = 1852;
const MM_OF_MERCURY = 133.322387415;

// Sizes are in seconds, meters, grams, milliliters, °C, joules, m/s, pascals, m² and bytes.
// If units share a name, the first is the default unless another one lists the user's region.
export const MEASURES: Unit[] = [
  ...presets('time', [
    ['min', 'min', 'minute', 'minuto', 60, 'mins,m'],
    ['h', 'h', 'hour', 'hora', 3600, 'hr,hrs,hs'],
    ['s', 's', 'second', 'segundo', 1, 'sec,secs,seg'],
    ['ms', 'ms', 'millisecond', 'milisegundo', 0.001],
    ['day', null, 'day', 'día', 86_400, 'd'],
    ['week', null, 'week', 'semana', 604_800, 'wk,wks'],
  ]),
  ...presets('length', [
    ['km', 'km', 'kilometer', 'kilómetro', 1000, 'kilometre,kilometres,kms,k'],
    ['mi', 'mi', 'mile', 'milla', MILE],
    ['m', 'm', 'meter', 'metro', 1, 'metre,metres,mts'],
    ['cm', 'cm', 'centimeter', 'centímetro', 0.01, 'centimetre,centimetres,cms'],
    ['mm', 'mm', 'millimeter', 'milímetro', 0.001, 'millimetre,millimetres'],
    ['ft', 'ft', 'foot|feet', 'pie', FOOT, "'"],
    ['in', 'in', 'inch|inches', 'pulgada', 0.0254, `",'',feet and inches`],
    ['yd', 'yd', 'yard', 'yarda', 0.9144, 'yds'],
    ['nmi', 'nmi', 'nautical mile', 'milla náutica|millas náuticas', NAUTICAL_MILE],
  ]),
  ...presets('mass', [
    ['kg', 'kg', 'kilogram', 'kilogramo', 1000, 'kilo,kilos,kgs'],
    ['lb', 'lb', 'pound', 'libra', 453.59237, 'lbs'],
    ['g', 'g', 'gram', 'gramo', 1, 'gr,grs,gramme,grammes'],
    ['mg', 'mg', 'milligram', 'miligramo', 0.001],
    ['mcg', 'mcg', 'microgram', 'microgramo', 1e-6, 'µg,μg,ug'],
    ['oz', 'oz', 'ounce', 'onza', 28.349523125],
    ['st', 'st', 'stone|stone', 'stone', 6350.29318],
    ['t', 't', 'tonne', 'tonelada', 1e6, 'metric ton,metric tons'],
  ]),
  ...presets('volume', [
    ['ml', 'ml', 'milliliter', 'mililitro', 1, 'millilitre,millilitres,cc,mls'],
    ['l', 'L', 'liter', 'litro', 1000, 'litre,litres,lt,lts,ltr'],
    ['cl', 'cl', 'centiliter', 'centilitro', 10, 'centilitre,centilitres'],
    ['dl', 'dl', 'deciliter', 'decilitro', 100, 'decilitre,decilitres'],
    ['glass', null, 'glass|glasses', 'vaso', 250],
    ['cup', null, 'cup', 'taza', 250, 'metric cup,metric cups', METRIC],
    ['cup_us', null, 'cup', 'taza', US_GALLON / 16, 'us cup,us cups', US],
    ['cup_uk', null, 'cup', 'taza', UK_GALLON / 16, 'uk cup,uk cups,imperial cup,imperial cups', { variant: 'uk' }],
    [
      'floz_us',
      'fl oz',
      'fluid ounce',
      'onza líquida|onzas líquidas',
      US_GALLON / 128,
      'floz,fl. oz,oz,ounce,ounces,onza,onzas,us fl oz',
      US,
    ],
    [
      'floz_uk',
      'fl oz',
      'fluid ounce',
      'onza líquida|onzas líquidas',
      UK_GALLON / 160,
      'floz,fl. oz,oz,ounce,ounces,uk fl oz,imperial fl oz',
      UK,
    ],
    ['pint_us', null, 'pint', 'pinta', US_GALLON / 8, 'pt,us pint,us pints', US],
    ['pint_uk', null, 'pint', 'pinta', UK_GALLON / 8, 'pt,uk pint,uk pints,imperial pint,imperial pints', UK],
    ['quart_us', 'qt', 'quart', 'cuarto de galón|cuartos de galón', US_GALLON / 4, 'us qt,us quart,us quarts', US],
    [
      'quart_uk',
      'qt',
      'quart',
      'cuarto de galón|cuartos de galón',
      UK_GALLON / 4,
      'uk qt,uk quart,uk quarts,imperial quarts',
      UK,
    ],
    ['gal_us', 'gal', 'gallon', 'galón|galones', US_GALLON, 'gals,us gal,us gallon,us gallons', US],
    [
      'gal_uk',
      'gal',
      'gallon',
      'galón|galones',
      UK_GALLON,
      'gals,uk gal,uk gallon,uk gallons,imp gal,imperial gallon,imperial gallons',
      UK,
    ],
    ['tsp', 'tsp', 'teaspoon', 'cucharadita', 5, 'cdta,metric tsp', METRIC],
    ['tsp_us', 'tsp', 'teaspoon', 'cucharadita', US_GALLON / 768, 'us tsp', US],
    ['tbsp', 'tbsp', 'tablespoon', 'cucharada', 15, 'cda,metric tbsp', METRIC],
    ['tbsp_us', 'tbsp', 'tablespoon', 'cucharada', US_GALLON / 256, 'us tbsp', US],
    ['m3', 'm³', 'cubic meter', 'metro cúbico|metros cúbicos', 1e6, 'm3,cubic metre,cubic metres'],
    ['ft3', 'ft³', 'cubic foot|cubic feet', 'pie cúbico|pies cúbicos', 28_316.846592, 'ft3,cu ft'],
  ]),
  ...presets('temperature', [
    [
      'celsius',
      '°C',
      'degree Celsius|degrees Celsius',
      'grado Celsius|grados Celsius',
      1,
      'c,℃,celsius,centigrade,centígrados,grados centígrados,degrees c,degrees,grados,°',
    ],
    [
      'fahrenheit',
      '°F',
      'degree Fahrenheit|degrees Fahrenheit',
      'grado Fahrenheit|grados Fahrenheit',
      5 / 9,
      'f,℉,fahrenheit,farenheit,degrees f,degrees,grados,°',
      { offset: -160 / 9, regions: ['US', 'PR'] },
    ],
    ['kelvin', 'K', 'kelvin', 'kelvin|kelvin', 1, '', { offset: -273.15 }],
  ]),
  ...presets('energy', [
    ['kcal', 'kcal', 'calorie', 'caloría', 4184, 'cal,cals,kcals,kilocalorie,kilocalories,kilocaloría,kilocalorías'],
    ['kj', 'kJ', 'kilojoule', 'kilojulio', 1000],
    ['j', 'J', 'joule', 'julio', 1],
    ['kwh', 'kWh', 'kilowatt-hour', 'kilovatio hora|kilovatios hora', 3.6e6, 'kilowatt hour,kilowatt hours'],
    ['wh', 'Wh', 'watt-hour', 'vatio hora|vatios hora', 3600, 'watt hour,watt hours'],
    ['mwh', 'MWh', 'megawatt-hour', 'megavatio hora|megavatios hora', 3.6e9],
    ['btu', 'BTU', 'British thermal unit', 'unidad térmica británica|unidades térmicas británicas', 1055.05585262],
    ['therm', null, 'therm', 'therm', 105_505_585.262],
  ]),
  ...presets('speed', [
    [
      'kmh',
      'km/h',
      'kilometer per hour|kilometers per hour',
      'kilómetro por hora|kilómetros por hora',
      1000 / 3600,
      'kph,kmh',
    ],
    ['mph', 'mph', 'mile per hour|miles per hour', 'milla por hora|millas por hora', MILE / 3600, 'mi/h'],
    ['mps', 'm/s', 'meter per second|meters per second', 'metro por segundo|metros por segundo', 1],
    ['knot', 'kn', 'knot', 'nudo', NAUTICAL_MILE / 3600, 'kt,kts'],
  ]),
  ...presets('pressure', [
    [
      'mmhg',
      'mmHg',
      'millimeter of mercury|millimeters of mercury',
      'milímetro de mercurio|milímetros de mercurio',
      MM_OF_MERCURY,
      'mm hg',
    ],
    [
      'inhg',
      'inHg',
      'inch of mercury|inches of mercury',
      'pulgada de mercurio|pulgadas de mercurio',
      MM_OF_MERCURY * 25.4,
    ],
    ['hpa', 'hPa', 'hectopascal', 'hectopascal|hectopascales', 100, 'mbar,millibar,millibars,milibares'],
    ['kpa', 'kPa', 'kilopascal', 'kilopascal|kilopascales', 1000],
    ['bar', 'bar', 'bar|bar', 'bar|bares', 100_000],
    [
      'psi',
      'psi',
      'pound per square inch|pounds per square inch',
      'libra por pulgada cuadrada|libras por pulgada cuadrada',
      6894.757293168362,
    ],
    ['atm', 'atm', 'atmosphere', 'atmósfera', 101_325],
  ]),
  ...presets('area', [
    ['m2', 'm²', 'square meter', 'metro cuadrado|metros cuadrados', 1, 'm2,sqm,square metre,square metres'],
    ['ft2', 'ft²', 'square foot|square feet', 'pie cuadrado|pies cuadrados', FOOT ** 2, 'ft2,sq ft,sqft'],
    ['ha', 'ha', 'hectare', 'hectárea', 10_000],
    ['acre', null, 'acre', 'acre', 4046.8564224],
  ]),
  ...presets('data', [
    ['gb', 'GB', 'gigabyte', 'gigabyte', 1e9, 'gigs,giga,gigas'],
    ['mb', 'MB', 'megabyte', 'megabyte', 1e6, 'megas'],
    ['kb', 'kB', 'kilobyte', 'kilobyte', 1000],
    ['tb', 'TB', 'terabyte', 'terabyte', 1e12, 'teras'],
    ['gib', 'GiB', 'gibibyte', 'gibibyte', 2 ** 30],
    [
      'mbps',
      'Mbps',
      'megabit per second|megabits per second',
      'megabit por segundo|megabits por segundo',
      null,
      'mbit/s',
    ],
  ]),
];
