import type en from '../en/probe';
import type { Translation } from '../translation';

export default {
  title: 'Vincular termómetro',
  status: {
    unpaired: 'Sin vincular',
    connecting: 'Conectando',
    live: 'En vivo',
    lost: 'Sin señal',
  },
  fault: {
    sensor: 'Error del sensor. Revise la punta y el cable del termómetro.',
    tooCold: 'Sin valor. Este termómetro no mide menos de -20 °C (-4 °F).',
    oldValue: 'El termómetro envió un valor anterior. Espere una lectura nueva.',
    chooseAgain: 'Toque Reconectar y vuelva a elegir el termómetro.',
    pairAgain: 'Vuelva a vincular el termómetro con este teléfono.',
    silent: 'El termómetro no envía lecturas. Apáguelo y enciéndalo.',
    switchedOff: 'El termómetro se apagó.',
  },
  caution: {
    infrared: 'El infrarrojo solo mide la superficie, no el centro.',
    overheating: 'El termómetro está muy caliente. Déjelo enfriar.',
  },
  block: {
    off: 'Bluetooth está apagado',
    refused: 'Sin permiso de Bluetooth',
    locationOff: 'La ubicación está apagada',
    unsupported: 'Aquí no hay Bluetooth',
  },
  steps: {
    allowLocation: 'En los ajustes de esta app, abra Permisos y permita Ubicación.',
    allowNearby: 'En los ajustes de esta app, abra Permisos y permita Dispositivos cercanos.',
    allowOnIos: 'En los ajustes de esta app, active Bluetooth.',
    allowInBrowser:
      'Abra la configuración del sitio junto a la barra de direcciones y permita los dispositivos Bluetooth.',
    turnOn: 'Active Bluetooth y regrese.',
    turnOnInIos: 'En Configuración, regrese a la primera página, toque Bluetooth y actívelo.',
    turnOnForBrowser: 'Active Bluetooth en los ajustes del sistema y revise que el navegador pueda usarlo.',
    turnOnLocation:
      'Esta versión de Android solo encuentra termómetros con la ubicación activada. La app no usa su posición.',
    noBluetooth: 'Este dispositivo no tiene Bluetooth de bajo consumo que la app pueda usar.',
    useHttps: 'Para usar Bluetooth, abra esta página en una dirección https o en localhost.',
    linuxFlag:
      'En Linux, active chrome://flags/#enable-experimental-web-platform-features y reinicie el navegador.',
    useChrome:
      'Abra esta página en Chrome o Edge, en una computadora o en Android, o use la app del teléfono.',
  },
  manualWorks: 'Todavía puede usar Entrada manual.',
  open: {
    app: 'Abrir ajustes',
    bluetooth: 'Abrir ajustes de Bluetooth',
    location: 'Abrir ajustes de ubicación',
  },
  first: {
    title: 'Encienda el termómetro',
    text: 'Téngalo cerca y toque Buscar termómetro. No debe estar conectado a otro teléfono.',
  },
  find: 'Buscar termómetro',
  showAll: '¿No aparece? Ver todos',
  nearby: {
    probes: 'Termómetros cercanos',
    others: 'Otros dispositivos',
    paused: 'El teléfono pausó la búsqueda. Espere medio minuto.',
    found: 'Toque su termómetro para conectarlo.',
    searching: 'Buscando. El termómetro debe estar encendido y sin conexión a otro teléfono.',
  },
  signal: {
    none: 'Sin señal',
    strong: 'Señal fuerte, {{rssi}} dBm',
    fair: 'Señal media, {{rssi}} dBm',
    weak: 'Señal débil, {{rssi}} dBm',
  },
  problem: {
    notAProbe: '{{name}} no es un termómetro compatible.',
    unreachable:
      'No se pudo conectar con {{name}}. Revise que esté encendido, cerca y sin conexión a otro teléfono.',
    notSaved: '{{name}} está conectado, pero no se pudo guardar. Revise que haya espacio libre.',
    notForgotten: '{{name}} puede reaparecer al abrir la app. Revise que haya espacio libre.',
    noList: 'El navegador no pudo mostrar los dispositivos Bluetooth. Vuelva a intentar.',
    noAnswer: 'El termómetro no respondió.',
  },
  pairing: 'Vinculando',
  yours: 'Su termómetro',
  outOfRange: 'Fuera de rango',
  reconnecting: 'Reconectando, {{retry}} de {{most}}',
  reconnect: 'Reconectar',
  battery: {
    ok: 'Batería bien',
    low: 'Batería baja',
    at: 'Batería {{percent}}%',
    lowAt: 'Batería baja, {{percent}}%',
  },
  identify: 'Identificar',
  watchLight: 'Mire la luz del termómetro',
  forget: {
    open: 'Olvidar',
    title: '¿Olvidar este termómetro?',
    text: 'La app ya no se conectará con {{name}}. Sus lecturas se conservan.',
    confirm: 'Olvidar termómetro',
  },
  log: {
    share: 'Compartir historial del termómetro',
    notShared: 'No se compartió el historial del termómetro',
  },
} satisfies Translation<typeof en>;
