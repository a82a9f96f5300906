export default {
 "editor": {
  "edit": "Edit profile",
  "new": "New profile",
  "name": "Name",
  "location": "Location",
  "save": "Save",
  "notSaved": "Not saved. Try again.",
  "checklistWaiting": "The checklist file will open when you leave the editor.",
  "lists": "Lists",
  "full": "This list is full",
  "moreForItems": "More for items",
  "noReadings": "The profile has no readings."
 },
 "button": {
  "add": "Add",
  "done": "Done",
  "close": "Close",
  "delete": "Delete",
  "ok": "OK"
 },
 "list": {
  "users": {
   "title": "Users",
   "empty": "No users yet. Add the people who take readings.",
   "add": "Add user",
   "new": "New user",
   "edit": "Edit user",
   "delete": "Delete user",
   "count_one": "{{count, number}} user in the list",
   "count_other": "{{count, number}} users in the list"
  },
  "items": {
   "title": "Items",
   "empty": "No items yet. Add the foods to measure, with their limits.",
   "add": "Add item",
   "new": "New item",
   "edit": "Edit item",
   "delete": "Delete item",
   "count_one": "{{count, number}} item in the list",
   "count_other": "{{count, number}} items in the list"
  },
  "notes": {
   "title": "Notes",
   "empty": "No notes yet. Add corrective actions that users can attach with one tap.",
   "add": "Add note",
   "new": "New note",
   "edit": "Edit note",
   "delete": "Delete note",
   "count_one": "{{count, number}} note in the list",
   "count_other": "{{count, number}} notes in the list"
  },
  "recipients": {
   "title": "Recipients",
   "empty": "No recipients yet. Add the e-mail addresses that get the results.",
   "add": "Add recipient",
   "new": "New recipient",
   "edit": "Edit recipient",
   "delete": "Delete recipient",
   "count_one": "{{count, number}} recipient in the list",
   "count_other": "{{count, number}} recipients in the list"
  }
 },
 "entry": {
  "field": {
   "users": "User name",
   "notes": "Note",
   "recipients": "E-mail address"
  },
  "added": "Added {{name}}",
  "position": "Position {{place}} of {{all}}",
  "after": "After {{name}}",
  "first": "First in the list",
  "moveUp": "Move up",
  "moveDown": "Move down",
  "delete": "Delete {{name}}?",
  "deleteText": "Stored readings stay as they are."
 },
 "item": {
  "label": "Label",
  "unit": "Unit display",
  "low": "Low limit",
  "high": "High limit",
  "noLimit": "None",
  "converted": "{{was}} became {{now}}",
  "keepFigures": "Keep the numbers",
  "commonLimits": "Common limits",
  "more": "Group, question and cooling",
  "group": "Group",
  "noGroup": "None",
  "groupsInUse": "Groups in use",
  "ask": "Question before storing",
  "noAsk": "None",
  "askHint": "Such as “Which dish?”"
 },
 "cooling": {
  "title": "Timed cooling",
  "none": "None",
  "oneStage": "One stage",
  "twoStages": "Two stages (US)",
  "from": "Clock starts at",
  "fromFirst": "The first measurement",
  "firstTo": "First down to",
  "firstMinutes": "Within",
  "minutes": "Down to the high limit within",
  "minutesSign": "min",
  "counted": "Counted from the start",
  "countedTo": "To {{high}}, counted from the start"
 },
 "groups": {
  "title": "Groups and times",
  "text": "Give a group times, and the app asks for a check of the group at those times.",
  "add": "Add group",
  "new": "New group",
  "edit": "Edit group",
  "name": "Group name",
  "times": "Times",
  "noTimes": "None",
  "timesHint": "Such as 7:00, 12:00, 10pm",
  "days": "Days",
  "items": "Items in the group",
  "delete": "Delete group",
  "deleteText": "The group's items stay, with no set times."
 },
 "zone": {
  "text": "Check times follow the kitchen's clock, not this phone's.",
  "use": "Use this phone's time zone",
  "changed": "The kitchen now has this phone's time zone"
 },
 "paste": {
  "title": "Paste rows",
  "rows": "Rows",
  "hint": "Copy the items and their limits from a spreadsheet, or write one item on each line, like “Milk: 0 to 5 °C”.",
  "empty": "Paste the rows first",
  "review": "Review",
  "reviewTitle": "Pasted rows"
 },
 "export": {
  "button": "Export checklist",
  "downloaded": "Downloaded {{name}}",
  "failed": "Not exported"
 },
 "delete": {
  "button": "Delete profile",
  "loss_one": "This deletes {{count, number}} reading from this device. You cannot undo that.",
  "loss_other": "This deletes {{count, number}} readings from this device. You cannot undo that.",
  "noCopy": "There is no other copy.",
  "allCopied": "A backup has all the readings.",
  "someCopied_one": "{{count, number}} reading has no other copy. A backup has the rest.",
  "someCopied_other": "{{count, number}} readings have no other copy. A backup has the rest.",
  "others_one": "Also lost, with no other copy: {{count, number}} record of cooling, checks or notes.",
  "others_other": "Also lost, with no other copy: {{count, number}} records of cooling, checks or notes.",
  "name": "Type the profile's name",
  "wrongName": "Type “{{name}}” to delete the profile",
  "failed": "Not deleted"
 },
 "starterActions": {
  "cooked": "Cooked or reheated longer",
  "moved": "Moved to another fridge",
  "checked": "Checked again",
  "thrownAway": "Thrown away",
  "reported": "Told the manager"
 },
 "example": {
  "title": "Start from an example",
  "name": { "uk": "UK example", "us": "US example" },
  "caution": "These are starting values",
  "source": { "uk": "The limits follow UK hygiene regulations and guidance.", "us": "The limits follow the FDA Food Code." },
  "localRules": "Your local rules and your own plan decide the limits and times."
 },
 "usExample": {
  "name": "US kitchen",
  "coldHolding": "Cold holding",
  "hotLine": "Hot line",
  "receiving": "Receiving, chilled",
  "cooking": "Cooking",
  "walkIn": "Walk-in",
  "saladBar": "Salad bar",
  "freezer": "Freezer",
  "hotHolding": "Hot holding",
  "delivery": "Delivery",
  "fish": "Fish",
  "groundBeef": "Ground beef",
  "poultry": "Poultry",
  "reheated": "Reheated",
  "cooling": "Cooling",
  "whichSupplier": "Which supplier?",
  "whichDish": "Which dish?",
  "whichFood": "Which food?",
  "cookedLonger": "Cooked longer",
  "moved": "Moved to walk-in",
  "refused": "Delivery refused",
  "discarded": "Discarded",
  "reported": "Manager told"
 }
} as const;
