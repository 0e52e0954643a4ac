import type en from '@/locales/en/privacy-policy';

export default {
  title: 'Política de privacidad',
  summary:
    'Notchbook no recopila nada. No tiene cuenta, servidor, analíticas ni publicidad, así que nunca vemos tus datos.',
  sections: {
    stored: {
      title: 'Dónde están tus datos',
      text: 'Tus seguimientos, entradas, adjuntos y ajustes se guardan en este dispositivo. El bloqueo de la app protege la pantalla y nunca ve tu cara ni tu huella. Si activas la sincronización, también se copian en la carpeta que elijas, donde rigen las condiciones de tu proveedor de nube. Puedes cifrar esa carpeta con una clave que solo tú tienes. Las copias de seguridad y las exportaciones van adonde tú las envíes. La copia del propio iPhone incluye los datos de la app, salvo los que vienen de Salud y de otras fuentes conectadas.',
    },
    health: {
      title: 'Datos de salud',
      text: 'Si los conectas, Notchbook lee los pasos, la distancia, el peso, el sueño, la frecuencia cardiaca y la energía activa de Salud de Apple o de Health Connect, solo para mostrártelos. Nunca los modifica, los vende ni los comparte. No se sincronizan ni entran en las copias de Notchbook, y una exportación solo los incluye si lo pides.',
    },
    location: {
      title: 'Ubicación',
      text: 'Tu ubicación solo se guarda con las entradas de los seguimientos en los que la actives. Si creas una automatización para un lugar, tu teléfono detecta cuándo llegas o sales, aunque Notchbook esté cerrado.',
    },
    device: {
      title: 'Fotos, micrófono y calendario',
      text: 'Las fotos y las notas de voz solo se guardan cuando las adjuntas, y las fotos pierden sus datos de ubicación. Si conectas tus fotos, tu calendario o tus recordatorios, Notchbook guarda un número al día. Un seguimiento también puede anotar el título del evento en el que estás.',
    },
    network: {
      title: 'Internet',
      text: 'Notchbook solo se conecta a las direcciones que tú escribas, para una fuente web o para el tiempo. La dirección del tiempo recibe tu ubicación redondeada a un kilómetro, más o menos. Las compras las gestionan el App Store o Google Play.',
    },
    control: {
      title: 'Borrar tus datos',
      text: 'Tus datos se conservan hasta que los borras en «Eliminado hace poco». Al desinstalar la app desaparecen sus datos de este dispositivo, pero no tu carpeta de sincronización ni los archivos que guardaste. Puedes retirar cualquier permiso en los ajustes de tu dispositivo.',
    },
  },
  contact: 'Si tienes preguntas, usa el contacto del desarrollador en la página de Notchbook en la tienda.',
} satisfies typeof en;
