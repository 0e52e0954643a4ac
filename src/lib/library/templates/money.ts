import { calculated, choice, meter, money, total, yesNo, type Template } from '../define';

const odometer = meter(['Odometer', 'Odómetro'], 'speedometer', 'indigo', { units: 'distance' });

export const MONEY: Template[] = [
  {
    id: 'fuel',
    icon: 'car',
    name: ['Fuel stop', 'En la gasolinera'],
    about: [
      'Three numbers at the gas pump give your real price, mileage and cost of driving.',
      'Tres cifras en el surtidor te dan el precio real, el consumo y lo que cuesta conducir.',
    ],
    keywords: ['gas gasoline petrol diesel mileage mpg', 'gasolina diésel gasóleo repostajes consumo coche'],
    trackers: {
      cost: money(['Fuel cost', 'Gasto en combustible'], 'cash', 'green'),
      fuel: total(['Fuel', 'Combustible'], 'water', 'orange', { units: 'fuel l gal', step: 1 }),
      odometer,
      price: calculated(['Price per unit', 'Precio por unidad'], 'pricetag', 'teal', { formula: '[cost] / [fuel]' }),
      perDistance: calculated(['Cost per distance', 'Gasto por distancia'], 'trending-up', 'pink', {
        formula: '[cost] / [odometer]',
      }),
      economy: calculated(['Fuel economy', 'Rendimiento'], 'leaf', 'sky', {
        formula: '[odometer] / [fuel]',
        decimals: 1,
      }),
    },
  },
  {
    id: 'charging',
    icon: 'flash',
    name: ['Electric car charge', 'Recarga del eléctrico'],
    about: ['What each charge cost, at home and on the road.', 'Lo que costó cada recarga, en casa y en carretera.'],
    keywords: ['EV battery charging', 'coche batería cargar'],
    trackers: {
      cost: money(['Charging cost', 'Gasto en recarga'], 'cash', 'green'),
      charged: total(['Energy charged', 'Energía cargada'], 'flash', 'orange', { units: 'kwh' }),
      charger: choice(['Charger', 'Cargador'], 'home', 'blue', {
        options: ['Home, Work, Public, Fast', 'Casa, Trabajo, Público, Rápido'],
      }),
      odometer,
      price: calculated(['Price per kWh', 'Precio por kWh'], 'pricetag', 'teal', { formula: '[cost] / [charged]' }),
    },
  },
  {
    id: 'spending',
    icon: 'wallet',
    name: ['Spending', 'Gastos'],
    about: [
      'Log a purchase at the till, and see where the month’s budget went.',
      'Anota cada compra al pagar y mira en qué se fue el presupuesto del mes.',
    ],
    keywords: ['budget expenses shopping', 'presupuesto compras'],
    trackers: {
      spent: money(['Spent', 'Gastado'], 'wallet', 'green'),
      on: choice(['Expense category', 'Tipo de gasto'], 'cart', 'blue', {
        options: [
          'Groceries, Eating out, Transport, Home, Health, Fun, Other',
          'Supermercado, Comer fuera, Transporte, Hogar, Salud, Ocio, Otro',
        ],
      }),
      planned: yesNo(['Planned purchase', 'Compra prevista'], 'list', 'violet'),
    },
  },
  {
    id: 'month-end',
    icon: 'trending-up',
    name: ['Month-end money', 'Cierre de mes'],
    about: [
      'Two numbers once a month show what you save and your savings rate.',
      'Dos cifras una vez al mes muestran cuánto ahorras y tu tasa de ahorro.',
    ],
    keywords: ['budget savings salary net worth', 'presupuesto ahorro sueldo patrimonio'],
    trackers: {
      income: money(['Income', 'Ingresos'], 'cash', 'green'),
      expenses: money(['Expenses', 'Gastos del mes'], 'cart', 'red'),
      left: calculated(['Left over', 'Ahorro'], 'wallet', 'blue', { formula: '[income] - [expenses]' }),
      rate: calculated(['Savings rate', 'Tasa de ahorro'], 'trending-up', 'teal', {
        formula: '([income] - [expenses]) / [income] * 100',
        units: '%',
        decimals: 0,
      }),
    },
  },
];
