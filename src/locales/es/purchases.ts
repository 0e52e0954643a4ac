import type en from '@/locales/en/purchases';

export default {
  title: 'Compras',
  promise: 'Paga una vez y consérvalo en todos tus dispositivos. Sin suscripción.',
  products: {
    unlimited: {
      name: 'Seguimientos ilimitados',
      gives: 'Lleva la cuenta de todo lo que quieras',
    },
    attachments: {
      name: 'Adjuntos',
      gives: 'El clima y el calendario en tus entradas',
    },
    calculated: {
      name: 'Campos calculados',
      gives: 'Precio por unidad, días desde y más',
    },
    connected: {
      name: 'Seguimientos conectados',
      gives: 'Salud, fotos, calendario y la web',
    },
    automations: {
      name: 'Automatizaciones',
      gives: 'Recordatorios y entradas que se anotan solas',
    },
    pro: {
      name: 'Notchbook Pro',
      gives: 'Las cinco mejoras juntas',
    },
  },
  buy: 'Comprar {{name}} por {{price}}',
  owned: 'Comprado',
  slotsUsed: '{{used}} de {{limit}} seguimientos gratuitos en uso',
  access: {
    freeTry: 'Te queda una prueba gratuita',
    locked: 'Prueba gratuita usada',
  },
  restore: 'Restaurar compras',
  onPhone: 'Las mejoras se compran en Notchbook en tu teléfono. Llegan aquí al sincronizar.',
  setUpSync: 'Configurar la sincronización',
  unreachable: 'No se puede conectar con la tienda. Lo que ya tienes sigue funcionando.',
  outcome: {
    purchased: 'Ya es tuyo. ¡Gracias!',
    cancelled: 'Compra cancelada. No se te ha cobrado.',
    pending: 'Tu compra está pendiente de aprobación. Se desbloqueará cuando la tienda la confirme.',
    failed: 'La compra no se completó. Inténtalo de nuevo o restáurala si se te cobró.',
    restored: 'Tus compras están al día.',
    nothingToRestore: 'No se encontraron compras.',
    folderFailed: 'No se pudo leer la carpeta de sincronización. El motivo está en Ajustes → Sincronización.',
    restoreFailed: 'No se pudieron restaurar las compras. Revisa la conexión e inténtalo de nuevo.',
  },
} satisfies typeof en;
