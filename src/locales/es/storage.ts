import type en from '@/locales/en/storage';

export default {
  cannotOpen: 'Notchbook no puede abrir tus datos',
  unreadable:
    'No se pudo leer la base de datos. No se ha cambiado ni borrado nada. Reinicia el dispositivo e inténtalo de nuevo.',
  newerVersion:
    'Los guardó una versión más reciente de Notchbook. Actualiza la app para abrirlos. No se ha cambiado nada.',
  openElsewhere: 'Notchbook está abierto en otra ventana.',
  slow: 'Está tardando mucho más de lo normal. No se ha cambiado nada.',
  full: 'El almacenamiento de este dispositivo está lleno y no se guardó nada. Libera espacio e inténtalo de nuevo.',
  failed: 'El almacenamiento de este dispositivo no respondió y no se guardó nada. Inténtalo de nuevo.',
  recordGone: 'Esto se borró, quizá en otro dispositivo.',
} satisfies typeof en;
