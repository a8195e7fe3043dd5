const spelledOut: Readonly<Record<string, string>> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

function fold(text: string): string {
  const lower = text.toLowerCase();
  return /[äöüß]/.test(lower) ? lower.replace(/[äöüß]/g, (letter) => spelledOut[letter] ?? letter) : lower;
}

export const wordsOf = (text: string): string[] =>
  fold(text.normalize('NFKC')).match(/[\p{L}\p{N}#]+/gu) ?? [];

/** Equal for "Eigentümer", "EIGENTUEMER" and "eigentuemer:". A bare symbol stands for itself. */
export const wordKey = (text: string): string => wordsOf(text).join('') || text;

/** Names keep their punctuation: "C" is not "C++". */
export const nameKey = (text: string): string => fold(text).replace(/\s{2,}|[^\S ]/g, ' ');

/** The vocabularies list their phrases in one string each. */
export const phrases = (list = ''): string[] => (list ? list.split(/,\s+/) : []);

export function isOneOf(list: string): (text: string) => boolean {
  const keys = new Set(phrases(list).map(wordKey));
  return (text) => text.length < 40 && keys.has(wordKey(text));
}

export const oneLine = (text: string): string => (/[\n\t]/.test(text) ? text.split(/\s+/).join(' ') : text);

const excerptLength = 60;

export const excerpt = (text: string): string =>
  oneLine(text.length > excerptLength ? `${text.slice(0, excerptLength).trimEnd()} …` : text);

/** Whether two titles could be wordings of the same thing. */
export function areRelated(one: string, other: string): boolean {
  const stemsOf = (text: string) =>
    wordsOf(text).flatMap((word) => (word.length > 3 ? word.slice(0, 5) : []));
  const stems = new Set(stemsOf(one));
  const [first, second] = [nameKey(one), nameKey(other)];
  return first.includes(second) || second.includes(first) || stemsOf(other).some((stem) => stems.has(stem));
}

export const withoutMarkdownLinks = (text: string): string =>
  text.replace(/\[([^[\]]{1,200})\]\([^()\s]{1,500}\)/g, '$1');

const headlineLength = 500;

/** A title for an entry that has only a text: its first sentence, or as much of it as fits. */
export function headline(text: string): string {
  const [paragraph = ''] = withoutMarkdownLinks(text.slice(0, 2_000)).split('\n');
  const sentence = /^.{15,}?\p{L}{4}[.!?](?= [\p{Lu}(]|$)/u.exec(paragraph)?.[0] ?? paragraph;
  if (sentence.length <= headlineLength) return sentence;
  return `${sentence.slice(0, headlineLength).replace(/\s+\S*$/, '')} …`;
}

export const shareOf = <Item>(items: readonly Item[], holds: (item: Item) => unknown): number =>
  items.filter((item) => holds(item)).length / (items.length || 1);
