import type en from '@/locales/en/exporting';

export default {
  title: 'Exportar',
  format: 'Formato',
  working: 'Exportando',
  done: 'Se exportó «{{name}}»',
  noEntries: 'No hay entradas en estas fechas.',
  empty: {
    title: 'Aún no hay nada que exportar',
    text: 'Cuando tengas un seguimiento, podrás llevarlo a una hoja de cálculo o imprimir un informe.',
  },
  commands: {
    csv: 'Exportar CSV…',
    json: 'Exportar JSON…',
    pdf: 'Exportar informe PDF…',
    tracker: 'Exportar seguimiento…',
    checkin: 'Exportar informe de la rutina…',
  },
  formats: {
    csv: {
      name: 'CSV',
      action: 'Exportar CSV',
      use: 'Para Excel, Numbers u Hojas de cálculo de Google',
      holds:
        'Una fila por entrada, con su unidad y su nota. Notchbook puede volver a importarlo. Quedan fuera los textos y enlaces adjuntos, las fotos, las grabaciones, los lugares y el clima.',
      step: 'Escribiendo una fila por entrada…',
    },
    json: {
      name: 'JSON',
      action: 'Exportar JSON',
      use: 'Todos los detalles, para tus propios programas',
      holds: 'Seguimientos y entradas con sus notas, lugares, clima y eventos. No incluye fotos ni grabaciones.',
      step: 'Escribiendo tus seguimientos y entradas…',
    },
    pdf: {
      name: 'Informe PDF',
      action: 'Exportar informe PDF',
      use: 'Cifras, gráfico y entradas, para imprimir o llevar a consulta',
      holds: 'Recuento, promedio y rango, un gráfico y hasta {{most, figure}} entradas recientes con sus notas.',
      step: 'Preparando las páginas…',
    },
  },
  dates: {
    label: 'Fechas',
    all: 'Todas',
    last: '{{days}} días',
    custom: 'Elegir',
    from: 'Desde',
    to: 'Hasta',
    backwards: 'La primera fecha es posterior a la última. Cambia una de las dos.',
  },
  trackers: {
    all: 'Marcar todos',
    none: 'Desmarcar todos',
    hidden: 'Oculto',
    empty_one: '{{count, figure}} sin entradas se deja fuera',
    empty_other: '{{count, figure}} sin entradas se dejan fuera',
    needed: 'Marca al menos un seguimiento.',
    connected: 'Un seguimiento conectado solo se incluye si lo marcas. Su dirección web nunca se exporta.',
  },
  preview: {
    open: 'Ver el informe',
    title: 'Vista previa del informe',
    pages_one: '{{count, figure}} página',
    pages_other: '{{count, figure}} páginas',
    save: 'Guardar como PDF',
    hint: 'En el diálogo de impresión, elige «Guardar como PDF» o una impresora.',
  },
  report: {
    title: 'Informe de seguimientos',
    made: 'Hecho con Notchbook · {{date}}',
    page: 'Página {{page}} de {{pages}}',
    tracker: 'Seguimiento',
    count: 'Recuento',
    date: 'Fecha',
    time: 'Hora',
    note: 'Nota',
    list: '{{name}} en detalle',
    ofEntries: 'El promedio y el rango son por entrada, no por total diario.',
    ofRises:
      'Son lecturas de un contador. Cada aumento se reparte entre los días que separan sus lecturas, y las cifras son por día.',
    ofResults: 'Se calcula como {{formula}}. Las cifras reflejan su resultado de cada día.',
    cutEnds: 'El primer y el último periodo solo cuentan las fechas del informe',
    latestOnly:
      'Se muestran las últimas {{listed, figure}} de {{all, figure}}, porque un informe admite {{most, figure}} filas. Las cifras y el gráfico las incluyen todas.',
  },
} satisfies typeof en;
