import type { Texts } from './pair';

export const iso27005 = {
  brings: [
    'Adds event-based risks with source and consequence, the protection goals that a risk hits, two checks and a report on the scenarios.',
    'Ergänzt ereignisbasierte Risiken mit Quelle und Folge, die betroffenen Schutzziele je Risiko, zwei Prüfpunkte und einen Bericht über die Szenarien.',
  ],
  fields: {
    approach: ['Identified from', 'Ermittelt ausgehend von'],
    riskSource: ['Risk source', 'Risikoquelle'],
    consequence: ['Consequence of the event', 'Folge des Ereignisses'],
    affectedGoals: ['Protection goals hit', 'Betroffene Schutzziele'],
  },
  hints: {
    riskSource: ['e.g. Organised crime', 'z. B. Organisierte Kriminalität'],
    consequence: [
      'e.g. No bills go out for two weeks.',
      'z. B. Zwei Wochen lang gehen keine Rechnungen hinaus.',
    ],
  },
  approaches: { assetBased: ['Asset', 'Wert'], eventBased: ['Event', 'Ereignis'] },
  checks: {
    events: [
      'Event-based risks have a source and a consequence',
      'Ereignisbasierte Risiken haben eine Quelle und eine Folge',
    ],
    impact: [
      'No impact of 1 or 2 stands against a very high protection need',
      'Keinem sehr hohen Schutzbedarf steht ein Schadensausmaß von 1 oder 2 gegenüber',
    ],
  },
  report: {
    title: ['Risk scenarios', 'Risikoszenarien'],
    purpose: [
      'Event-based and asset-based risks, from their cause to their consequence.',
      'Ereignis- und wertbasierte Risiken, von der Ursache bis zur Folge.',
    ],
    eventBased: ['Event-based risks', 'Ereignisbasierte Risiken'],
    assetBased: ['Asset-based risks', 'Wertbasierte Risiken'],
  },
} satisfies Texts;
