import type { Texts } from './pair';

export const palette = {
  title: ['Search everything', 'Alles durchsuchen'],
  prompt: ['Number, words or command', 'Nummer, Wörter oder Befehl'],
  noMatchHint: [
    'Try fewer words, or a number such as R-12.',
    'Versuchen Sie weniger Wörter oder eine Nummer wie R-12.',
  ],
  goTo: ['Go to', 'Öffnen'],
  create: ['Create', 'Anlegen'],
  run: ['Command', 'Befehl'],
} satisfies Texts;

export const shortcuts = {
  title: ['Keyboard shortcuts', 'Tastenkürzel'],
  controlKey: ['Ctrl', 'Strg'],
  basics: [
    'Tab moves on, Enter opens and Space ticks.',
    'Tab springt weiter, die Eingabetaste öffnet, die Leertaste wählt aus.',
  ],
  palette: ['Search everything, or run a command', 'Alles durchsuchen oder Befehl ausführen'],
  new: ['New record', 'Neuer Eintrag'],
  save: ['Save or sign', 'Speichern oder unterzeichnen'],
  search: ['Search this list', 'Diese Liste durchsuchen'],
  undo: ['Undo, while the message offers it', 'Rückgängig, solange die Meldung es anbietet'],
  move: ['Move through a list or menu', 'Durch Liste oder Menü gehen'],
  choose: ['Choose an option, or fold a branch', 'Option wählen, Zweig ein- oder ausklappen'],
  rate: ['Rate', 'Bewerten'],
  close: ['Leave the field, or close', 'Feld verlassen oder schließen'],
  help: ['Show this list', 'Diese Übersicht anzeigen'],
} satisfies Texts;
