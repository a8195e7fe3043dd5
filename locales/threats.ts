import type { Texts } from './pair';

export const threats = {
  one: ['Threat', 'Bedrohung'],
  many: ['Threats', 'Bedrohungen'],
  count_one: ['1 threat', '1 Bedrohung'],
  count_other: ['{{count, number}} threats', '{{count, number}} Bedrohungen'],
  new: ['New threat', 'Neue Bedrohung'],
  search: ['Search threats', 'Bedrohungen durchsuchen'],
  empty: ['No threats yet', 'Noch keine Bedrohungen'],
  purpose: [
    'A threat is something that could harm an asset, such as fire or phishing.',
    'Eine Bedrohung kann einem Wert schaden, etwa ein Brand oder Phishing.',
  ],
  linked: ['Linked', 'Verknüpft'],
  assetType: ['Asset type', 'Werttyp'],
  unlinked: ['No asset linked', 'Kein Wert verknüpft'],
} satisfies Texts;

export const vulnerabilities = {
  one: ['Vulnerability', 'Schwachstelle'],
  many: ['Vulnerabilities', 'Schwachstellen'],
  count_one: ['1 vulnerability', '1 Schwachstelle'],
  count_other: ['{{count, number}} vulnerabilities', '{{count, number}} Schwachstellen'],
  new: ['New vulnerability', 'Neue Schwachstelle'],
  search: ['Search vulnerabilities', 'Schwachstellen durchsuchen'],
  empty: ['No vulnerabilities yet', 'Noch keine Schwachstellen'],
  purpose: [
    'A vulnerability is a weakness that lets a threat in, such as a shared password.',
    'Eine Schwachstelle öffnet einer Bedrohung die Tür, etwa ein gemeinsam genutztes Passwort.',
  ],
} satisfies Texts;
