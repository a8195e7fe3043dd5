import type { Texts } from './pair';

export const importing = {
  action: ['Import', 'Importieren'],
  fromSpreadsheet: ['Import from a spreadsheet', 'Aus einer Tabelle importieren'],
  title: ['Import: {{register}}', 'Import: {{register}}'],
  intro: [
    'Take your file as it is. You will see what the import does before anything is saved.',
    'Nehmen Sie Ihre Datei, wie sie ist. Sie sehen, was der Import bewirkt, bevor etwas gespeichert wird.',
  ],
  formats: [
    'XLSX, CSV or TSV, up to {{megabytes}} MB and {{rows, number}} rows',
    'XLSX, CSV oder TSV, bis {{megabytes}} MB und {{rows, number}} Zeilen',
  ],
  catalogueFormats: [
    'XLSX, CSV, TSV or an OSCAL catalogue in JSON, up to {{megabytes}} MB and {{rows, number}} rows',
    'XLSX, CSV, TSV oder ein OSCAL-Katalog als JSON, bis {{megabytes}} MB und {{rows, number}} Zeilen',
  ],
  chooseFile: ['Choose file', 'Datei wählen'],
  paste: ['Or paste rows from a spreadsheet', 'Oder Zeilen aus einer Tabelle einfügen'],
  pasteHint: [
    'Copy the rows with their header and paste them here',
    'Zeilen samt Kopfzeile kopieren und hier einfügen',
  ],
  pasted: ['Pasted rows', 'Eingefügte Zeilen'],
  reading: ['Reading “{{name}}”', '„{{name}}“ wird gelesen'],
  failed: ['Not imported', 'Nicht importiert'],
  checking: ['Checking the rows', 'Zeilen werden geprüft'],
  saving: ['Saving the rows', 'Zeilen werden gespeichert'],

  preview: ['Preview', 'Vorschau'],
  columns: ['Columns', 'Spalten'],
  sheet: ['Sheet', 'Tabellenblatt'],
  headerRow: ['Header row', 'Kopfzeile'],
  noHeader: ['No header', 'Keine Kopfzeile'],
  line: ['Line {{line}}', 'Zeile {{line}}'],
  column: ['Column {{letter}}', 'Spalte {{letter}}'],
  ignore: ['Do not import', 'Nicht importieren'],
  ignored: ['Ignored columns: {{names}}', 'Nicht importierte Spalten: {{names}}'],
  hiddenFrameworks: [
    'The fields of {{frameworks}} are imported too. They show once their framework is chosen under “Context & scope”.',
    'Die Felder zu {{frameworks}} werden mit importiert. Sie erscheinen, sobald ihr Regelwerk unter „Kontext & Geltungsbereich“ gewählt ist.',
  ],
  chooseFrameworks: [
    'Some of them belong to {{frameworks}}. To import them, first choose that under “Context & scope”.',
    'Einige davon gehören zu {{frameworks}}. Wählen Sie das zuerst unter „Kontext & Geltungsbereich“, um sie zu importieren.',
  ],
  guessed: [
    'Please check these columns, whose headers leave room for doubt: {{columns}}',
    'Bitte prüfen Sie diese Spalten, deren Überschriften nicht eindeutig sind: {{columns}}',
  ],
  otherSheets: [
    'Only the sheet “{{name}}” is imported. Other sheets: {{others}}',
    'Importiert wird nur das Blatt „{{name}}“. Weitere Blätter: {{others}}',
  ],
  assign: ['Assign columns', 'Spalten zuordnen'],
  both: ['{{one}} and {{other}} together', '{{one}} und {{other}} zusammen'],
  firstName: ['First name', 'Vorname'],
  catalogueNote: {
    new: ['A new catalogue, beside any others.', 'Ein neuer Katalog, neben den vorhandenen.'],
    known: [
      'This catalogue is updated. Enter another name to keep both.',
      'Dieser Katalog wird aktualisiert. Mit einem anderen Namen bleiben beide erhalten.',
    ],
  },
  formerRef: ['{{ref}} (until {{day}})', '{{ref}} (bis {{day}})'],

  outcomes: {
    new: ['New', 'Neu'],
    changed: ['Changed', 'Geändert'],
    unchanged: ['Unchanged', 'Unverändert'],
    skipped: ['Skipped', 'Ausgelassen'],
    refused: ['Refused', 'Abgelehnt'],
  },
  rows: ['Rows', 'Zeilen'],
  noRows: ['There are no rows below the header.', 'Unter der Kopfzeile stehen keine Zeilen.'],
  gainsLinks: ['Gains links', 'Erhält Verknüpfungen'],
  toCheck: ['Please check ({{count, number}})', 'Bitte prüfen ({{count, number}})'],
  edition: [
    '{{matched, number}} matched ({{renumbered, number}} renumbered), {{added, number}} new, {{gone, number}} no longer listed. Decisions stay unless the file holds others.',
    '{{matched, number}} wiedererkannt ({{renumbered, number}} neu nummeriert), {{added, number}} neu, {{gone, number}} nicht mehr aufgeführt. Entscheidungen bleiben, sofern die Datei keine anderen enthält.',
  ],
  renumbered: ['Renumbered ({{count, number}})', 'Neu nummeriert ({{count, number}})'],
  gone: [
    'No longer listed, and kept ({{count, number}})',
    'Nicht mehr aufgeführt, bleiben erhalten ({{count, number}})',
  ],

  questions: {
    meaning: ['{{field}}: what does “{{value}}” mean?', '{{field}}: Was bedeutet „{{value}}“?'],
    spelling: [
      '{{field}}: how are values like “{{value}}” meant?',
      '{{field}}: Wie sind Werte wie „{{value}}“ gemeint?',
    ],
    period: [
      '{{field}}: which day stands for periods like “{{value}}”?',
      '{{field}}: Welcher Tag gilt für Zeiträume wie „{{value}}“?',
    ],
    scale: ['{{field}}: which scale does the file use?', '{{field}}: Welche Skala verwendet die Datei?'],
    which: ['{{field}}: which “{{value}}” is meant?', '{{field}}: Welcher Eintrag „{{value}}“ ist gemeint?'],
    sameNumber: [
      '{{ref}} is “{{held}}” here and “{{given}}” in the file. What about rows like this?',
      '{{ref}} ist hier „{{held}}“ und in der Datei „{{given}}“. Was gilt für solche Zeilen?',
    ],
    forAll: ['{{field}}: which one do these rows belong to?', '{{field}}: Wozu gehören diese Zeilen?'],
    assetKinds: ['Which assets are primary?', 'Welche Werte sind Informationswerte?'],
  },
  assetKinds: {
    byType: ['Those of type information, data or process', 'Die vom Typ Information, Daten oder Prozess'],
    primary: ['All', 'Alle'],
    secondary: ['None', 'Keine'],
  },
  sameNumber: {
    add: ['Add them under new numbers', 'Unter neuen Nummern hinzufügen'],
    update: ['Update the records with these numbers', 'Die Einträge mit diesen Nummern aktualisieren'],
  },
  periodEnds: { last: ['The last day', 'Der letzte Tag'], first: ['The first day', 'Der erste Tag'] },
  scaleUpTo: ['1 to {{top}}', '1 bis {{top}}'],
  fraction: ['{{value}} (with decimals)', '{{value}} (mit Nachkommastellen)'],
  leaveEmpty: ['Leave empty', 'Leer lassen'],
  leaveRestEmpty: ['Leave unanswered values empty', 'Unbeantwortete Werte leer lassen'],
  open_one: ['1 question is open', '1 Frage ist offen'],
  open_other: ['{{count, number}} questions are open', '{{count, number}} Fragen sind offen'],

  create: ['Also create {{records}}', 'Auch {{records}} anlegen'],
  createNamed: ['Create “{{name}}”', '„{{name}}“ anlegen'],
  exceptions: {
    withdrawn_one: ['Include 1 withdrawn entry', '1 zurückgezogenen Eintrag aufnehmen'],
    withdrawn_other: [
      'Include {{count, number}} withdrawn entries',
      '{{count, number}} zurückgezogene Einträge aufnehmen',
    ],
    headings_one: [
      'Include 1 row that looks like a heading',
      '1 Zeile aufnehmen, die wie eine Überschrift aussieht',
    ],
    headings_other: [
      'Include {{count, number}} rows that look like headings',
      '{{count, number}} Zeilen aufnehmen, die wie Überschriften aussehen',
    ],
    below_one: ['Include 1 row below the table', '1 Zeile unterhalb der Tabelle aufnehmen'],
    below_other: [
      'Include {{count, number}} rows below the table',
      '{{count, number}} Zeilen unterhalb der Tabelle aufnehmen',
    ],
    suggestions_one: ['Repair 1 damaged identifier', '1 beschädigte Kennung reparieren'],
    suggestions_other: [
      'Repair {{count, number}} damaged identifiers',
      '{{count, number}} beschädigte Kennungen reparieren',
    ],
    accepted_one: [
      'Change 1 accepted risk, which ends its acceptance',
      '1 akzeptiertes Risiko ändern; seine Akzeptanz endet damit',
    ],
    accepted_other: [
      'Change {{count, number}} accepted risks, which ends their acceptance',
      '{{count, number}} akzeptierte Risiken ändern; ihre Akzeptanz endet damit',
    ],
  },

  confirm_one: ['Import 1 row', '1 Zeile importieren'],
  confirm_other: ['Import {{count, number}} rows', '{{count, number}} Zeilen importieren'],
  done: ['{{records}} imported', '{{records}} importiert'],

  skipped: {
    heading: ['A heading.', 'Eine Überschrift.'],
    repeatedHeader: ['Repeats the header.', 'Wiederholt die Kopfzeile.'],
    total: ['A row of totals.', 'Eine Summenzeile.'],
    below: ['It stands apart, below the table.', 'Sie steht abgesetzt unterhalb der Tabelle.'],
    onlyNumber: [
      'The assigned columns give nothing but a number.',
      'Die zugeordneten Spalten liefern nur eine Nummer.',
    ],
    withdrawn: ['Withdrawn.', 'Zurückgezogen.'],
    joined: [
      'Belongs to line {{line}} and is imported with it.',
      'Gehört zu Zeile {{line}} und wird mit ihr importiert.',
    ],
  },
  refused: {
    missing: ['“{{field}}” is missing.', '„{{field}}“ fehlt.'],
    tooManyCells: [
      'It has more cells than the header. A text that holds the separator may lack its quotation marks.',
      'Sie hat mehr Zellen als die Kopfzeile. Vielleicht fehlen einem Text mit Trennzeichen die Anführungszeichen.',
    ],
    duplicate: ['{{ref}} is already used in line {{line}}.', '{{ref}} steht bereits in Zeile {{line}}.'],
    becameDate: [
      'A spreadsheet has turned the identifier into a date ({{ref}}). It was probably {{suggestion}}.',
      'Eine Tabellenkalkulation hat aus der Kennung ein Datum gemacht ({{ref}}). Vermutlich lautete sie {{suggestion}}.',
    ],
    lost: [
      'A spreadsheet has damaged the identifier ({{ref}}). Format the column as text and enter it again.',
      'Eine Tabellenkalkulation hat die Kennung beschädigt ({{ref}}). Formatieren Sie die Spalte als Text und geben Sie sie neu ein.',
    ],
    unanswered: ['{{field}}: “{{value}}” needs your answer.', '{{field}}: „{{value}}“ braucht Ihre Antwort.'],
    linksRefused: [
      'It links to line {{line}}, which is refused.',
      'Sie verweist auf Zeile {{line}}, die abgelehnt wird.',
    ],
  },
  remarks: {
    droppedZero: [
      'A spreadsheet may have dropped a zero from {{suggestion}}.',
      'Vermutlich hat eine Tabellenkalkulation die Null von {{suggestion}} entfernt.',
    ],
    unlinked: ['{{field}}: not linked to {{names}}.', '{{field}}: nicht mit {{names}} verknüpft.'],
    awaited: [
      '{{field}}: {{names}} not found. The link is made when you import that file.',
      '{{field}}: {{names}} nicht gefunden. Die Verknüpfung entsteht, wenn Sie die zugehörige Datei importieren.',
    ],
    replaces: [
      'Replaces “{{title}}”, which has the same number.',
      'Ersetzt „{{title}}“ mit derselben Nummer.',
    ],
    takesNumber: [
      '“{{title}}” had this number and gets the next free one.',
      '„{{title}}“ hatte diese Nummer und erhält die nächste freie.',
    ],
    restores: [
      'Takes the place of the deleted record with this number.',
      'Tritt an die Stelle des gelöschten Eintrags mit dieser Nummer.',
    ],
    acceptanceKept: [
      'The risk is accepted, so it keeps the values that were signed.',
      'Das Risiko ist akzeptiert und behält daher die unterzeichneten Werte.',
    ],
    acceptanceEnds: ['This change ends the acceptance.', 'Mit dieser Änderung endet die Akzeptanz.'],
  },

  errors: {
    empty: ['There are no rows to import.', 'Es gibt keine Zeilen zum Importieren.'],
    notATable: [
      'This file is not a table that can be imported. Save it as XLSX or CSV.',
      'Diese Datei ist keine Tabelle, die sich importieren lässt. Speichern Sie sie als XLSX oder CSV.',
    ],
    oldExcel: [
      'This is an old Office file (XLS) or one with a password. Save it as XLSX without a password.',
      'Dies ist eine alte Office-Datei (XLS) oder eine mit Kennwort. Speichern Sie sie als XLSX ohne Kennwort.',
    ],
    damaged: [
      'The file is damaged, incomplete or not a table ({{cause}}).',
      'Die Datei ist beschädigt, unvollständig oder keine Tabelle ({{cause}}).',
    ],
    quotes: [
      'A quotation mark in line {{line}} is not closed at the end of its cell, so the rows cannot be told apart.',
      'Ein Anführungszeichen in Zeile {{line}} wird nicht am Ende der Zelle geschlossen. Die Zeilen lassen sich daher nicht trennen.',
    ],
    notOscal: [
      'This JSON file is not an OSCAL catalogue. A backup is restored in Settings.',
      'Diese JSON-Datei ist kein OSCAL-Katalog. Eine Sicherung stellen Sie in den Einstellungen wieder her.',
    ],
    oscalProfile: [
      'This is an OSCAL profile, not a catalogue: it only selects controls from one. Import that catalogue, or the resolved profile.',
      'Dies ist ein OSCAL-Profil, kein Katalog: Es wählt nur Controls aus einem Katalog aus. Importieren Sie diesen Katalog oder das aufgelöste Profil.',
    ],
    oscalModel: [
      'This is an OSCAL “{{model}}”, not a catalogue.',
      'Dies ist ein OSCAL-Dokument vom Typ „{{model}}“, kein Katalog.',
    ],
    onlyControls: [
      'This is a catalogue of controls. Import it in the statement of applicability.',
      'Dies ist ein Katalog von Controls. Importieren Sie ihn in der Erklärung zur Anwendbarkeit.',
    ],
    tooLarge: [
      'The file is larger than {{limit}} MB. Split it up.',
      'Die Datei ist größer als {{limit}} MB. Teilen Sie sie auf.',
    ],
    tooLargeUnpacked: [
      'Unpacked, the workbook is larger than {{limit}} MB. Save only the sheet that you need.',
      'Entpackt ist die Arbeitsmappe größer als {{limit}} MB. Speichern Sie nur das benötigte Blatt.',
    ],
    tooManyParts: [
      'The workbook holds too many sheets, pictures or other parts. Save only the sheet that you need.',
      'Die Arbeitsmappe enthält zu viele Blätter, Bilder oder andere Teile. Speichern Sie nur das benötigte Blatt.',
    ],
    tooManyRows: [
      'The table has more than {{limit, number}} rows. Split it up.',
      'Die Tabelle hat mehr als {{limit, number}} Zeilen. Teilen Sie sie auf.',
    ],
    tooManyColumns: [
      'The table has more than {{limit, number}} columns.',
      'Die Tabelle hat mehr als {{limit, number}} Spalten.',
    ],
  },
} satisfies Texts;

export const exporting = {
  xlsx: ['Export to Excel (XLSX)', 'Nach Excel exportieren (XLSX)'],
  csv: ['Export as CSV', 'Als CSV exportieren'],
  running: ['Exporting {{records}}', 'Export läuft: {{records}}'],
  done: ['{{records}} exported', '{{records}} exportiert'],
  failed: ['Not exported', 'Nicht exportiert'],
  cellTooLong: [
    '“{{column}}” in row {{row}} is longer than the {{limit, number}} characters that Excel takes in a cell. Shorten it, or use another format.',
    '„{{column}}“ in Zeile {{row}} ist länger als die {{limit, number}} Zeichen, die Excel in einer Zelle erlaubt. Kürzen Sie den Text oder wählen Sie ein anderes Format.',
  ],
  residualScore: ['Residual score', 'Restrisikowert'],
  withInheritance: ['{{goal}} with inheritance', '{{goal}} mit Vererbung'],
} satisfies Texts;
