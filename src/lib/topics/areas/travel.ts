import type { Topic } from '../types';

/** Cars and getting about. */
export const TRAVEL: Topic[] = [
  {
    look: ['car', 'orange'],
    metrics: 'money fuel count',
    traits: ['typed', 'curbed'],
    en: 'fuel, petrol, gasoline, diesel, gas, fill up, fillup, ⛽',
    es: 'gasolina, combustible, nafta, gasoil, repostaje, repostar, gasolinera',
  },
  {
    look: ['car', 'orange'],
    metrics: 'economy number',
    en: 'fuel economy, gas mileage, fuel efficiency, fuel consumption, mpg',
    es: `consumo del coche, consumo medio, consumo del carro, consumo de moto, rendimiento de gasolina,
      rendimiento del coche, rendimiento del carro`,
  },
  {
    look: ['speedometer', 'gray'],
    metrics: 'distance:meter distance',
    traits: ['quantity', 'typed'],
    en: 'odometer, odo, car mileage, truck mileage, van mileage, car miles',
    es: `odometro, cuentakilometros, kilometraje, km del coche, km del carro, kilometros del coche,
      kilometros del carro`,
  },
  {
    look: ['car', 'blue'],
    metrics: 'distance min money',
    traits: ['typed'],
    en: 'drive, driving',
    es: 'conducir, manejar, conduccion',
  },
  {
    look: ['car', 'blue'],
    metrics: 'money distance done',
    traits: ['owner'],
    en: 'car, truck, van, motorcycle, motorbike, scooter, tesla, ev, 🚗',
    es: 'coche, carro, auto, moto, camioneta, furgoneta, furgo, patinete',
  },
  {
    look: ['car', 'blue'],
    metrics: 'done money count',
    en: 'oil change, car wash, tire rotation, mot, car service',
    es: 'cambio de aceite, itv, verificacion, lavado del coche',
  },
  {
    look: ['car', 'gray'],
    metrics: 'tire',
    en: 'tire, tires, tyre, tyres, tire pressure, tyre pressure, boiler pressure, water pressure',
    es: `neumatico, neumaticos, llanta, llantas, presion de neumaticos, presion de llantas, presion de ruedas,
      presion de caldera, presion del agua`,
  },
  {
    look: ['car', 'blue'],
    metrics: 'money count',
    traits: ['curbed'],
    en: 'parking, toll, tolls, uber, lyft, taxi, cab, transport, transportation, transit',
    es: `aparcamiento, estacionamiento, peaje, peajes, caseta, casetas, cabify, didi, transporte, pasaje, pasajes,
      parquimetro`,
  },
  {
    look: ['bus', 'blue'],
    metrics: 'min distance money choice',
    options: { en: 'Walk, Bike, Bus, Train, Car', es: 'A pie, Bici, Autobús, Tren, Coche' },
    en: 'commute, commuting, traffic, school run, journey',
    es: 'trayecto, trafico, atasco, traslado, desplazamiento, camino al trabajo',
  },
  {
    look: ['bus', 'blue'],
    metrics: 'choice note',
    options: { en: 'Walk, Bike, Bus, Train, Car', es: 'A pie, Bici, Autobús, Tren, Coche' },
    en: 'transport mode, mode of transport',
    es: 'medio de transporte',
  },
  {
    look: ['bus', 'blue'],
    metrics: 'count money min',
    en: 'bus, train, subway, tube, tram, ferry',
    es: 'autobus, tren, metro, camion, cercanias, metrobus',
  },
  {
    look: ['airplane', 'sky'],
    metrics: 'count distance money',
    en: 'flight, trip, country, city',
    es: 'vuelo, viaje, pais, ciudad, escapada',
  },
  {
    look: ['airplane', 'sky'],
    metrics: 'days money done',
    en: 'travel, vacation, holiday, pto, annual leave, time off, sick leave, camping',
    es: 'vacaciones, viajar, asuntos propios, acampada',
  },
];
