import type en from '@/locales/en/sources';

export default {
  summary: 'Seguimientos que se llenan solos',
  privacy:
    'Los seguimientos conectados son de solo lectura y se quedan en este dispositivo: no se sincronizan ni entran en las copias de seguridad. No cuentan para tu límite de seguimientos.',
  freeTry: 'Tu primer seguimiento conectado es gratis.',
  usesFreeTry: 'Al conectarlo usas tu única prueba gratuita.',
  unlock: 'Desbloquear más',
  added: 'Conectado',
  sections: {
    connected: 'Tus fuentes',
    apps: 'Desde tus apps',
    web: 'Desde la web',
    onPhones: 'En tu teléfono',
    onIPhones: 'En un iPhone',
  },
  elsewhere: {
    note: 'Conéctalos en Notchbook desde ese teléfono. Sus números se quedan allí.',
    health: 'Pasos, distancia, peso, sueño, pulso y energía activa',
    photos: 'Cuántas tomas cada día',
    calendar: 'Eventos u horas de cada día',
    reminders: 'Completados cada día, en iPhone y iPad',
  },
  origins: {
    health: 'Salud',
    healthConnect: 'Health Connect',
    photos: 'Fotos',
    calendar: 'Calendario',
    reminders: 'Recordatorios',
    web: 'Fuente web',
  },
  measures: {
    steps: {
      name: 'Pasos',
      gives: 'Total diario',
      reads:
        'Notchbook lee el total de pasos de cada día tal como lo calcula tu teléfono, así que el reloj y el teléfono no cuentan doble.',
    },
    distance: {
      name: 'Distancia',
      gives: 'Total diario',
      reads:
        'Notchbook lee la distancia de cada día tal como la calcula tu teléfono, así que el reloj y el teléfono no cuentan doble.',
    },
    weight: {
      name: 'Peso corporal',
      gives: 'Promedio diario',
      reads: 'Notchbook lee el promedio de los pesajes de cada día.',
    },
    sleep: {
      name: 'Horas de sueño',
      gives: 'Cada noche',
      reads:
        'Notchbook lee cuánto duermes y pone cada noche en el día en que despiertas. Lo que registran dos dispositivos cuenta una vez.',
    },
    heartRate: {
      name: 'Pulso',
      gives: 'Promedio diario',
      reads: 'Notchbook lee tu frecuencia cardíaca media de cada día.',
    },
    energy: {
      name: 'Energía activa',
      gives: 'Total diario',
      reads: 'Notchbook lee la energía que quemas al moverte cada día, tal como la calcula tu teléfono.',
    },
    photos: {
      name: 'Fotos tomadas',
      gives: 'Cuántas tomas cada día',
      reads:
        'Notchbook cuenta las imágenes de tu galería por su fecha, y por eso necesita acceso a todas. Nunca abre ninguna.',
    },
    events: {
      name: 'Eventos del calendario',
      gives: 'Cuántos empiezan cada día',
      reads:
        'Notchbook cuenta los eventos que empiezan cada día, sin los de todo el día. No guarda títulos, personas ni lugares.',
    },
    eventHours: {
      name: 'Horas del calendario',
      gives: 'Cuánto de cada día está ocupado',
      reads:
        'Notchbook suma el tiempo que ocupan tus eventos cada día. Lo que se solapa cuenta una vez, y los de todo el día no cuentan.',
    },
    reminders: {
      name: 'Recordatorios completados',
      gives: 'Cuántos completas cada día',
      reads: 'Notchbook cuenta los recordatorios que completas cada día. No guarda su texto.',
    },
    web: {
      name: 'Fuente web',
      gives: 'Cualquier número de una dirección JSON o XML',
      reads:
        'Pega una dirección que devuelva JSON o XML, como una estación meteorológica o un tipo de cambio. Luego elige el número que quieres seguir.',
    },
  },
  access: {
    title: '¿Permitir el acceso a {{origin}}?',
    promise: 'No cambia nada allí, y los números se quedan en este dispositivo.',
  },
  every: {
    quarterHour: 'cada 15 minutos',
    hour: 'cada hora',
    sixHours: 'cada 6 horas',
    day: 'una vez al día',
  },
  intervals: {
    quarterHour: '15 min',
    hour: 'Hora',
    sixHours: '6 horas',
    day: 'Día',
  },
  form: {
    settings: 'Ajustes de la fuente',
    connect: 'Conectar',
    from: 'Desde {{origin}}',
    history: 'Empieza con hasta diez años de historial y refleja lo que cambies o elimines después.',
    local: 'Es de solo lectura, y nunca se sincroniza ni entra en las copias de seguridad.',
    address: 'Dirección',
    addressHint: 'Se queda en este dispositivo, con la clave que lleve.',
    read: 'Leer dirección',
    number: 'Número que seguir',
    numberHint: 'Elige uno de los valores resaltados.',
    picked: 'Se sigue: {{path}}, que se lee como {{value}}',
    name: 'Nombre',
    shownIn: 'Mostrar en',
    every: 'Leer cada',
    everyHint: 'Mientras Notchbook esté abierto. Guarda una lectura por intervalo.',
    calendar: 'Calendarios que cuentan',
    reminders: 'Listas que cuentan',
    chooseLists: 'Cuenta todo. Elegir…',
    someLists: 'No cuenta todo. Elegir…',
    noLists: 'Aún no hay nada en este dispositivo.',
  },
  unitChange: {
    title: '¿Y las lecturas anteriores?',
    message:
      'El número de la dirección se tomará ahora como {{to}}. Para cambiar solo cómo se ve, cancela y usa «Mostrar en».',
    convert: 'Convertir',
    convertHint: 'De verdad eran {{from}}.',
    keep: 'Conservar los números',
    keepHint: 'Siempre fueron {{to}}.',
  },
  status: {
    title: 'Fuente',
    read: 'Última lectura: {{when}}',
    never: 'Aún sin leer',
    reading: 'Leyendo',
    history: 'Leyendo su historial',
    refresh: 'Actualizar',
    allow: 'Permitir acceso',
  },
  commands: {
    refresh: 'Actualizar fuente',
    settings: 'Ajustes de la fuente…',
  },
  operations: {
    connect: 'conectar fuente',
    edit: 'editar fuente',
    connected: 'Se conectó {{name}}',
  },
  problem: {
    refused: 'Notchbook no tiene permiso para leer esto. Permite el acceso para continuar.',
    failed: 'No se pudo leer la fuente. Notchbook volverá a intentarlo pronto.',
    nothingShared:
      'Salud no dio ningún dato de esto. Si los tiene, autoriza a Notchbook en Apps, dentro de los ajustes de privacidad de Salud.',
    noHealthConnect: 'Health Connect falta o está desactualizado. Descárgalo de Google Play y vuelve a intentarlo.',
    pickNumber: 'Elige el número que quieres seguir.',
    address: 'Escribe una dirección completa que empiece por https:// o http://.',
    unreachable: 'No se pudo acceder a la dirección. Revísala, y también tu conexión.',
    cors: 'Este servidor no deja que lo lean los navegadores (CORS). La app del teléfono sí puede, o su dueño puede permitirlo.',
    timeout: 'El servidor no terminó de responder en {{seconds}} segundos.',
    tooLarge: 'La respuesta ocupa más de {{megabytes}} MB. Usa una dirección que devuelva menos.',
    status: 'El servidor respondió con el error {{status}}. Revisa la dirección y su clave, si la lleva.',
    unreadable: 'La respuesta no es JSON ni XML válido.',
    webPage: 'Esa dirección es una página web. Usa una que devuelva JSON o XML.',
    fieldGone: 'El campo que elegiste ya no está en la respuesta.',
    notNumber: 'El campo que elegiste ya no contiene un número.',
  },
  tree: {
    search: 'Buscar un campo o valor',
    value: 'Valor',
    item: 'Elemento {{number}}',
    lastItem: 'Último elemento',
    items_one: '{{count, figure}} elemento',
    items_other: '{{count, figure}} elementos',
    fields_one: '{{count, figure}} campo',
    fields_other: '{{count, figure}} campos',
    more: 'Hay más. Busca para acotar.',
    empty: 'La respuesta está vacía.',
  },
} satisfies typeof en;
