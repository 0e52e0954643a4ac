import {
  convert,
  type Area,
  type Data,
  type Energy,
  type Length,
  type Mass,
  type Pressure,
  type Time,
  type Volume,
} from 'convert';

import type { Unit } from '@/lib/units/types';

import { presets } from './define';

const meters = (unit: Length): number => convert(1, unit).to('m');
const grams = (unit: Mass): number => convert(1, unit).to('g');
const millilitres = (unit: Volume): number => convert(1, unit).to('mL');
const seconds = (unit: Time): number => convert(1, unit).to('s');
const joules = (unit: Energy): number => convert(1, unit).to('J');
const pascals = (unit: Pressure): number => convert(1, unit).to('Pa');
const squareMeters = (unit: Area): number => convert(1, unit).to('m2');
const bytes = (unit: Data): number => convert(1, unit).to('B');

const US: Partial<Unit> = { variant: 'us', regions: ['US', 'PR'] };
const UK: Partial<Unit> = { variant: 'uk', regions: ['GB', 'IE', 'CA', 'AU', 'NZ'] };
const METRIC: Partial<Unit> = { variant: 'metric' };

// Smaller measures are taken from the gallon, so that 16 cups are exactly one.
const US_GALLON = millilitres('gallon');
const UK_GALLON = millilitres('imperial gallon');
const MM_OF_MERCURY = 133.322387415;

