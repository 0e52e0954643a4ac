import type en from '@/locales/en/sources';

export default {
  problem: {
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
