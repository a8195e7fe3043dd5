/** Each text stands beside its translation, so neither can be missing. */
export type Pair = readonly [english: string, german: string];

export interface Texts {
  readonly [name: string]: Pair | Texts;
}
