import type en from '../en/accuracy';
import type { Translation } from '../translation';

export default {
  title: 'Precisión del termómetro',
  check: 'Probar precisión',
  passed: 'Pasó',
  failed: 'Falló',
  point: {
    iced: 'Agua con hielo: {{value}}',
    boiling: 'Agua hirviendo: {{value}}',
    boilingAt: 'Agua hirviendo a {{expected}}: {{value}}',
    notStable: 'no estable',
  },
  passedOn: 'Pasó el {{date}}',
  failedOn: { iced: 'Falló en agua con hielo el {{date}}', boiling: 'Falló en agua hirviendo el {{date}}' },
  dueNow: 'toca ahora',
  dueOn: 'toca el {{date}}',
  effect: {
    typed:
      'Los valores escritos llevan una advertencia hasta que un termómetro sin Bluetooth pase la prueba.',
    iced: 'Las lecturas de {{name}} llevan una advertencia hasta que pase en agua con hielo.',
    boiling: 'Las lecturas de {{name}} llevan una advertencia hasta que pase en agua hirviendo.',
  },
  standing: 'Precisión: {{standing}}',
  neverChecked: 'Todavía no se ha probado la precisión de este termómetro.',
  anyThermometer: 'También puede probar un termómetro sin Bluetooth.',
  whichProfile: '¿Para qué perfil es la prueba?',
  plan: {
    steps:
      'Llene un vaso con hielo picado, agregue agua y revuelva. El termómetro pasa si la diferencia es de {{gap}} o menos. La app nunca cambia los valores.',
    withoutBluetooth: 'Sin Bluetooth',
    name: 'Nombre del termómetro',
    checkedBefore: 'Probados antes',
    boilingToo: 'También en agua hirviendo',
    boilsAt: 'Aquí el agua hierve a',
    altitude: 'En lugares altos el agua hierve a menor temperatura.',
    boilingRange: 'Escriba de {{low}} a {{high}} {{unit}}',
    start: 'Empezar',
  },
} satisfies Translation<typeof en>;