// If units share a name, the first is the default unless another one lists the user's region.
export const MEASURES: Unit[] = [
  ...presets('time', [
    ['min', 'min', 'minute', 'minuto', seconds('min'), 'mins,m'],
    ['h', 'h', 'hour', 'hora', seconds('h'), 'hr,hrs,hs'],
    ['s', 's', 'second', 'segundo', 1, 'sec,secs,seg'],
    ['ms', 'ms', 'millisecond', 'milisegundo', seconds('ms')],
    ['day', null, 'day', 'día', seconds('day'), 'd'],
    ['week', null, 'week', 'semana', seconds('week'), 'wk,wks'],
  ]),
  ...presets('length', [
    ['km', 'km', 'kilometer', 'kilómetro', meters('km'), 'kilometre,kilometres,kms,k'],
    ['mi', 'mi', 'mile', 'milla', meters('mi')],
    ['m', 'm', 'meter', 'metro', 1, 'metre,metres,mts'],
    ['cm', 'cm', 'centimeter', 'centímetro', meters('cm'), 'centimetre,centimetres,cms'],
    ['mm', 'mm', 'millimeter', 'milímetro', meters('mm'), 'millimetre,millimetres'],
    ['ft', 'ft', 'foot|feet', 'pie', meters('ft'), "'"],
    ['in', 'in', 'inch|inches', 'pulgada', meters('in'), `",'',feet and inches`],
    ['yd', 'yd', 'yard', 'yarda', meters('yd'), 'yds'],
    ['nmi', 'nmi', 'nautical mile', 'milla náutica|millas náuticas', meters('nmi')],
  ]),
  ...presets('mass', [
    ['kg', 'kg', 'kilogram', 'kilogramo', grams('kg'), 'kilo,kilos,kgs'],
    ['lb', 'lb', 'pound', 'libra', grams('lb'), 'lbs'],
    ['g', 'g', 'gram', 'gramo', 1, 'gr,grs,gramme,grammes'],
    ['mg', 'mg', 'milligram', 'miligramo', grams('mg')],
    ['mcg', 'mcg', 'microgram', 'microgramo', grams('microgram'), 'µg,μg,ug'],
    ['oz', 'oz', 'ounce', 'onza', grams('oz')],
    ['st', 'st', 'stone|stone', 'stone', grams('stone')],
    ['t', 't', 'tonne', 'tonelada', grams('tonne'), 'metric ton,metric tons'],
  ]),
  ...presets('volume', [
    ['ml', 'ml', 'milliliter', 'mililitro', 1, 'millilitre,millilitres,cc,mls'],
    ['l', 'L', 'liter', 'litro', millilitres('L'), 'litre,litres,lt,lts,ltr'],
    ['cl', 'cl', 'centiliter', 'centilitro', millilitres('cL'), 'centilitre,centilitres'],
    ['dl', 'dl', 'deciliter', 'decilitro', millilitres('dL'), 'decilitre,decilitres'],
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
    ['m3', 'm³', 'cubic meter', 'metro cúbico|metros cúbicos', millilitres('m3'), 'm3,cubic metre,cubic metres'],
    ['ft3', 'ft³', 'cubic foot|cubic feet', 'pie cúbico|pies cúbicos', millilitres('cubic foot'), 'ft3,cu ft'],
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
    ['kelvin', 'K', 'kelvin', 'kelvin|kelvin', 1, '', { offset: convert(0, 'K').to('C') }],
  ]),
  ...presets('energy', [
    ['kcal', 'kcal', 'calorie', 'caloría', 4184, 'cal,cals,kcals,kilocalorie,kilocalories,kilocaloría,kilocalorías'],
    ['kj', 'kJ', 'kilojoule', 'kilojulio', joules('kJ')],
    ['j', 'J', 'joule', 'julio', 1],
    ['kwh', 'kWh', 'kilowatt-hour', 'kilovatio hora|kilovatios hora', joules('kWh'), 'kilowatt hour,kilowatt hours'],
    ['wh', 'Wh', 'watt-hour', 'vatio hora|vatios hora', joules('Wh'), 'watt hour,watt hours'],
    ['mwh', 'MWh', 'megawatt-hour', 'megavatio hora|megavatios hora', joules('MWh')],
    ['btu', 'BTU', 'British thermal unit', 'unidad térmica británica|unidades térmicas británicas', 1055.05585262],
    ['therm', null, 'therm', 'therm', 105_505_585.262],
  ]),
  ...presets('speed', [
    [
      'kmh',
      'km/h',
      'kilometer per hour|kilometers per hour',
      'kilómetro por hora|kilómetros por hora',
      meters('km') / 3600,
      'kph,kmh',
    ],
    ['mph', 'mph', 'mile per hour|miles per hour', 'milla por hora|millas por hora', meters('mi') / 3600, 'mi/h'],
    ['mps', 'm/s', 'meter per second|meters per second', 'metro por segundo|metros por segundo', 1],
    ['knot', 'kn', 'knot', 'nudo', meters('nmi') / 3600, 'kt,kts'],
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
    ['hpa', 'hPa', 'hectopascal', 'hectopascal|hectopascales', pascals('hPa'), 'mbar,millibar,millibars,milibares'],
    ['kpa', 'kPa', 'kilopascal', 'kilopascal|kilopascales', pascals('kPa')],
    ['bar', 'bar', 'bar|bar', 'bar|bares', pascals('bar')],
    [
      'psi',
      'psi',
      'pound per square inch|pounds per square inch',
      'libra por pulgada cuadrada|libras por pulgada cuadrada',
      pascals('psi'),
    ],
    ['atm', 'atm', 'atmosphere', 'atmósfera', pascals('atm')],
  ]),
  ...presets('area', [
    ['m2', 'm²', 'square meter', 'metro cuadrado|metros cuadrados', 1, 'm2,sqm,square metre,square metres'],
    ['ft2', 'ft²', 'square foot|square feet', 'pie cuadrado|pies cuadrados', meters('ft') ** 2, 'ft2,sq ft,sqft'],
    ['ha', 'ha', 'hectare', 'hectárea', squareMeters('hectare')],
    ['acre', null, 'acre', 'acre', squareMeters('acre')],
  ]),
  ...presets('data', [
    ['gb', 'GB', 'gigabyte', 'gigabyte', bytes('GB'), 'gigs,giga,gigas'],
    ['mb', 'MB', 'megabyte', 'megabyte', bytes('MB'), 'megas'],
    ['kb', 'kB', 'kilobyte', 'kilobyte', bytes('kilobyte')],
    ['tb', 'TB', 'terabyte', 'terabyte', bytes('TB'), 'teras'],
    ['gib', 'GiB', 'gibibyte', 'gibibyte', bytes('GiB')],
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
