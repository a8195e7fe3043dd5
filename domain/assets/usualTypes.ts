import { keysOf } from '@/domain/collections';

import type { Asset } from './asset';

/** How people name each usual type, in English and German. The first that fits wins. */
const spellings = {
  ot: /\b(ot|ics|plc|sps)\b|scada|control system|telecontrol|leittechnik|leitsystem|fernwirk|steuerung/,
  cloud: /cloud|\b[spi]aas\b|online.?(service|dienst)/,
  supplier: /supplier|provider|vendor|contractor|third.party|outsourc|lieferant|dienstleist|anbieter/,
  site: /\bsites?\b|location|building|\broom|office$|facilit|premises|data.?cent|standort|gebäude|raum\b|räume|büro$|rechenzentrum/,
  network: /network|router|firewall|switch|\b(w?lan|wan|vpn|wi-?fi)\b|netz/,
  application: /application|software|\bapps?\b|website|portal|anwendung|applikation|webseite|fachverfahren/,
  device:
    /device|laptop|notebook|endpoint|workstation|phone|tablet|\b(pc|client)s?$|gerät|arbeitsplatz|handy/,
  server: /server|database|storage|hardware|system|infrastru|datenbank|speicher(?!medi)/,
  media: /\bmedi(a|um)\b|paper|archiv|datenträger|speichermedi|papier|akten/,
  process: /process|prozess|verfahren/,
  information: /information|data|document|records|daten|dokument/,
  people: /people|person|staff|employee|team|mitarbeit|beschäftigte/,
};

/** An asset's type is free text. These are the ones that the form suggests and the starter content knows. */
export const usualTypes = [
  'information',
  'process',
  'application',
  'cloud',
  'server',
  'device',
  'network',
  'ot',
  'media',
  'site',
  'people',
  'supplier',
] as const satisfies (keyof typeof spellings)[];

export type UsualType = (typeof usualTypes)[number];

export const kindOfType = (type: UsualType): Asset['kind'] =>
  type === 'information' || type === 'process' ? 'primary' : 'secondary';

/** Read from the type, or else from the name. A primary asset that says nothing else is information. */
export function usualTypeOf({
  kind,
  type,
  name,
}: Pick<Asset, 'kind' | 'type' | 'name'>): UsualType | undefined {
  const namedIn = (text: string) =>
    keysOf(spellings).filter((usual) => spellings[usual].test(text.toLowerCase()));
  return (
    namedIn(type)[0] ??
    namedIn(name).find((usual) => kindOfType(usual) === kind) ??
    (kind === 'primary' ? 'information' : undefined)
  );
}
