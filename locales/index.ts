import type { Pair, Texts } from './pair';
import * as texts from './topics';

export const languages = ['en', 'de'] as const;

export type Language = (typeof languages)[number];

type Name<Tree> = keyof Tree & (string | number);

type Leaves<Tree> = {
  [Key in Name<Tree>]: Tree[Key] extends Pair ? `${Key}` : `${Key}.${Leaves<Tree[Key]>}`;
}[Name<Tree>];

type Branches<Tree> = {
  [Key in Name<Tree>]: Tree[Key] extends Pair ? never : `${Key}` | `${Key}.${Branches<Tree[Key]>}`;
}[Name<Tree>];

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type TextKey = WithoutPlural<Leaves<typeof texts>>;

/** The path to a set of texts, such as the labels of a choice. */
export type TextGroup = Branches<typeof texts>;

export type TextValues = Readonly<Record<string, string | number>> & { count?: number };

const isPair = (node: Pair | Texts): node is Pair => Array.isArray(node);

function flatten(tree: Texts, side: 0 | 1, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, node]): [string, string][] =>
    isPair(node) ? [[prefix + name, node[side]]] : flatten(node, side, `${prefix}${name}.`),
  );
}

export const textsIn = (language: Language) => Object.fromEntries(flatten(texts, language === 'en' ? 0 : 1));
