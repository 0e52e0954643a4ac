import type en from '@/locales/en/sync';

export default {
  now: 'Sincronizar ahora',
  choose: 'Elegir carpeta',
  chooseInFiles: 'Elegir una carpeta en Archivos',
  useICloud: 'Usar iCloud Drive',
  reconnect: 'Volver a conectar',
  details: 'Detalles',
  unusable: 'No se puede usar esa carpeta. Comprueba que puedes escribir en ella o elige otra.',
  commands: {
    now: 'Sincronizar ahora',
    mergeTwins: 'Combinar seguimientos repetidos…',
    settings: 'Ajustes de sincronización…',
  },
  intro: {
    title: 'Tus datos, en todos tus dispositivos',
    text: 'Elige una carpeta que tu nube mantenga al día, y elige la misma en tus otros dispositivos. No hay cuenta ni servidor.',
    textICloud:
      'Usa iCloud Drive o cualquier carpeta de Archivos que compartan tus otros dispositivos. No hay cuenta ni servidor.',
    merges: '¿Ya usas Notchbook? Lo de aquí y lo de allí se combinan. No se reemplaza nada.',
    privacy:
      'Los archivos son tan privados como la carpeta que los guarda, hasta que la cifres. Podrás hacerlo al conectarla.',
  },
  unsupported: {
    title: 'Este navegador no puede abrir carpetas',
    text: 'Aquí funciona todo menos la sincronización. La sincronización funciona en Chrome y Edge de escritorio, y en la app del teléfono. Lo que anotes aquí se queda en este navegador.',
  },
  providers: {
    title: 'Dónde guardarla',
    pairs:
      'Los dispositivos se sincronizan si comparten una carpeta. Un iPhone y un teléfono Android pueden compartirla con Syncthing.',
    icloud: {
      name: 'iCloud Drive',
      web: 'Para un iPhone o iPad. Activa allí la sincronización y luego elige la carpeta Notchbook dentro de iCloud Drive.',
      ios: 'Usa la misma cuenta de Apple en cada iPhone y iPad. En un equipo de escritorio, elige la carpeta Notchbook de iCloud Drive.',
    },
    own: {
      name: 'Syncthing o Nextcloud',
      web: 'Para un teléfono Android u otros equipos. Elige una carpeta que todos compartan.',
      ios: 'Para un teléfono Android. Elige la carpeta que una app de Syncthing, como Möbius Sync, muestra en Archivos, y abre esa app para llevar los cambios. Nextcloud solo sirve si Archivos deja elegirlo.',
      android: 'Elige la carpeta que comparte Syncthing, o abre el menú del selector para buscar Nextcloud.',
    },
    google: {
      name: 'Google Drive',
      web: 'Para otros equipos. Elige una carpeta de Mi unidad y haz que esté disponible sin conexión.',
      ios: 'Archivos no suele dejar que las apps elijan sus carpetas.',
      android: 'Solo funciona si el selector muestra Drive, y los cambios pueden tardar en llegar.',
    },
    others: {
      name: 'Dropbox o OneDrive',
      web: 'Solo para otros equipos. Elige una de sus carpetas y mantenla en este dispositivo.',
      ios: 'Solo si Archivos deja elegir sus carpetas, y no con un teléfono Android.',
      android: 'Sus apps de Android no comparten carpetas con otras apps, así que aquí no se pueden usar.',
    },
  },
  status: {
    label: 'Sincronización: {{status}}',
    off: 'Sin sincronizar',
    offDetail: 'Configura una carpeta',
    atRisk: 'Solo en este dispositivo',
    atRiskDetail: 'Guarda una copia',
    unsupportedDetail: 'Este navegador no sincroniza',
    clearing: 'Quitando los archivos antiguos',
    checking: 'Revisando la carpeta',
    reading: 'Trayendo tus datos',
    writing: 'Guardando en la carpeta',
    media: 'Copiando adjuntos',
    arriving: 'Aún llegan archivos',
    repairing: 'Reponiendo archivos',
    saved: 'Guardado en la carpeta',
    percent: '{{percent}} % completado',
    usable: 'Mientras tanto puedes seguir usando Notchbook.',
    checked: 'Revisada {{when}}',
    uploads: 'Notchbook escribe en la carpeta. De ahí en adelante se encarga tu nube, a su ritmo.',
  },
  ago: { now: 'hace un momento', minutes: 'hace {{minutes}} min' },
  failure: {
    permission: {
      title: 'El permiso ha caducado',
      text: 'Notchbook ya no puede entrar en la carpeta. Vuelve a conectarla para darle permiso. Tus cambios están a salvo en este dispositivo.',
    },
    gone: {
      title: 'Falta la carpeta',
      text: 'Se movió, cambió de nombre o se eliminó, o su unidad está desconectada. Devuélvela a su sitio o elígela de nuevo. Tus cambios están a salvo en este dispositivo.',
    },
    full: {
      title: 'La carpeta no tiene espacio',
      text: 'Libera espacio en su disco y la sincronización continuará. Tus cambios están a salvo en este dispositivo.',
    },
    signedOut: {
      title: 'iCloud Drive está desactivado',
      text: 'Inicia sesión en iCloud desde los ajustes del sistema y activa iCloud Drive para Notchbook.',
    },
    unreachable: {
      title: 'La carpeta no responde',
      text: 'Comprueba que su unidad o su app está en marcha. Notchbook sigue intentándolo y tus cambios están a salvo en este dispositivo.',
    },
    needsKey: {
      title: 'Falta tu clave',
      text: 'La carpeta está cifrada con una clave que este dispositivo no tiene. Uno que siga sincronizando la muestra en Ajustes → Sincronización. Mientras tanto puedes seguir anotando.',
    },
    turnedOff: {
      title: 'Se desactivó el cifrado',
      text: 'La carpeta lo indica, pero sin tu clave, así que este dispositivo dejó de sincronizar. Si no fuiste tú, mantenla cifrada. Tus cambios están a salvo en este dispositivo.',
    },
    deviceFull: {
      title: 'Este dispositivo está lleno',
      text: 'No cabe lo que enviaron tus otros dispositivos. Libera espacio y la sincronización continuará.',
    },
    unexpected: {
      title: 'Sincronización interrumpida',
      text: 'No se perdió nada y Notchbook sigue intentándolo. Si continúa, reinicia la app.',
    },
  },
  newer: {
    title: 'Actualiza Notchbook',
    text_one:
      '{{count, figure}} archivo es de una versión más reciente. Esperará en la carpeta hasta que actualices esta app.',
    text_other:
      '{{count, figure}} archivos son de una versión más reciente. Esperarán en la carpeta hasta que actualices esta app.',
  },
  waiting: {
    nothing: 'No hay nada pendiente',
    changes_one: '{{count, figure}} cambio espera a guardarse en la carpeta',
    changes_other: '{{count, figure}} cambios esperan a guardarse en la carpeta',
    files_one: '{{count, figure}} archivo aún está llegando',
    files_other: '{{count, figure}} archivos aún están llegando',
    media_one: '{{count, figure}} adjunto aún está llegando',
    media_other: '{{count, figure}} adjuntos aún están llegando',
    missing_one: 'Desapareció {{count, figure}} archivo, y sus datos se escribirán de nuevo',
    missing_other: 'Desaparecieron {{count, figure}} archivos, y sus datos se escribirán de nuevo',
  },
  device: {
    title: 'Este dispositivo',
    name: 'Nombre del dispositivo',
    hint: 'Tus otros dispositivos lo muestran con este nombre.',
    usualName: { web: 'Equipo', ios: 'iPhone', ipad: 'iPad', android: 'Android' },
    others: 'Otros dispositivos',
    lastChange: 'Último cambio: {{when}}',
    noneTitle: 'Aún no hay otros dispositivos',
    noneText: 'Activa la sincronización con la misma carpeta en otro dispositivo y aparecerá aquí.',
  },
  clock: {
    theirs: {
      ahead: 'El reloj de {{name}} va cerca de {{span}} por delante del de este dispositivo',
      behind: 'El reloj de {{name}} va cerca de {{span}} por detrás del de este dispositivo',
      advice: 'Revisa la fecha y la hora en los dos. Con un reloj equivocado, las entradas nuevas quedan mal fechadas.',
    },
    ours: {
      ahead: 'El reloj de este dispositivo va cerca de {{span}} por delante de los demás',
      behind: 'El reloj de este dispositivo va cerca de {{span}} por detrás de los demás',
      advice: 'Revisa su fecha y su hora. Con un reloj equivocado, las entradas nuevas quedan mal fechadas.',
    },
    spans: {
      minute_one: '{{count, figure}} minuto',
      minute_other: '{{count, figure}} minutos',
      hour_one: '{{count, figure}} hora',
      hour_other: '{{count, figure}} horas',
      day_one: '{{count, figure}} día',
      day_other: '{{count, figure}} días',
      month_one: '{{count, figure}} mes',
      month_other: '{{count, figure}} meses',
      year_one: '{{count, figure}} año',
      year_other: '{{count, figure}} años',
    },
  },
  join: {
    reading: 'Leyendo la carpeta',
    looking: 'Viendo qué contiene. Aún no se combina nada.',
    title: '¿Combinar con esta carpeta?',
    subtitle: '«{{folder}}» ya tiene datos, y este dispositivo también',
    holds: 'En la carpeta',
    onlyDeleted: 'Ningún seguimiento en uso',
    writers: 'Escrita por',
    unread_one:
      'Aún no se puede leer {{count, figure}} archivo, así que la carpeta puede tener más de lo que ves aquí.',
    unread_other:
      'Aún no se pueden leer {{count, figure}} archivos, así que la carpeta puede tener más de lo que ves aquí.',
    plain: 'A diferencia de tu carpeta anterior, esta no está cifrada.',
    mixes:
      'Sus datos llegan aquí, y los tuyos a todos los dispositivos que la usan. Si es de otra persona, elige otra carpeta.',
    safety: 'Antes se guarda una copia preventiva de este dispositivo.',
    action: 'Combinar y sincronizar',
  },
  twins: {
    title: 'Seguimientos con el mismo nombre',
    note: 'Cada uno se creó en un dispositivo distinto. Combínalos en uno, o cambia un nombre para conservar los dos.',
    pair: '{{first}} y {{second}}',
    merge: 'Combinar',
    mergePair: 'Combinar {{first}} y {{second}}',
    arrived: 'Ahora tienes dos seguimientos llamados «{{name}}»',
  },
  setAside: {
    title: 'Archivos apartados',
    note: 'No retrasan nada. Puedes dejarlos o sacarlos de la carpeta.',
    count_one: '{{count, figure}} archivo apartado',
    count_other: '{{count, figure}} archivos apartados',
    more_one: 'Y {{count, figure}} más',
    more_other: 'Y {{count, figure}} más',
    stray: 'No es un archivo de Notchbook',
    malformed: 'Está dañado, así que no se usó',
    incomplete: 'Incompleto o ilegible. Se volverá a intentar.',
    altered: 'Se alteró después de cifrarse, así que no se usó nada de él',
    oversized: 'Supera el límite de {{limit}} MB al descomprimirse',
  },
  disconnect: {
    action: 'Desconectar',
    title: '¿Dejar de sincronizar este dispositivo?',
    message:
      'Todo se queda en este dispositivo y la carpeta se queda como está. Puedes volver a conectarla cuando quieras.',
    unsent_one: '{{count, figure}} cambio aún no ha llegado a la carpeta.',
    unsent_other: '{{count, figure}} cambios aún no han llegado a la carpeta.',
  },
} satisfies typeof en;
