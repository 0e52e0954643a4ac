import type en from '@/locales/en/encryption';

export default {
  title: 'Cifrado',
  off: {
    title: 'Tu nube puede leer esta carpeta',
    text: 'Los archivos no están cifrados: son tan privados como la carpeta que los guarda. Si la cifras, solo podrán leerlos los dispositivos que tengan tu clave.',
    action: 'Cifrar esta carpeta',
  },
  on: {
    title: 'Esta carpeta está cifrada',
    text: 'Las entradas, los adjuntos, los nombres de los dispositivos y las copias diarias solo se abren con tu clave.',
    note: 'La papelera y el historial de versiones de tu nube pueden conservar archivos de antes. Vacíalos allí.',
  },
  lost: {
    title: '¿Perdiste la clave?',
    note: 'Todo lo de este dispositivo se vuelve a escribir en la carpeta. Lo que solo abre la clave anterior se queda como está.',
  },
  show: { title: 'Mostrar la clave', detail: 'Para añadir un dispositivo o volver a guardarla' },
  change: { title: 'Poner una clave nueva', detail: 'Tus otros dispositivos la pedirán' },
  turnOff: {
    title: 'Desactivar el cifrado',
    detail: 'Tu nube podrá leer la carpeta',
    question: '¿Desactivar el cifrado?',
    message: 'Todo lo de este dispositivo se escribe sin cifrar en la carpeta, donde tu nube puede leerlo.',
  },
  turnedOff: { keep: 'Mantenerla cifrada', accept: 'Sincronizar sin cifrado' },
  key: {
    sync: 'Clave de sincronización',
    backup: 'Clave de la copia',
    either: 'Clave de la copia o de sincronización',
    copy: 'Copiar',
    copied: 'Copiada',
    save: 'Guardar en un archivo',
    saved: 'Ya la guardé',
    done: 'Listo',
    use: 'Desbloquear',
    hint: 'Las mayúsculas y los espacios no importan.',
    length: 'Una clave tiene {{expected}} letras y cifras, y esta tiene {{typed}}.',
    mistyped: 'Hay un error en esa clave. Revisa cada grupo.',
    wrong: 'Esa no es la clave. Es de otra carpeta o de otra copia.',
    replaced:
      'Esa clave se sustituyó. Un dispositivo que siga sincronizando muestra la nueva en Ajustes → Sincronización.',
    notKept:
      'Este dispositivo no pudo guardar la clave, así que no se cambió nada. Libera espacio si está lleno e inténtalo de nuevo.',
  },
  keep: {
    encrypt: 'Primero guarda tu clave',
    change: 'Primero guarda tu clave nueva',
    show: 'Tu clave',
    backup: 'Primero guarda la clave de la copia',
    advice: 'Guárdala en un gestor de contraseñas o en papel, y no en la misma nube.',
    noReset:
      'Nadie puede recuperarla por ti. Si la pierdes junto con todos tus dispositivos, los archivos no podrán abrirse.',
    others:
      'Tus otros dispositivos dejan de sincronizar hasta que la escribas allí. Mientras tanto puedes seguir anotando en ellos.',
    outdated: 'Actualiza antes Notchbook en {{devices}}. La versión antigua volvería a guardar tus datos sin cifrar.',
  },
  ask: {
    folder: {
      title: 'Esta carpeta está cifrada',
      text: 'Escribe la clave que guardaste. Cualquier dispositivo que use la carpeta la muestra en Ajustes → Sincronización. Si no queda ninguno, elige una carpeta vacía para empezar de nuevo.',
    },
    oldFiles: { title: 'Escribe la clave anterior', text: 'Solo se usa para leer los archivos que quedaron.' },
    backup: { title: 'Esta copia está cifrada', text: 'Escribe la clave que guardaste al hacerla.' },
  },
  oldFiles: {
    headline: 'Hay archivos sin cifrar',
    plain_one: '{{count, figure}} archivo de la carpeta no está cifrado y no se combinó.',
    plain_other: '{{count, figure}} archivos de la carpeta no están cifrados y no se combinaron.',
    encrypted_one: '{{count, figure}} archivo de la carpeta usa otra clave y no se combinó.',
    encrypted_other: '{{count, figure}} archivos de la carpeta usan otra clave y no se combinaron.',
    advice: 'Se resuelve solo cuando todos tus dispositivos estén actualizados y vuelvan a sincronizar.',
    review: 'Revisar',
    question: 'Archivos que quedaron atrás',
    message:
      'Pudo escribirlos un dispositivo que no estaba al día, pero también cualquiera que tenga acceso a la carpeta.',
    merge: 'Combinarlos',
    mergeHint: 'Antes se hace una copia preventiva.',
    enterKey: 'Escribir su clave',
    remove: 'Eliminarlos',
    removeHint: 'Se pierde lo que contengan y no esté en ningún dispositivo.',
  },
  backup: { title: 'Hacer una copia cifrada', detail: 'El mismo archivo, que solo se abre con una clave' },
} satisfies typeof en;
