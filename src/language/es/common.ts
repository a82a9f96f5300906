import type en from '../en/common';
import type { Translation } from '../translation';

export default {
  languageName: 'Español',
  back: 'Atrás',
  cancel: 'Cancelar',
  tryAgain: 'Reintentar',
  notSaved: 'No se guardó',
  loading: 'Cargando',
  updating: { title: 'Actualizando sus registros', text: 'Puede tardar un minuto. Deje la app abierta.' },
  search: 'Buscar',
  nothingFound: 'No se encontró nada',
  showMore: 'Ver más ({{more}})',
  deleted: 'Esto fue eliminado',
  today: 'Hoy',
  yesterday: 'Ayer',
  namesAndMore_one: '{{names}} y {{count, number}} más',
  namesAndMore_other: '{{names}} y {{count, number}} más',
  preparing_one: 'Preparando {{count, number}} lectura',
  preparing_other: 'Preparando {{count, number}} lecturas',
  result: { P: 'Pasa', F: 'Falla' },
  limits: {
    range: '{{low}} a {{high}} {{unit}}',
    low: '{{limit}} o más',
    high: '{{limit}} o menos',
  },
  alert: {
    above: 'Temperatura alta: {{gap}} arriba del límite',
    below: 'Temperatura baja: {{gap}} abajo del límite',
  },
  comparison: { above: '{{value}} es más que {{limit}}', below: '{{value}} es menos que {{limit}}' },
  note: { label: 'Nota', placeholder: 'Escriba una nota' },
  signer: { question: '¿Quién firma?', signedBy: 'Firma: {{name}}' },
  discard: {
    title: '¿Descartar los cambios?',
    text: 'Lo que escribió no se ha guardado.',
    confirm: 'Descartar',
    keep: 'Seguir editando',
  },
  lookalike: {
    title: 'Algunos nombres se verán iguales',
    text: 'La lista de lecturas muestra solo los primeros 12 caracteres de {{labels}}.',
  },
  sameKitchen: {
    changes: 'Al unirlas cambia la lista de este teléfono:',
    changesNothing: 'Al unirlas no cambia la lista de este teléfono.',
    title: '¿Es la misma cocina?',
    foundIn: {
      backup: '“{{kitchen}}” está en este teléfono y en el respaldo.',
      file: '“{{kitchen}}” está en este teléfono y en este archivo.',
    },
    effect:
      '“Misma cocina” une los dos perfiles y sus lecturas. Eso no se puede deshacer. Si son dos cocinas distintas, elija “Dejar separadas”.',
    same: 'Misma cocina',
    apart: 'Dejar separadas',
  },
} satisfies Translation<typeof en>;
