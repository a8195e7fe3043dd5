import type { Texts } from './pair';

export const starter = {
  offer: {
    threats: ['Add typical threats', 'Typische Bedrohungen wählen'],
    vulnerabilities: ['Add typical vulnerabilities', 'Typische Schwachstellen wählen'],
    measures: ['Add typical measures', 'Typische Maßnahmen wählen'],
    assetTemplates: ['Add typical templates', 'Typische Vorlagen wählen'],
  },
  origin: [
    'These suggestions were written by a language model. Check that they fit your organisation.',
    'Diese Vorschläge hat ein Sprachmodell verfasst. Prüfen Sie, ob sie zu Ihrer Organisation passen.',
  ],
  all: ['Select all', 'Alle auswählen'],
  exists: ['Already added', 'Bereits vorhanden'],
  add: ['Add {{amount}}', '{{amount}} übernehmen'],
  added: ['{{amount}} added', '{{amount}} angelegt'],
  serves: ['Serves ISO/IEC 27001 Annex A: {{refs}}', 'Dient ISO/IEC 27001 Anhang A: {{refs}}'],
  controls: {
    missing_one: [
      'One measure is not yet linked to the controls that it serves.',
      'Eine Maßnahme ist noch nicht mit den Controls verknüpft, denen sie dient.',
    ],
    missing_other: [
      '{{count, number}} measures are not yet linked to the controls that they serve.',
      '{{count, number}} Maßnahmen sind noch nicht mit den Controls verknüpft, denen sie dienen.',
    ],
    link: ['Link controls', 'Controls verknüpfen'],
    linked: ['Controls linked', 'Controls verknüpft'],
  },
} satisfies Texts;

export const workshop = {
  notYourRole: [
    'The ISMS officer and risk owners run the workshop.',
    'Den Workshop führen ISB und Risikoeigentümer durch.',
  ],
  assets: {
    step: ['Assets', 'Werte'],
    task: ['Which assets do you want to look at?', 'Welche Werte möchten Sie betrachten?'],
    search: ['Search assets and templates', 'Werte und Vorlagen durchsuchen'],
    existing: ['Your assets', 'Ihre Werte'],
    templates: ['Create from a template', 'Aus einer Vorlage anlegen'],
    supports: ['Supports {{names}}', 'Unterstützt {{names}}'],
    full: [
      '{{count, number}} selected, the most for one round',
      '{{count, number}} ausgewählt, mehr sind je Runde nicht möglich',
    ],
  },
  threats: {
    step: ['Threats', 'Bedrohungen'],
    task: [
      'Tick what could happen. Each tick becomes a risk, with the vulnerability below it.',
      'Kreuzen Sie an, was geschehen könnte. Jedes Kreuz wird zum Risiko, mit der Schwachstelle darunter.',
    ],
    unknownType: [
      'This asset has none of the usual types, so every threat is offered.',
      'Dieser Wert hat keinen der üblichen Typen, daher werden alle Bedrohungen angeboten.',
    ],
    change: ['Choose the vulnerability for {{name}}', 'Schwachstelle für {{name}} wählen'],
    noVulnerability: ['No vulnerability', 'Ohne Schwachstelle'],
    covered: ['Already recorded as {{ref}}', 'Bereits erfasst als {{ref}}'],
    create_one: ['Create 1 risk', '1 Risiko anlegen'],
    create_other: ['Create {{count, number}} risks', '{{count, number}} Risiken anlegen'],
  },
  rating: {
    step: ['Rating', 'Bewertung'],
    task: [
      'How likely is it, how bad is it, and what helps?',
      'Wie wahrscheinlich ist es, wie schwer, und was hilft?',
    ],
    place: [
      'Risk {{number, number}} of {{total, number}}',
      'Risiko {{number, number}} von {{total, number}}',
    ],
    pressDigit: ['Keys 1–5', 'Tasten 1–5'],
    keys: [
      'Digits choose, ↑ and ↓ change the column, ← and → change the risk. Each choice is saved at once.',
      'Ziffern wählen, ↑ und ↓ wechseln die Spalte, ← und → das Risiko. Jede Wahl wird sofort gespeichert.',
    ],
    saved: ['Each choice is saved at once.', 'Jede Wahl wird sofort gespeichert.'],
    newMeasure: ['Suggestion', 'Vorschlag'],
    otherMeasure: ['Another measure', 'Andere Maßnahme'],
    next: ['Next risk', 'Nächstes Risiko'],
    finish: ['Finish', 'Abschließen'],
  },
  outcome: {
    tally_one: [
      '{{rated}} of 1 risk rated, {{treated}} with a measure',
      '{{rated}} von 1 Risiko bewertet, {{treated}} mit Maßnahme',
    ],
    tally_other: [
      '{{rated, number}} of {{count, number}} risks rated, {{treated, number}} with a measure',
      '{{rated, number}} von {{count, number}} Risiken bewertet, {{treated, number}} mit Maßnahme',
    ],
    nothingLeft: ['These assets have no unrated risks', 'Diese Werte haben keine unbewerteten Risiken'],
    next: [
      'Next, give each risk an owner and a residual rating, and each measure a person and a date.',
      'Geben Sie als Nächstes jedem Risiko Eigentümer und Restrisiko und jeder Maßnahme Zuständige und Termin.',
    ],
    openRisks: ['Open the risks', 'Zu den Risiken'],
    again: ['Look at more assets', 'Weitere Werte betrachten'],
  },
} satisfies Texts;
