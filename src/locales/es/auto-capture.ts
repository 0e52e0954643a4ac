import type en from '@/locales/en/auto-capture';

export default {
  title: 'Añadir a cada entrada',
  details: {
    place: 'Dónde estabas, para el mapa',
    weather: 'Desde tu propia dirección del clima',
    calendarNote: 'Los eventos en los que estabas',
  },
  calendarElsewhere: 'Se añade a lo que anotas en tu teléfono',
  access: {
    freeTry: 'La ubicación es gratis. Puedes probar el clima y el calendario en una entrada.',
    locked: 'La ubicación es gratis. El clima y el calendario vienen con Adjuntos.',
  },
  ask: {
    location: {
      title: '¿Usar tu ubicación?',
      reason:
        'Notchbook solo la consulta cuando anotas en un seguimiento que pide ubicación o clima. Los lugares se quedan en tus dispositivos y en tu carpeta de sincronización. Tu fuente del clima recibe tu ubicación redondeada a un kilómetro, más o menos.',
    },
    calendar: {
      title: '¿Leer tu calendario?',
      reason:
        'Cuando anotas en un seguimiento que lo pide, Notchbook guarda los títulos de los eventos en curso. Nunca cambia tu calendario.',
    },
  },
  obstacles: {
    locked: {
      title: 'Ya usaste la prueba gratis',
      text: 'Las entradas se guardan sin clima ni calendario.',
      fix: 'Ver Compras',
    },
    address: {
      title: 'El clima necesita una dirección',
      text: 'Lo que anotas en este dispositivo se guarda sin él.',
      fix: 'Configurar el clima',
    },
    location: {
      title: 'Sin permiso de ubicación',
      text: 'Lo que anotas en este dispositivo se guarda sin lugar ni clima local.',
      fix: 'Permitir la ubicación',
    },
    calendar: {
      title: 'Sin permiso de calendario',
      text: 'Lo que anotas en este dispositivo se guarda sin tus eventos.',
      fix: 'Permitir el calendario',
    },
  },
  around: 'En ese momento',
  addWeather: 'Añadir el clima',
  awaited: 'Esperando el clima',
  awaitedDetail: 'Se intenta hasta una hora después de la entrada. También puedes escribirlo.',
  spendsTry: 'Al guardarlo usarás tu prueba gratis de Adjuntos.',
  temperature: 'Temperatura',
  sky: 'Cielo (opcional)',
  outOfRange: 'Escribe una temperatura entre {{min}} y {{max}}.',
  showIn: 'Mostrar el clima en',
  skies: {
    clear: 'Despejado',
    partlyCloudy: 'Algo nublado',
    cloudy: 'Nublado',
    fog: 'Niebla',
    rain: 'Lluvia',
    snow: 'Nieve',
    storm: 'Tormenta',
  },
  source: {
    title: 'Fuente del clima',
    intro:
      'Notchbook no tiene un servicio meteorológico propio. Dale la dirección de tu estación, o la de un servicio que elijas y que responda en JSON o XML.',
    alsoInSettings: 'Podrás cambiarla después en Ajustes.',
    inUse: 'Los seguimientos con el clima activado leen esta dirección tras cada entrada.',
    privacy:
      'La dirección puede incluir una clave, así que se queda en este dispositivo. No se sincroniza, no se exporta ni entra en las copias de seguridad.',
    address: 'Dirección del clima',
    addressHint: '{lat} y {lon} se sustituyen por tu posición, redondeada a dos decimales.',
    read: 'Leer la dirección',
    temperature: '¿Qué número es la temperatura?',
    unit: 'Ese número está en',
    readsSky: 'Leer también el cielo',
    skyHint: 'De palabras como «lluvia ligera», o de un código de la OMM',
    conditions: '¿Qué campo describe el cielo?',
    readNow: 'Esto es lo que recibiría una entrada ahora.',
    readElsewhere: 'Esta muestra es de Greenwich, Londres. Las entradas usarán tu posición.',
    save: 'Usar esta dirección',
    change: 'Cambiar o probar',
    remove: 'Quitar',
    removed: 'Se quitó la dirección del clima',
    unbelievable: 'Esa no puede ser la temperatura del aire. Revisa el número y su unidad.',
    noPlace: 'Esta dirección necesita saber dónde estás.',
  },
} satisfies typeof en;
