export default {
 "count": {
  "users_one": "{{count, number}} user",
  "users_other": "{{count, number}} users",
  "items_one": "{{count, number}} item",
  "items_other": "{{count, number}} items",
  "notes_one": "{{count, number}} note",
  "notes_other": "{{count, number}} notes",
  "recipients_one": "{{count, number}} recipient",
  "recipients_other": "{{count, number}} recipients",
  "groups_one": "{{count, number}} group",
  "groups_other": "{{count, number}} groups"
 },
 "weekday": {
  "Mon": "Mon",
  "Tue": "Tue",
  "Wed": "Wed",
  "Thu": "Thu",
  "Fri": "Fri",
  "Sat": "Sat",
  "Sun": "Sun"
 },
 "schedule": {
  "none": "no set times",
  "daily": "{{times}} every day",
  "onDays": "{{times}} on {{days}}"
 },
 "cooling": {
  "stage": "to {{to}} in {{time}}",
  "stageFrom": "from {{from}} to {{to}} in {{time}}",
  "twoStages": "{{first}}, and {{last}}",
  "minutes": "{{minutes}} min",
  "hours": "{{hours}} h"
 },
 "fault": {
  "plain": {
   "noUnit": "Give the unit as \"C\" or \"F\"",
   "noLimits": "Enter a low limit, a high limit or both",
   "inList": "This is already in the list",
   "nameTaken": "Another profile has this name",
   "stages": "Give cooling one or two stages",
   "coolingNeedsHigh": "Enter the high limit: cooling ends there",
   "noDays": "Choose at least one day",
   "notList": "Write this as a list in square brackets"
  },
  "missing": { "low": "Enter the low limit", "high": "Enter the high limit" },
  "missingOrNone": { "low": "Enter the low limit, or {{none}} if there is none", "high": "Enter the high limit, or {{none}} if there is none" },
  "notNumber": {
   "low": "Write the low limit as a plain number, like -18 or 4.5",
   "high": "Write the high limit as a plain number, like -18 or 4.5",
   "from": "Write the start of cooling as a plain number, like -18 or 4.5",
   "firstTo": "Write the first cooling target as a plain number, like -18 or 4.5",
   "to": "Write the last cooling target as a plain number, like -18 or 4.5"
  },
  "outOfRange": {
   "low": "Keep the low limit within {{range}}",
   "high": "Keep the high limit within {{range}}",
   "from": "Keep the start of cooling within {{range}}",
   "firstTo": "Keep the first cooling target within {{range}}",
   "to": "Keep the last cooling target within {{range}}"
  },
  "lowNotLess": "The low limit ({{low}}) must be less than the high limit ({{high}})",
  "cooling": {
   "fromTooCold": "The start of cooling must be above {{figure}}",
   "firstTooCold": "The first cooling target must be above {{figure}}",
   "lastNotHigh": "The last cooling target must be the high limit ({{figure}})",
   "notMinutes": "Give the minutes of cooling as a whole number from 1 to {{figure}}",
   "lastTooSoon": "Both stages are timed from the start, so give the last stage more than {{figure}} min"
  },
  "text": {
   "notTime": "\"{{text}}\" is not a time of day. Write the time like 07:00 or 7am",
   "notDay": "\"{{text}}\" is not a day. Write the day like Mon or Monday",
   "keyTwice": "\"{{text}}\" is given twice with different values. Keep only one value"
  },
  "tooClose": "Keep {{first}} and {{second}} at least {{minutes}} minutes apart",
  "tooMany": {
   "users": "There are {{found, number}} users, and the most is {{most}}",
   "items": "There are {{found, number}} items, and the most is {{most}}",
   "notes": "There are {{found, number}} notes, and the most is {{most}}",
   "recipients": "There are {{found, number}} recipients, and the most is {{most}}",
   "groups": "There are {{found, number}} groups, and the most is {{most}}",
   "times": "There are {{found, number}} times, and the most is {{most}}"
  },
  "repeated": { "name": "This name is also on line {{line}}. Use two different names", "label": "This label is also on line {{line}}. Use two different labels" },
  "shape": {
   "profile": "Give the profile's name, like {{example}}",
   "items": "Add the list of items, like {{example}}",
   "item": "Write an item like {{example}}",
   "group": "Write a group like {{example}}",
   "cooling": "Write cooling like {{example}}"
  }
 },
 "file": {
  "atKey": "Line {{line}}, {{key}}: {{fault}}",
  "atEntry": {
   "users": "Line {{line}}, user {{entry}}: {{fault}}",
   "items": "Line {{line}}, item {{entry}}: {{fault}}",
   "notes": "Line {{line}}, note {{entry}}: {{fault}}",
   "recipients": "Line {{line}}, recipient {{entry}}: {{fault}}",
   "groups": "Line {{line}}, group {{entry}}: {{fault}}"
  },
  "invalid": "Line {{line}} is not valid JSON: {{advice}}",
  "syntax": {
   "cutShort": "The file ends too early: a closing } or ] is missing",
   "quotes": "Put text in straight double quotes, like \"Milk\", and write numbers like -18 or 4.5",
   "extraComma": "Remove the extra comma",
   "noComma": "A comma is missing here, or at the end of the line before",
   "noColon": "A colon is missing",
   "noValue": "A value is missing",
   "comment": "Remove the comment",
   "noQuote": "A closing double quote is missing",
   "hiddenCharacter": "Remove the tab or hidden character from the quoted text",
   "backslash": "Write a backslash as \\\\",
   "afterEnd": "Remove what follows the last }"
  },
  "openQuote": "Row {{row}} has a double quote that is not closed. Remove or close the quote.",
  "refusal": {
   "unreadable": "The file could not be opened. Save the file to this device, then choose it again.",
   "tooLarge": "The file is larger than 1 MB. Keep only the checklist in the file.",
   "empty": "The file is empty.",
   "notUtf8": "This is not UTF-8 text. Save it as \"CSV UTF-8\", or choose the .xlsx. A PDF or picture cannot be imported.",
   "jsonNotUtf8": "This is not UTF-8 text. Save the file as UTF-8, then choose it again.",
   "fenced": "The checklist is inside a code fence, as a chat shows it. Remove the lines with ``` and any text outside them.",
   "notJson": "This is not a checklist. A checklist is a JSON file that starts with {.",
   "tooDeep": "This is not a checklist: its brackets are nested too deeply.",
   "noList": "This is not a checklist. A list needs a column of items and a column of limits.",
   "tooManyRows": "There are more than {{most, number}} rows. Keep only the list of items.",
   "tooBigInside": "The workbook holds too much. Copy the list of items into a new workbook.",
   "damaged": "This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or \"CSV UTF-8\".",
   "oldWorkbook": "This is an old .xls workbook, or it has a password. Save it as .xlsx with no password.",
   "openDocument": "This is an OpenDocument file (.ods). Save it as .xlsx or \"CSV UTF-8\".",
   "appleNumbers": "This is an Apple Numbers file. In Numbers, export it to Excel or CSV."
  }
 },
 "import": {
  "title": "Import checklist",
  "choose": "Choose file",
  "chooseAnother": "Choose another file",
  "start": "Choose a checklist or spreadsheet",
  "startText": "Use a checklist file, or your own list of items and limits as .xlsx or CSV. If the file came by e-mail, save the attachment first. Nothing is saved until you confirm.",
  "problems_one": "{{count, number}} problem with this file",
  "problems_other": "{{count, number}} problems with this file",
  "nothingSaved": "Nothing was saved.",
  "kept": {
   "users": "The users stay as they are",
   "items": "The items stay as they are",
   "notes": "The notes stay as they are",
   "recipients": "The recipients stay as they are"
  },
  "noTimes": "No times are given",
  "noItems": "This checklist has no items",
  "noItemsText": "There will be nothing to measure.",
  "ignored_one": "{{count, number}} key ignored",
  "ignored_other": "{{count, number}} keys ignored",
  "checkSpelling": "Check the spelling of {{keys}}.",
  "profileName": "Profile name",
  "creates": "Creates a new profile",
  "replaces": "Replaces the checklist of {{name}}",
  "readingsKept": "The readings are kept.",
  "clear": "Clear groups, times, questions and cooling",
  "clearText": "Only those that this file does not mention",
  "notSaved": "Not saved. Nothing was changed.",
  "outdated": "Not saved yet: the profiles have changed. Check this summary, then confirm again.",
  "confirm": "Confirm",
  "done": "Imported {{name}}"
 },
 "replace": {
  "title": "Replace {{name}}?",
  "keeps_one": "The profile keeps its {{count, number}} reading.",
  "keeps_other": "The profile keeps its {{count, number}} readings.",
  "unchanged": "Nothing changes.",
  "confirm": "Replace"
 },
 "changes": {
  "title": {
   "rules": "Changed limits and checks",
   "removed": "Removed",
   "added": "Added",
   "other": "Other changes"
  },
  "none": "none",
  "line": "{{subject}}: was {{was}}, now {{now}}",
  "spelling": "Spelling",
  "of": {
   "group": "{{label}}, group",
   "ask": "{{label}}, question",
   "cooling": "{{label}}, cooling",
   "unit": "{{label}}, unit display"
  },
  "entry": {
   "users": "{{name}} (user)",
   "items": "{{name}} (item, {{detail}})",
   "notes": "{{name}} (note)",
   "recipients": "{{name}} (recipient)",
   "groups": "{{name}} (group, {{detail}})"
  },
  "reordered": {
   "users": "The users are in a new order",
   "items": "The items are in a new order",
   "notes": "The notes are in a new order",
   "recipients": "The recipients are in a new order",
   "groups": "The groups are in a new order"
  }
 },
 "news": {
  "cooling": "cooling {{rule}}",
  "changed": "{{now}}, in place of {{was}}",
  "conflict": { "stricter": "Two phones set different limits. The stricter one is used.", "looser": "Two phones set different limits. Check the limits in Edit profile." },
  "dropped": "{{group}}: {{schedule}}. Two phones set different checks. Left out: {{dropped}}. Add what is missing in Edit profile."
 },
 "unlikely": {
  "lukewarm": "Lukewarm food would pass. Check the unit, and “or below” or “or above”.",
  "fahrenheit": "This limit looks like °F. Check the unit.",
  "coldForHot": "This limit is cold for hot food. Check the unit.",
  "thawed": "Thawed food would pass. Check for a missing minus.",
  "warmForChilled": "This limit is warm for chilled food. Check the unit.",
  "freezing": "This limit would freeze chilled food. Check the unit."
 },
 "review": {
  "checkLimitsOf": "Check the limits of {{labels}}",
  "section": {
   "doubtful": "Check these limits",
   "lukewarm": "Left out until you confirm the limit",
   "leftOut": "Left out",
   "unused": "Not used",
   "headings": "Headings",
   "items": "Items",
   "groups": "Groups"
  },
  "leftOut_one": "{{count, number}} row left out",
  "leftOut_other": "{{count, number}} rows left out",
  "waiting": "Answer the question above",
  "stays": "The saved item stays: {{item}}",
  "inGroup": "The rows below go in the group {{group}}",
  "inNoGroup": "The rows below get no group",
  "row": "Row {{row}}: {{problem}}",
  "rowOf": "Row {{row}} of {{sheet}}: {{problem}}",
  "noItem": "No item",
  "columns": "Columns",
  "columnsOf": "Columns of {{sheet}}",
  "firstUser": "First user",
  "firstUserHint": "Who takes the readings?",
  "switchUnit": "Switch the app to {{unit}}",
  "switchUnitText": "Every limit here is in {{unit}}"
 },
 "sheets": {
  "title": "Sheets",
  "importing": "Importing {{chosen}} of the {{all}} sheets",
  "together": "{{lists}} lists together",
  "skipped": {
   "hidden": "This sheet is hidden in the workbook",
   "tooManyRows": "This sheet has more than {{most, number}} rows",
   "noList": "This sheet has no items with limits",
   "notChosen": "This sheet is not chosen"
  }
 },
 "columns": {
  "title": "Which column is which?",
  "text": "Mark each Item column. Then mark the Limit columns, or the Low and High columns. Each Limit column makes a separate item.",
  "name": "Column {{letters}}",
  "use": "Use these columns",
  "role": {
   "item": "Item",
   "limit": "Limit",
   "low": "Low",
   "high": "High",
   "itemWithLimit": "Item with limit",
   "unit": "Unit",
   "group": "Group"
  }
 },
 "question": {
  "for": "For {{labels}}",
  "unit": "No unit is written. Are the limits in °C or °F?",
  "direction": "{{figure}} or below, or above?",
  "heading": "“{{words}}” is not a limit. Does this row start a new group?",
  "newGroup": "New group",
  "leaveOut": "Leave out",
  "way": { "below": "or below", "above": "or above" }
 },
 "row": {
  "advice": "Write the limit like “0 to 5 °C” or “63 °C or above”",
  "change": "Change limit",
  "makeItem": "Make it an item",
  "keepLukewarm": "Keep this lukewarm limit",
  "leaveOut": "Leave it out",
  "useFile": "Use what the file says",
  "plain": {
   "title": "Taken for a title or for column headings",
   "hidden": "The row is hidden in the spreadsheet",
   "extraCells": "The row has more cells than there are headings. Put quotes around a cell with a comma",
   "byUser": "You left this row out",
   "noItem": "The row names no item",
   "noLimit": "The row has no limit",
   "bothUnits": "The row has both °C and °F",
   "twoLimits": "The row has a range and another limit"
  },
  "cell": {
   "unreadable": "“{{text}}” is not a limit like “0 to 5 °C” or “63 or above”",
   "unusable": "“{{text}}”: the cell is hidden, struck out or has an error",
   "date": "{{text}} is a date. A spreadsheet turns “1-5” into a date, so write “1 to 5”",
   "notAUnit": "“{{text}}” is not °C or °F"
  },
  "wrongSide": { "low": "“{{text}}” is in the column of low limits", "high": "“{{text}}” is in the column of high limits" },
  "sameLabel": "Row {{row}} has the same label",
  "lukewarm": "{{limits}} would pass lukewarm food"
 },
 "remark": {
  "bothUnits": "Written as “{{text}}”",
  "timeNotChecked": "“{{text}}” is not checked",
  "became": {
   "range": "“{{text}}” became “{{first}} to {{second}}”",
   "below": "“{{text}}” became “{{first}} or below”",
   "above": "“{{text}}” became “{{first}} or above”"
  }
 }
} as const;
