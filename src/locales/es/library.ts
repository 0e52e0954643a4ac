import type en from '@/locales/en/library';

export default {
  browse: 'Explorar la biblioteca',
  summary: '{{count, figure}} rutinas listas para usar, todas gratis',
  search: 'Buscar en la biblioteca',
  clearSearch: 'Borrar la búsqueda',
  category: 'Categoría',
  all: 'Todas',
  inUse: 'En uso',
  use: 'Usar',
  noMatch: 'Nada sobre «{{search}}»',
  noMatchText: 'Puedes crear una rutina de lo que sea en un minuto.',
} satisfies typeof en;
