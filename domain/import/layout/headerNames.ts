import { cached, unique } from '@/domain/collections';
import { kinds } from '@/domain/records/descriptions';
import type { Kind } from '@/domain/records/types';
import { wordingFor } from '@/domain/wording/wording';
import { languages } from '@/locales';

import { hasField, type Target, targetsOf, titleFieldOf } from '../targets';
import {
  combined,
  commonHeaders,
  descriptionWords,
  headersByKind,
  isVagueWord,
  kindWords,
  numberWords,
  personWords,
  titleWords,
} from '../vocabulary/headers';
import { phrases, wordKey, wordsOf } from '../words';

export const namesOfKind = (kind: Kind): string[] => [
  ...languages.map(wordingFor).flatMap(({ t }) => [t(`${kind}.one`), t(`${kind}.many`)]),
  ...phrases(kindWords[kind]),
];

const partsOfARisk: readonly Kind[] = ['threats', 'vulnerabilities'];

const qualified = (names: readonly string[], words: string) => phrases(combined(names.join(', '), words));

/** The best first: the app's own labels, then synonyms, then what follows from the kinds' names. */
function namesOf(kind: Kind, target: Target): string[] {
  const { name, field } = target;
  const isTitle = name === titleFieldOf(kind);
  const own = namesOfKind(kind);
  const labels = languages.map((language) => target.label(wordingFor(language)));
  const common = phrases(commonHeaders[isTitle ? 'title' : name]);
  const particular = phrases(headersByKind[kind]?.[name]);

  const describing = [...qualified(own, descriptionWords), ...phrases(descriptionWords)];
  if (name === 'ref') return [...labels, ...qualified(own, numberWords), ...common, ...particular];
  if (isTitle)
    return [
      ...labels,
      ...qualified(own, titleWords),
      ...phrases(titleWords),
      ...own,
      ...particular,
      ...(hasField(kind, 'description') ? [] : describing),
      ...common,
    ];
  const names = [...labels, ...particular, ...common];
  if (name === 'description') return [...labels, ...describing, ...names];
  if (!('targets' in field) || field.targets === 'any') return names;
  const isOnlyWay =
    !field.targets.includes(kind) && !field.targets.includes('users') && name !== 'furtherAssetIds';
  const linked = [...names, ...(isOnlyWay ? field.targets.flatMap(namesOfKind) : [])];
  return [
    ...linked,
    ...qualified(linked, `${numberWords}, name`),
    ...(field.targets.includes('users') ? qualified(linked, personWords) : []),
    ...(field.targets.every((other) => partsOfARisk.includes(other))
      ? qualified(linked, descriptionWords)
      : []),
  ];
}

const inAnyOrder = (words: readonly string[]) => [...words].sort().join(' ');

function readingOf(text: string) {
  const words = wordsOf(text);
  return { words, joined: words.join(''), sorted: inAnyOrder(words) };
}

type Reading = ReturnType<typeof readingOf>;

function buildIndex(kind: Kind, target: Target) {
  const names = unique(namesOf(kind, target)).map(wordsOf);
  const ranks = new Map<string, number>();
  names.forEach((words, rank) => {
    // German joins words with an s or an n: Maßnahmennummer, Bedrohungsname.
    for (const key of [words.join(''), words.join('s'), words.join('n'), inAnyOrder(words)])
      if (key && !ranks.has(key)) ranks.set(key, rank);
  });
  const telling = names.filter(
    (words) => words.length > 0 && (target.name === 'date' || !isVagueWord(words.join(' '))),
  );
  return { telling, rankOf: ({ joined, sorted }: Reading) => ranks.get(joined) ?? ranks.get(sorted) };
}

const indexes = new WeakMap<Target, ReturnType<typeof buildIndex>>();
const indexOf = (kind: Kind, target: Target) => cached(indexes, target, () => buildIndex(kind, target));

const prepositions = new Set(
  phrases('of, for, in, if, wenn, falls, des, der, fuer, zur, zum, bei, laut, gemaess'),
);
const negations = new Set(['not', 'nicht']);
const longestHeader = { letters: 120, words: 6 };

