import type en from '@/locales/en/install';

export default {
  command: 'Instalar Notchbook…',
  offer: {
    title: 'Instala Notchbook',
    text: 'Tendrá su propia ventana e icono y se abrirá sin conexión.',
    accept: 'Instalar',
  },
  update: {
    title: 'Hay una actualización lista',
    text: 'Reiniciar lleva un segundo y no pierdes tu sitio.',
    waiting: 'Notchbook se reiniciará cuando guardes o cierres lo que estás editando.',
    accept: 'Reiniciar y actualizar',
  },
  later: 'Ahora no',
  elsewhere: {
    title: 'Notchbook está abierto en otra ventana',
    text: 'Funciona en una sola ventana a la vez para proteger tus datos.',
    busy: 'La otra ventana tiene algo sin guardar. Guárdalo o ciérralo allí e inténtalo de nuevo.',
    silent: 'La otra ventana no responde. Ciérrala e inténtalo de nuevo.',
    useHere: 'Usar aquí',
  },
  settings: {
    title: 'En este dispositivo',
    installed: 'Instalado como app',
    inBrowser: 'Abierto en una pestaña del navegador',
    inBrowserText: 'Instálalo y tendrá su propia ventana e icono.',
    kept: 'El almacenamiento está protegido',
    keptText: 'El navegador no borrará tus datos para hacer sitio.',
    notKept: 'El almacenamiento aún no está protegido',
    notKeptText: 'Con el disco lleno, el navegador podría borrarlo. Instala la app o sincroniza con una carpeta.',
    notKeptText_installed:
      'Con el disco lleno, el navegador podría borrarlo. Sincroniza con una carpeta para tener una copia.',
  },
} satisfies typeof en;
