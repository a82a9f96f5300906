import type en from '../en/checklist';
import type { Translation } from '../translation';

export default {
 "count": {
  "users_one": "{{count, number}} usuario",
  "users_other": "{{count, number}} usuarios",
  "items_one": "{{count, number}} artículo",
  "items_other": "{{count, number}} artículos",
  "notes_one": "{{count, number}} nota",
  "notes_other": "{{count, number}} notas",
  "recipients_one": "{{count, number}} destinatario",
  "recipients_other": "{{count, number}} destinatarios",
  "groups_one": "{{count, number}} grupo",
  "groups_other": "{{count, number}} grupos"
 },
 "weekday": {
  "Mon": "lun",
  "Tue": "mar",
  "Wed": "mié",
  "Thu": "jue",
  "Fri": "vie",
  "Sat": "sáb",
  "Sun": "dom"
 },
 "schedule": {
  "none": "sin horas fijas",
  "daily": "{{times}} todos los días",
  "onDays": "{{times}} los días {{days}}"
 },
 "cooling": {
  "stage": "a {{to}} en {{time}}",
  "stageFrom": "de {{from}} a {{to}} en {{time}}",
  "twoStages": "{{first}}, y {{last}}",
  "minutes": "{{minutes}} min",
  "hours": "{{hours}} h"
 },
 "fault": {
  "plain": {
   "noUnit": "Indique la unidad como \"C\" o \"F\"",
   "noLimits": "Escriba un límite mínimo, uno máximo o ambos",
   "inList": "Esto ya está en la lista",
   "nameTaken": "Otro perfil tiene este nombre",
   "stages": "Indique una o dos etapas de enfriamiento",
   "coolingNeedsHigh": "Escriba el límite máximo: ahí termina el enfriamiento",
   "noDays": "Elija al menos un día",
   "notList": "Escriba esto como una lista entre corchetes"
  },
  "missing": { "low": "Escriba el límite mínimo", "high": "Escriba el límite máximo" },
  "missingOrNone": { "low": "Escriba el límite mínimo, o {{none}} si no hay", "high": "Escriba el límite máximo, o {{none}} si no hay" },
  "notNumber": {
   "low": "Escriba el límite mínimo solo con números, como -18 o 4.5",
   "high": "Escriba el límite máximo solo con números, como -18 o 4.5",
   "from": "Escriba el inicio del enfriamiento solo con números, como -18 o 4.5",
   "firstTo": "Escriba la primera meta de enfriamiento solo con números, como -18 o 4.5",
   "to": "Escriba la última meta de enfriamiento solo con números, como -18 o 4.5"
  },
  "outOfRange": {
   "low": "Mantenga el límite mínimo en el rango de {{range}}",
   "high": "Mantenga el límite máximo en el rango de {{range}}",
   "from": "Mantenga el inicio del enfriamiento en el rango de {{range}}",
   "firstTo": "Mantenga la primera meta de enfriamiento en el rango de {{range}}",
   "to": "Mantenga la última meta de enfriamiento en el rango de {{range}}"
  },
  "lowNotLess": "El límite mínimo ({{low}}) debe ser menor que el máximo ({{high}})",
  "cooling": {
   "fromTooCold": "El inicio del enfriamiento debe ser mayor que {{figure}}",
   "firstTooCold": "La primera meta de enfriamiento debe ser mayor que {{figure}}",
   "lastNotHigh": "La última meta de enfriamiento debe ser el límite máximo ({{figure}})",
   "notMinutes": "Indique los minutos de enfriamiento con un número entero de 1 a {{figure}}",
   "lastTooSoon": "Las dos etapas se cuentan desde el inicio, así que dé a la última más de {{figure}} min"
  },
  "text": {
   "notTime": "“{{text}}” no es una hora. Escriba la hora como 07:00 o 7am",
   "notDay": "“{{text}}” no es un día. Escriba el día en inglés, como Mon o Monday",
   "keyTwice": "“{{text}}” aparece dos veces con valores distintos. Deje un solo valor"
  },
  "tooClose": "Deje al menos {{minutes}} minutos entre {{first}} y {{second}}",
  "tooMany": {
   "users": "Hay {{found, number}} usuarios, y el máximo es {{most}}",
   "items": "Hay {{found, number}} artículos, y el máximo es {{most}}",
   "notes": "Hay {{found, number}} notas, y el máximo es {{most}}",
   "recipients": "Hay {{found, number}} destinatarios, y el máximo es {{most}}",
   "groups": "Hay {{found, number}} grupos, y el máximo es {{most}}",
   "times": "Hay {{found, number}} horas, y el máximo es {{most}}"
  },
  "repeated": { "name": "Este nombre también está en la línea {{line}}. Use dos nombres distintos", "label": "Este nombre también está en la línea {{line}}. Use dos nombres distintos" },
  "shape": {
   "profile": "Indique el nombre del perfil así: {{example}}",
   "items": "Agregue la lista de artículos así: {{example}}",
   "item": "Escriba el artículo así: {{example}}",
   "group": "Escriba el grupo así: {{example}}",
   "cooling": "Escriba el enfriamiento así: {{example}}"
  }
 },
 "file": {
  "atKey": "Línea {{line}}, {{key}}: {{fault}}",
  "atEntry": {
   "users": "Línea {{line}}, usuario {{entry}}: {{fault}}",
   "items": "Línea {{line}}, artículo {{entry}}: {{fault}}",
   "notes": "Línea {{line}}, nota {{entry}}: {{fault}}",
   "recipients": "Línea {{line}}, destinatario {{entry}}: {{fault}}",
   "groups": "Línea {{line}}, grupo {{entry}}: {{fault}}"
  },
  "invalid": "La línea {{line}} no es JSON válido: {{advice}}",
  "syntax": {
   "cutShort": "El archivo termina antes de tiempo: falta cerrar con } o ]",
   "quotes": "Ponga el texto entre comillas dobles rectas, como \"Leche\", y escriba los números como -18 o 4.5",
   "extraComma": "Quite la coma que sobra",
   "noComma": "Falta una coma aquí, o al final de la línea anterior",
   "noColon": "Faltan los dos puntos",
   "noValue": "Falta un valor",
   "comment": "Quite el comentario",
   "noQuote": "Faltan las comillas de cierre",
   "hiddenCharacter": "Quite la tabulación o el carácter oculto del texto entre comillas",
   "backslash": "Escriba la barra invertida como \\\\",
   "afterEnd": "Quite lo que sigue a la última }"
  },
  "openQuote": "La fila {{row}} tiene comillas sin cerrar. Quite o cierre las comillas.",
  "refusal": {
   "unreadable": "No se pudo abrir el archivo. Guárdelo en este dispositivo y vuelva a elegirlo.",
   "tooLarge": "El archivo pesa más de 1 MB. Deje en el archivo solo la lista de control.",
   "empty": "El archivo está vacío.",
   "notUtf8": "Esto no es texto UTF-8. Guárdelo como “CSV UTF-8”, o elija el .xlsx. No se puede importar un PDF ni una foto.",
   "jsonNotUtf8": "Esto no es texto UTF-8. Guarde el archivo como UTF-8 y vuelva a elegirlo.",
   "fenced": "La lista está dentro de un bloque de código, como en un chat. Quite las líneas con ``` y todo el texto fuera de ellas.",
   "notJson": "Esto no es una lista de control. Una lista es un archivo JSON que empieza con {.",
   "tooDeep": "Esto no es una lista de control: tiene demasiados corchetes, unos dentro de otros.",
   "noList": "Esto no es una lista de control. Una lista necesita una columna de artículos y otra de límites.",
   "tooManyRows": "Hay más de {{most, number}} filas. Deje solo la lista de artículos.",
   "tooBigInside": "El libro tiene demasiados datos. Copie la lista de artículos a un libro nuevo.",
   "damaged": "Esto no es un libro .xlsx, o está dañado. Guárdelo de nuevo como .xlsx o “CSV UTF-8”.",
   "oldWorkbook": "Este es un libro .xls antiguo, o tiene contraseña. Guárdelo como .xlsx sin contraseña.",
   "openDocument": "Este es un archivo OpenDocument (.ods). Guárdelo como .xlsx o “CSV UTF-8”.",
   "appleNumbers": "Este es un archivo de Apple Numbers. En Numbers, expórtelo a Excel o CSV."
  }
 },
 "import": {
  "title": "Importar lista",
  "choose": "Elegir archivo",
  "chooseAnother": "Elegir otro archivo",
  "start": "Elija una lista u hoja de cálculo",
  "startText": "Use un archivo de lista de control, o su propia lista de artículos y límites en .xlsx o CSV. Si el archivo llegó por correo, primero guarde el adjunto. No se guarda nada hasta que usted confirme.",
  "problems_one": "{{count, number}} problema con este archivo",
  "problems_other": "{{count, number}} problemas con este archivo",
  "nothingSaved": "No se guardó nada.",
  "kept": {
   "users": "Los usuarios no cambian",
   "items": "Los artículos no cambian",
   "notes": "Las notas no cambian",
   "recipients": "Los destinatarios no cambian"
  },
  "noTimes": "No se indican horas",
  "noItems": "Esta lista no tiene artículos",
  "noItemsText": "No habrá nada que medir.",
  "ignored_one": "Se ignoró {{count, number}} campo",
  "ignored_other": "Se ignoraron {{count, number}} campos",
  "checkSpelling": "Revise cómo se escribió {{keys}}.",
  "profileName": "Nombre del perfil",
  "creates": "Crea un perfil nuevo",
  "replaces": "Reemplaza la lista de {{name}}",
  "readingsKept": "Las lecturas se conservan.",
  "clear": "Borrar grupos, horas, preguntas y enfriamiento",
  "clearText": "Solo los que este archivo no menciona",
  "notSaved": "No se guardó. No se cambió nada.",
  "outdated": "Aún no se guardó: los perfiles cambiaron. Revise este resumen y confirme de nuevo.",
  "confirm": "Confirmar",
  "done": "Se importó {{name}}"
 },
 "replace": {
  "title": "¿Reemplazar {{name}}?",
  "keeps_one": "El perfil conserva {{count, number}} lectura.",
  "keeps_other": "El perfil conserva sus {{count, number}} lecturas.",
  "unchanged": "No cambia nada.",
  "confirm": "Reemplazar"
 },
 "changes": {
  "title": {
   "rules": "Cambios en límites y revisiones",
   "removed": "Se quita",
   "added": "Se agrega",
   "other": "Otros cambios"
  },
  "none": "nada",
  "line": "{{subject}}: antes {{was}}, ahora {{now}}",
  "spelling": "Escritura",
  "of": {
   "group": "{{label}}, grupo",
   "ask": "{{label}}, pregunta",
   "cooling": "{{label}}, enfriamiento",
   "unit": "{{label}}, unidad"
  },
  "entry": {
   "users": "{{name}} (usuario)",
   "items": "{{name}} (artículo, {{detail}})",
   "notes": "{{name}} (nota)",
   "recipients": "{{name}} (destinatario)",
   "groups": "{{name}} (grupo, {{detail}})"
  },
  "reordered": {
   "users": "Cambia el orden de los usuarios",
   "items": "Cambia el orden de los artículos",
   "notes": "Cambia el orden de las notas",
   "recipients": "Cambia el orden de los destinatarios",
   "groups": "Cambia el orden de los grupos"
  }
 },
 "news": {
  "cooling": "enfriar {{rule}}",
  "changed": "{{now}}, en lugar de {{was}}",
  "conflict": { "stricter": "Dos teléfonos pusieron límites distintos. Se usa el más estricto.", "looser": "Dos teléfonos pusieron límites distintos. Revise los límites en Editar perfil." },
  "dropped": "{{group}}: {{schedule}}. Dos teléfonos pusieron revisiones distintas. Se omitió: {{dropped}}. Agregue lo que falte en Editar perfil."
 },
 "unlikely": {
  "lukewarm": "Un alimento tibio pasaría. Revise la unidad, y si es “o menos” u “o más”.",
  "fahrenheit": "Este límite parece estar en °F. Revise la unidad.",
  "coldForHot": "Este límite es frío para un alimento caliente. Revise la unidad.",
  "thawed": "Un alimento descongelado pasaría. Revise si falta el signo menos.",
  "warmForChilled": "Este límite es alto para un alimento refrigerado. Revise la unidad.",
  "freezing": "Este límite congelaría un alimento refrigerado. Revise la unidad."
 },
 "review": {
  "checkLimitsOf": "Revise los límites de {{labels}}",
  "section": {
   "doubtful": "Revise estos límites",
   "lukewarm": "Se omite hasta que confirme el límite",
   "leftOut": "Se omite",
   "unused": "No se usa",
   "headings": "Encabezados",
   "items": "Artículos",
   "groups": "Grupos"
  },
  "leftOut_one": "{{count, number}} fila omitida",
  "leftOut_other": "{{count, number}} filas omitidas",
  "waiting": "Responda la pregunta de arriba",
  "stays": "El artículo guardado no cambia: {{item}}",
  "inGroup": "Las filas siguientes van en el grupo {{group}}",
  "inNoGroup": "Las filas siguientes quedan sin grupo",
  "row": "Fila {{row}}: {{problem}}",
  "rowOf": "Fila {{row}} de {{sheet}}: {{problem}}",
  "noItem": "Sin artículo",
  "columns": "Columnas",
  "columnsOf": "Columnas de {{sheet}}",
  "firstUser": "Primer usuario",
  "firstUserHint": "¿Quién toma las lecturas?",
  "switchUnit": "Cambiar la app a {{unit}}",
  "switchUnitText": "Todos estos límites están en {{unit}}"
 },
 "sheets": {
  "title": "Hojas",
  "importing": "Hojas por importar: {{chosen}} de {{all}}",
  "together": "{{lists}} listas juntas",
  "skipped": {
   "hidden": "Esta hoja está oculta en el libro",
   "tooManyRows": "Esta hoja tiene más de {{most, number}} filas",
   "noList": "Esta hoja no tiene artículos con límites",
   "notChosen": "No se eligió esta hoja"
  }
 },
 "columns": {
  "title": "¿Qué hay en cada columna?",
  "text": "Marque cada columna de Artículo. Luego marque las columnas de Límite, o las de Mínimo y Máximo. Cada columna de Límite crea un artículo aparte.",
  "name": "Columna {{letters}}",
  "use": "Usar estas columnas",
  "role": {
   "item": "Artículo",
   "limit": "Límite",
   "low": "Mínimo",
   "high": "Máximo",
   "itemWithLimit": "Artículo con límite",
   "unit": "Unidad",
   "group": "Grupo"
  }
 },
 "question": {
  "for": "Para {{labels}}",
  "unit": "No se indica la unidad. ¿Los límites están en °C o en °F?",
  "direction": "¿{{figure}} o menos, o más?",
  "heading": "“{{words}}” no es un límite. ¿Esta fila empieza un grupo nuevo?",
  "newGroup": "Grupo nuevo",
  "leaveOut": "Omitir",
  "way": { "below": "o menos", "above": "o más" }
 },
 "row": {
  "advice": "Escriba el límite como “0 a 5 °C” o “63 °C o más”",
  "change": "Cambiar límite",
  "makeItem": "Crear artículo",
  "keepLukewarm": "Usar este límite tibio",
  "leaveOut": "Omitir esta fila",
  "useFile": "Usar lo que dice el archivo",
  "plain": {
   "title": "Se tomó como título o como encabezados de columna",
   "hidden": "La fila está oculta en la hoja de cálculo",
   "extraCells": "La fila tiene más celdas que encabezados. Ponga entre comillas las celdas que tengan una coma",
   "byUser": "Usted omitió esta fila",
   "noItem": "La fila no tiene artículo",
   "noLimit": "La fila no tiene límite",
   "bothUnits": "La fila mezcla °C y °F",
   "twoLimits": "La fila tiene un rango y otro límite"
  },
  "cell": {
   "unreadable": "“{{text}}” no es un límite como “0 a 5 °C” o “63 o más”",
   "unusable": "“{{text}}”: la celda está oculta, tachada o tiene un error",
   "date": "{{text}} es una fecha. La hoja de cálculo convierte “1-5” en fecha, así que escriba “1 a 5”",
   "notAUnit": "“{{text}}” no es °C ni °F"
  },
  "wrongSide": { "low": "“{{text}}” está en la columna de límites mínimos", "high": "“{{text}}” está en la columna de límites máximos" },
  "sameLabel": "La fila {{row}} tiene el mismo nombre",
  "lukewarm": "Con {{limits}} pasaría un alimento tibio"
 },
 "remark": {
  "bothUnits": "Escrito como “{{text}}”",
  "timeNotChecked": "La app no comprueba “{{text}}”",
  "became": {
   "range": "“{{text}}” quedó como “{{first}} a {{second}}”",
   "below": "“{{text}}” quedó como “{{first}} o menos”",
   "above": "“{{text}}” quedó como “{{first}} o más”"
  }
 }
} satisfies Translation<typeof en>;