/** A German compound ends in what it is: a Risikoeigentümer is an Eigentümer. */
const endsIn = (word: string, name: string) => word === name || (name.length > 4 && word.endsWith(name));

/** It begins with whose it is: a Maßnahmenverantwortlicher is a Maßnahme's. */
const beginsWith = (word: string, name: string) =>
  word === name || (name.length > 4 && word.length > name.length + 4 && word.startsWith(name));

export interface HeaderMatch {
  /** Up to 1. */
  score: number;
  /** `whole`: the header is a name of the target. `head`: its main word is. `part`: it only holds one. */
  extent: 'whole' | 'head' | 'part';
}

/** All of a header's words; those without numbers, a note in brackets or a leading "P ="; and of "Asset / area" the first. */
function readingsOf(header: string): [all: Reading, bare: Reading, first: Reading] {
  const spaced = header.length > longestHeader.letters ? '' : header.replace(/([a-z])([A-Z])/g, '$1 $2');
  const bare = spaced.replace(/^\w\w? ?=|[([][^]*|(?:\b|_)\d\w*/g, '');
  return [readingOf(spaced), readingOf(bare), readingOf(bare.replace(/(?:\/| or | oder )[^]*/, ''))];
}

/** In a list of risks, "Control ID" and "Control name" are not the risk's. */
export function isAboutAnotherKind(kind: Kind, header: string): boolean {
  const [, { words }] = readingsOf(header);
  const mentions = (other: Kind) =>
    namesOfKind(other)
      .map(wordKey)
      .some((name) => words.some((word) => beginsWith(word, name)));
  const own = kind === 'risks' ? [kind, ...partsOfARisk] : [kind];
  return !own.some(mentions) && kinds.some((other) => hasField(other, 'ref') && mentions(other));
}

export function namesAnotherKind(kind: Kind, text: string): boolean {
  const isNamed = (other: Kind) => namesOfKind(other).map(wordKey).includes(wordKey(text));
  return !isNamed(kind) && kinds.some(isNamed);
}

export const isNameOf = (kind: Kind, target: Target, header: string): boolean =>
  matchHeader(kind, target, header)?.extent === 'whole';

export const isKnownHeader = (kind: Kind, header: string): boolean =>
  readingsOf(header).some((reading) =>
    targetsOf(kind).some((target) => indexOf(kind, target).rankOf(reading) !== undefined),
  );

export function matchHeader(kind: Kind, target: Target, header: string): HeaderMatch | undefined {
  const { telling, rankOf } = indexOf(kind, target);
  const [all, bare, first] = readingsOf(header);
  const { words } = bare;
  const [rank, bareRank] = [rankOf(all), rankOf(bare) ?? rankOf(first)];
  const ranked = (best: number, place: number) => best - (0.05 * place) / (place + 20);
  if (rank !== undefined) return { score: ranked(1, rank), extent: 'whole' };
  if (bareRank !== undefined) return { score: ranked(0.94, bareRank), extent: 'whole' };
  if (words.length > longestHeader.words) return undefined;

  const head = words[words.findIndex((word) => prepositions.has(word)) - 1] ?? words.at(-1) ?? '';
  if (negations.has(words[words.indexOf(head) - 1] ?? '')) return undefined;
  const abbreviations = wordsOf(header.match(/\p{L}{4,}\./gu)?.join() ?? '');
  const says = (word: string, name: string) =>
    endsIn(word, name) || (abbreviations.includes(word) && name.startsWith(word));
  const held = telling.filter((name) => name.every((part) => words.some((word) => says(word, part))));
  if (held.length === 0) return undefined;
  const isHead = held.flat().some((part) => says(head, part));
  const coverage = Math.min(1, Math.max(...held.map((name) => name.join('').length)) / words.join('').length);
  return { score: (isHead ? 0.45 : 0.4) + 0.3 * coverage, extent: isHead ? 'head' : 'part' };
}
