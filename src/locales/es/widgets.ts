import type en from '@/locales/en/widgets';

export default {
  kinds: {
    log: { name: 'Anotar con un toque', text: 'Anota un valor sin abrir la app.' },
    trend: { name: 'Valor y tendencia', text: 'El último valor de un seguimiento y sus dos últimas semanas.' },
    recent: { name: 'Seguimientos recientes', text: 'Los tres últimos en los que anotaste.' },
    checkin: { name: 'Rutina', text: 'Empieza una rutina o mira lo que queda por hacer hoy.' },
    streak: { name: 'Racha', text: 'Cuánto tiempo llevas sin fallar.' },
    map: { name: 'Mapa', text: 'Dónde anotaste en los últimos 90 días.' },
  },
  all: 'Todos los seguimientos',
  pinned: 'Fijados',
  choose: 'Elige qué muestra este widget.',
  logValue: 'Anotar…',
  logOffer: 'Anotar {{value}} en {{tracker}}',
  open: 'Anotar en {{tracker}}',
  pressedOnce: '1 nueva',
  pressedOften: '{{times}} nuevas',
  start: 'Empezar',
  startAgain: 'Repetir',
  blank: {
    trackers: { title: 'Sin seguimientos', text: 'Crea uno para verlo aquí.' },
    checkins: { title: 'Aún sin rutinas', text: 'Crea una para empezarla aquí.' },
    places: { title: 'Aún sin lugares', text: 'Activa la ubicación en un seguimiento.' },
    gone: { title: 'Oculto o eliminado', text: 'Mantén pulsado para elegir otro.' },
  },
  outside: {
    title: 'Seguimientos',
    log: 'Anotar',
    logged: 'Anotado',
    waiting: 'Esperando a tu iPhone',
    empty: 'Crea un seguimiento en tu iPhone para anotarlo aquí.',
    write: 'Escribir',
    gone: 'Oculto o eliminado',
  },
  gallery: {
    title: 'Widgets de la pantalla de inicio',
    onPhone: 'Los widgets funcionan en tu teléfono y tu tableta',
    onPhoneText: 'Así se ven con tus seguimientos. Lo que anotes allí llega aquí al sincronizar.',
    privacy:
      'Los widgets son gratis. Los seguimientos ocultos nunca aparecen en un widget, en el reloj ni en el coche.',
    size: 'Tamaño del widget',
    small: 'Pequeño',
    medium: 'Ancho',
    previewWith: 'Vista previa con',
    add: 'Añadir a la pantalla de inicio',
    addByHand: 'Mantén pulsada la pantalla de inicio y toca Widgets.',
    howTo: 'Cómo añadirlos',
  },
  guides: {
    iphone: {
      title: 'iPhone y iPad',
      text: 'Mantén pulsada la pantalla de inicio, toca Editar, luego Añadir widget, y busca Notchbook. Para elegir su seguimiento, mantén pulsado el widget y toca Editar widget.',
    },
    android: {
      title: 'Android',
      text: 'Mantén pulsada la pantalla de inicio, toca Widgets y busca Notchbook. Mantén pulsado un widget para cambiar su tamaño o elegir otro seguimiento.',
    },
    watch: {
      title: 'Apple Watch',
      text: 'Instala Notchbook desde la app Watch de tu iPhone. Gira la corona para un número o toca una respuesta. También funciona lejos del teléfono.',
    },
    siri: {
      title: 'Siri y Atajos',
      text: 'Di «Anota en Notchbook» o añade la acción «Anotar una entrada» a un atajo.',
    },
  },
  refused: {
    title: 'No se pudo guardar una entrada',
    unreadable: 'Algo anotado fuera de la app llegó dañado. Revisa tus últimas entradas y vuelve a anotarlo.',
    correct: 'Revisar y anotar',
    discard: 'Descartar entrada',
    discardAll: 'Descartar las {{count, figure}}',
    later: 'Más tarde',
  },
} satisfies typeof en;
