import type { Texts } from './pair';

export const iso27001 = {
  brings: [
    'Adds readiness checks for clauses 4 to 10, the 93 identifiers of Annex A for the SoA, and a clause picker for audits and findings.',
    'Ergänzt Prüfpunkte zu den Abschnitten 4 bis 10, die 93 Kennungen aus Anhang A für die SoA und die Auswahl von Normabschnitten für Audits und Feststellungen.',
  ],
} satisfies Texts;
