import type en from '../en/settings';
import type { Translation } from '../translation';

export default {
  title: 'Ajustes',
  lostOnClose: 'El cambio se pierde al cerrar la app.',
  unit: 'Unidad de temperatura',
  language: {
    title: 'Idioma',
    ofPhone: 'Igual que el teléfono',
    ofSettings: 'Igual que en Ajustes',
    forName: 'Idioma de {{name}}',
    overridden: '{{chosen}}. El usuario elegido tiene otro idioma.',
  },
  measuring: 'Medición',
  pairedProbe: 'Termómetro vinculado',
  noProbe: 'Sin vincular',
  window: {
    title: 'Tiempo de estabilidad',
    value_one: 'Estable por {{count, number}} segundo',
    value_other: 'Estable por {{count, number}} segundos',
  },
  tolerance: { title: 'Tolerancia de estabilidad', value: 'Dentro de ±{{difference}}' },
  decrease: 'Reducir {{setting}}',
  increase: 'Aumentar {{setting}}',
  skipNotes: {
    title: 'Omitir la nota si la lectura pasa',
    detail: 'Si falla, siempre se pide una acción correctiva',
  },
  reminders: {
    title: 'Recordatorios',
    notAllowed: 'Las notificaciones no están permitidas',
    allow: 'Permitir',
    allowInBrowser: 'Permita las notificaciones de este sitio en los ajustes del navegador.',
    detail: 'Cuando toca una revisión o una lectura de enfriamiento',
    onTime: 'Recibir recordatorios a tiempo',
    onTimeDetail: 'Android puede avisar una hora tarde. Permita “Alarmas y recordatorios” para HACCP Log.',
    onlyWhileOpen: 'En un navegador, los recordatorios solo aparecen mientras la app está abierta.',
  },
  diagnostics: {
    title: 'Diagnóstico',
    send: 'Enviar informes de errores',
    detail: 'A Firebase Crashlytics, sin lecturas, nombres ni direcciones. Se aplica al reiniciar la app.',
    unavailable: 'El diagnóstico no está configurado en esta versión, así que no se envía nada.',
  },
  privacy: {
    title: 'Privacidad',
    detail: 'Qué se guarda y qué se envía',
    summary: 'HACCP Log no necesita una cuenta. No tiene anuncios y no rastrea su actividad.',
    device: {
      title: 'En este dispositivo',
      text: 'La app guarda sus listas, lecturas y notas, los nombres del personal y las direcciones a las que envía resultados. El respaldo de iCloud o de Google de su teléfono puede incluir estos datos.',
    },
    sending: {
      title: 'Lo que usted envía',
      text: 'Un correo, una impresión, un archivo de respaldo o el historial del termómetro solo sale de la app cuando usted lo pide. Los archivos de respaldo no están cifrados, y uno guardado durante una restauración indica su cuenta de respaldo. El historial del termómetro no contiene nombres de personas ni artículos.',
    },
    backup: {
      title: 'Respaldo en la nube',
      text: 'Si inicia sesión, su correo, su contraseña y sus registros van al servidor que usted eligió. Quien administra ese servidor puede leer los registros. Los registros se quedan ahí después de cerrar la sesión.',
    },
    crashes: {
      title: 'Informes de errores',
      text: 'Están desactivados hasta que usted los active. Cada informe va a Firebase Crashlytics, de Google. Dice dónde falló la app y en qué tipo de teléfono, con un identificador al azar. No contiene lecturas, nombres ni direcciones.',
    },
    bluetooth: {
      title: 'Bluetooth',
      text: 'La app usa Bluetooth solo para encontrar y leer su termómetro. Android 11 y anteriores piden la Ubicación antes de buscar, pero la app nunca lee su ubicación.',
    },
    deleting: {
      title: 'Cómo borrar sus datos',
      text: 'Elimine la app, o borre los datos del sitio en el navegador. Para borrar la copia de un servidor, hable con quien lo administra.',
    },
  },
} satisfies Translation<typeof en>;
