import type en from '@/locales/en/dashboard';

export default {
  image: {
    share: 'Compartir como imagen',
    copyCommand: 'Copiar como imagen',
    saveCommand: 'Guardar como imagen',
    copy: 'Copiar imagen',
    save: 'Guardar imagen',
    preview: 'Imagen de {{title}}',
    copied: 'Imagen copiada',
    copyRefused: 'El portapapeles no aceptó la imagen. Puedes guardarla.',
  },
} satisfies typeof en;
