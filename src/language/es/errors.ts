import type en from '../en/errors';
import type { Translation } from '../translation';

export default {
  plain: {
    profileDeleted: 'Este perfil fue eliminado.',
    newerDatabase:
      'Estos registros se guardaron con una versión más nueva de HACCP Log. Actualice la app para abrirlos.',
    recordsLost:
      'Los registros de este dispositivo están dañados. Cierre la app y vuelva a abrirla para ver qué hacer.',
    tooDamagedToSave:
      'Una base de datos está tan dañada que la app no puede guardarla. Sigue en este navegador, así que no borre los datos del sitio.',
    noRoomForDamaged:
      'Este navegador no puede conservar otra base de datos dañada. Use la app en otro navegador.',
    deviceFull: 'Este dispositivo está lleno. Libere espacio y vuelva a intentar.',
    insecureAddress: 'El navegador solo guarda registros en una dirección https o en localhost.',
    openInAnotherTab: 'HACCP Log ya está abierto en otra pestaña. Cierre esa pestaña y vuelva a intentar.',
    nothingToSend: 'No hay lecturas para enviar',
    nothingToPrint: 'No hay nada para imprimir en estas fechas. Elija otras fechas.',
    tooMuchToPrint: 'Es demasiado para una sola impresión. Elija menos fechas.',
    deletedMeanwhile: 'Se eliminaron lecturas mientras la app las leía. Vuelva a intentar.',
    dayHasReadings: 'Ese día se midieron alimentos, así que no se puede marcar como Cerrado.',
    batchStillCooling:
      'El reloj de este teléfono está adelantado y al lote todavía le queda tiempo. Corrija la fecha y la hora.',
    wrongClockForTimes:
      'El reloj de este teléfono está mal. Corrija la fecha y la hora antes de cambiar las horas de revisión.',
    stillRestoring: 'Este perfil aún se está restaurando. Vuelva a intentar cuando termine la restauración.',
    signedOut: 'Vuelva a iniciar sesión en el respaldo.',
    wrongPassword: 'El correo o la contraseña no son correctos.',
    serverUnreachable: 'No se pudo conectar con el servidor. Revise la conexión.',
    notTheServer:
      'La respuesta no vino de un servidor de respaldo. Revise la dirección y si el Wi-Fi pide iniciar sesión.',
    notBackupFile:
      'Este no es un archivo de respaldo de HACCP Log. Elija un archivo cuyo nombre termine en .haccplog.',
    backupNewer:
      'Este archivo se guardó con una versión más nueva de HACCP Log. Actualice la app para restaurarlo.',
    backupCut: 'Este archivo está incompleto: le falta el final. Vuelva a copiarlo o descargarlo.',
    backupAltered: 'Este archivo se dañó o se modificó después de guardarse. Use otra copia.',
    backupOversized: 'Este archivo contiene mucho más que cualquier respaldo real. Use otra copia.',
    changedWhileSaving:
      'Se unió o se eliminó un perfil mientras se creaba el archivo. Vuelva a guardar el archivo.',
    noServer: 'Escriba la dirección del servidor',
    notServerAddress: 'Escriba la dirección así: https://respaldo.ejemplo.com',
    notHttps: 'La dirección debe empezar con https://',
    noPassword: 'Escriba la contraseña',
    notText: 'Escriba esto como texto',
    notAddress: 'Escriba la dirección así: nombre@ejemplo.com',
  },
  empty: {
    profileName: 'Escriba el nombre del perfil',
    userName: 'Escriba el nombre',
    label: 'Escriba el nombre del artículo',
    group: 'Escriba el nombre del grupo',
    ask: 'Escriba la pregunta',
    note: 'Escriba la nota',
  },
  tooLong: {
    profileName: 'Acorte el nombre del perfil a {{most}} caracteres',
    location: 'Acorte la ubicación a {{most}} caracteres',
    userName: 'Acorte el nombre a {{most}} caracteres',
    label: 'Acorte el nombre del artículo a {{most}} caracteres',
    group: 'Acorte el nombre del grupo a {{most}} caracteres',
    ask: 'Acorte la pregunta a {{most}} caracteres',
    answer: 'Acorte la respuesta a {{most}} caracteres',
    note: 'Acorte la nota a {{most}} caracteres',
    email: 'Acorte la dirección a {{most}} caracteres',
  },
  tooManyAddresses:
    'Un perfil admite hasta {{most}} direcciones. Primero quite una dirección en el editor del perfil.',
  serverSays: 'El servidor dice: {{reason}}',
  serverStatus:
    '{{address}} respondió con el error {{status}}. Revise la dirección y que el servidor esté actualizado.',
  fault: {
    crashed: 'Algo salió mal',
    notOpened: 'No se pudieron abrir los registros',
    notRead: 'No se pudieron leer los registros',
    nothingLost: 'No se cambió ni se borró nada.',
  },
  lost: {
    damaged: {
      title: 'Los registros están dañados',
      text: 'La app no puede leer todos o algunos de los registros de este dispositivo. Primero intente abrir los registros y guarde un archivo de respaldo o exporte lo que pueda. Luego empiece de nuevo y restaure desde un archivo de respaldo o su servidor de respaldo.',
    },
    emptied: {
      title: 'Los registros se perdieron',
      text: 'Este dispositivo tenía lecturas y ahora no tiene ninguna. El sistema borró los registros, o su archivo se dañó. Empiece de nuevo y luego restaure desde un archivo de respaldo o su servidor de respaldo.',
    },
    startAgain: 'Empezar de nuevo',
    tryToOpen: 'Intentar abrir los registros',
    failed: { openAnyway: 'No se pudieron abrir los registros', startAfresh: 'No se pudo empezar de nuevo' },
    symptom: 'SQLite informa: {{symptom}}',
    confirm: {
      title: '¿Empezar sin registros?',
      text: 'La app conserva el archivo dañado y no lo vuelve a abrir. En Ajustes puede intentar guardar el archivo para repararlo.',
      button: 'Empezar vacío',
    },
  },
} satisfies Translation<typeof en>;
