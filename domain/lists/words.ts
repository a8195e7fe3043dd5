const spellings: Readonly<Record<string, string>> = {
  ae: '(?:ae|ä)',
  oe: '(?:oe|ö)',
  ue: '(?:ue|ü)',
  ss: '(?:ss|ß)',
  ä: '(?:ä|ae)',
  ö: '(?:ö|oe)',
  ü: '(?:ü|ue)',
  ß: '(?:ß|ss)',
  a: '[aäàáâ]',
  o: '[oöòóô]',
  u: '[uüùúû]',
  e: '[eèéêë]',
};

const maxWords = 12;

/** One pattern for each word, forgiving case and umlauts. */
export function searchPatterns(query: string): RegExp[] {
  const words =
    query
      .normalize()
      .toLowerCase()
      .match(/\S{1,100}/g) ?? [];
  return words.slice(0, maxWords).map((word) => {
    const literal = word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return new RegExp(
      literal.replace(/[aou]e|ss|[äöüßaoue]/g, (letters) => spellings[letters] ?? letters),
      'i',
    );
  });
}

export const holdsAll = (words: readonly RegExp[], text: string): boolean =>
  words.every((word) => word.test(text));
