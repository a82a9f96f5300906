import type en from '../en/profile';
import type { Translation } from '../translation';

export default {
 "editor": {
  "edit": "Editar perfil",
  "new": "Nuevo perfil",
  "name": "Nombre",
  "location": "Ubicación",
  "save": "Guardar",
  "notSaved": "No se guardó. Vuelva a intentar.",
  "checklistWaiting": "El archivo de la lista se abrirá cuando salga del editor.",
  "lists": "Listas",
  "full": "Esta lista está llena",
  "moreForItems": "Más opciones de artículos",
  "noReadings": "El perfil no tiene lecturas."
 },
 "button": {
  "add": "Agregar",
  "done": "Listo",
  "close": "Cerrar",
  "delete": "Eliminar",
  "ok": "Aceptar"
 },
 "list": {
  "users": {
   "title": "Usuarios",
   "empty": "Aún no hay usuarios. Agregue a las personas que toman lecturas.",
   "add": "Agregar usuario",
   "new": "Nuevo usuario",
   "edit": "Editar usuario",
   "delete": "Eliminar usuario",
   "count_one": "{{count, number}} usuario en la lista",
   "count_other": "{{count, number}} usuarios en la lista"
  },
  "items": {
   "title": "Artículos",
   "empty": "Aún no hay artículos. Agregue los alimentos por medir, con sus límites.",
   "add": "Agregar artículo",
   "new": "Nuevo artículo",
   "edit": "Editar artículo",
   "delete": "Eliminar artículo",
   "count_one": "{{count, number}} artículo en la lista",
   "count_other": "{{count, number}} artículos en la lista"
  },
  "notes": {
   "title": "Notas",
   "empty": "Aún no hay notas. Agregue acciones correctivas para elegir con un toque.",
   "add": "Agregar nota",
   "new": "Nueva nota",
   "edit": "Editar nota",
   "delete": "Eliminar nota",
   "count_one": "{{count, number}} nota en la lista",
   "count_other": "{{count, number}} notas en la lista"
  },
  "recipients": {
   "title": "Correos",
   "empty": "Aún no hay correos. Agregue las direcciones de correo que reciben los resultados.",
   "add": "Agregar correo",
   "new": "Nuevo correo",
   "edit": "Editar correo",
   "delete": "Eliminar correo",
   "count_one": "{{count, number}} correo en la lista",
   "count_other": "{{count, number}} correos en la lista"
  }
 },
 "entry": {
  "field": {
   "users": "Nombre de usuario",
   "notes": "Nota",
   "recipients": "Dirección de correo"
  },
  "added": "Se agregó {{name}}",
  "position": "Posición {{place}} de {{all}}",
  "after": "Después de {{name}}",
  "first": "Al inicio de la lista",
  "moveUp": "Subir",
  "moveDown": "Bajar",
  "delete": "¿Eliminar {{name}}?",
  "deleteText": "Las lecturas guardadas no cambian."
 },
 "item": {
  "label": "Nombre",
  "unit": "Unidad",
  "low": "Límite mínimo",
  "high": "Límite máximo",
  "noLimit": "Ninguno",
  "converted": "{{was}} cambió a {{now}}",
  "keepFigures": "Dejar los números",
  "commonLimits": "Límites comunes",
  "more": "Grupo, pregunta y enfriamiento",
  "group": "Grupo",
  "noGroup": "Ninguno",
  "groupsInUse": "Grupos en uso",
  "ask": "Pregunta antes de guardar",
  "noAsk": "Ninguna",
  "askHint": "Por ejemplo, “¿Qué plato?”"
 },
 "cooling": {
  "title": "Tiempo de enfriamiento",
  "none": "No",
  "oneStage": "Una etapa",
  "twoStages": "Dos etapas (EE. UU.)",
  "from": "El tiempo empieza en",
  "fromFirst": "La primera medición",
  "firstTo": "Primero bajar a",
  "firstMinutes": "En un máximo de",
  "minutes": "Tiempo para bajar al límite máximo",
  "minutesSign": "min",
  "counted": "Se cuenta desde el inicio",
  "countedTo": "Hasta {{high}}, contado desde el inicio"
 },
 "groups": {
  "title": "Grupos y horas",
  "text": "Si un grupo tiene horas, la app pide revisar el grupo a esas horas.",
  "add": "Agregar grupo",
  "new": "Nuevo grupo",
  "edit": "Editar grupo",
  "name": "Nombre del grupo",
  "times": "Horas",
  "noTimes": "Ninguna",
  "timesHint": "Por ejemplo, 7:00, 12:00, 10pm",
  "days": "Días",
  "items": "Artículos del grupo",
  "delete": "Eliminar grupo",
  "deleteText": "Los artículos del grupo se conservan, sin horas fijas."
 },
 "zone": {
  "text": "Las horas de revisión siguen el reloj de la cocina, no el de este teléfono.",
  "use": "Usar la zona horaria del teléfono",
  "changed": "La cocina ya usa la zona horaria de este teléfono"
 },
 "paste": {
  "title": "Pegar filas",
  "rows": "Filas",
  "hint": "Copie los artículos y sus límites de una hoja de cálculo, o escriba un artículo por línea, como “Leche: 0 a 5 °C”.",
  "empty": "Primero pegue las filas",
  "review": "Revisar",
  "reviewTitle": "Filas pegadas"
 },
 "export": {
  "button": "Exportar lista",
  "downloaded": "Se descargó {{name}}",
  "failed": "No se exportó"
 },
 "delete": {
  "button": "Eliminar perfil",
  "loss_one": "Esto elimina {{count, number}} lectura de este dispositivo. No se puede deshacer.",
  "loss_other": "Esto elimina {{count, number}} lecturas de este dispositivo. No se puede deshacer.",
  "noCopy": "No hay otra copia.",
  "allCopied": "Todas las lecturas están en un respaldo.",
  "someCopied_one": "{{count, number}} lectura no tiene otra copia. Las demás están en un respaldo.",
  "someCopied_other": "{{count, number}} lecturas no tienen otra copia. Las demás están en un respaldo.",
  "others_one": "También se pierde, sin otra copia: {{count, number}} registro de enfriamiento, revisiones o notas.",
  "others_other": "También se pierden, sin otra copia: {{count, number}} registros de enfriamiento, revisiones o notas.",
  "name": "Escriba el nombre del perfil",
  "wrongName": "Escriba “{{name}}” para eliminar el perfil",
  "failed": "No se eliminó"
 },
 "starterActions": {
  "cooked": "Se cocinó o recalentó más",
  "moved": "Se pasó a otro refrigerador",
  "checked": "Se volvió a medir",
  "thrownAway": "Se desechó",
  "reported": "Se avisó al gerente"
 },
 "example": {
  "title": "Empezar con un ejemplo",
  "name": { "uk": "Reino Unido", "us": "EE. UU." },
  "caution": "Estos valores son solo un inicio",
  "source": { "uk": "Los límites siguen las normas y guías de higiene del Reino Unido.", "us": "Los límites siguen el Código de Alimentos de la FDA." },
  "localRules": "Sus normas locales y su propio plan deciden los límites y las horas."
 },
 "usExample": {
  "name": "Cocina de EE. UU.",
  "coldHolding": "Mantener frío",
  "hotLine": "Línea caliente",
  "receiving": "Recepción de refrigerados",
  "cooking": "Cocción",
  "walkIn": "Cuarto frío",
  "saladBar": "Ensaladas",
  "freezer": "Congelador",
  "hotHolding": "Baño maría",
  "delivery": "Entrega",
  "fish": "Pescado",
  "groundBeef": "Carne molida",
  "poultry": "Aves",
  "reheated": "Recalentado",
  "cooling": "Enfriamiento",
  "whichSupplier": "¿Qué proveedor?",
  "whichDish": "¿Qué plato?",
  "whichFood": "¿Qué alimento?",
  "cookedLonger": "Se cocinó más",
  "moved": "Al cuarto frío",
  "refused": "Entrega rechazada",
  "discarded": "Se desechó",
  "reported": "Se avisó al gerente"
 }
} satisfies Translation<typeof en>;
