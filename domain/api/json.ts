const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** One curly quote would double a whole call in memory, and make it several times slower to encode and decode. */
export const asciiJson = (value: unknown): string => JSON.stringify(value).replace(/[^ -~]/g, escaped);

/** A list that has been written as JSON already, in order to measure it. */
export type Measured<Item> = Item[] & { readonly json: string };

const isMeasured = (value: unknown): value is Measured<unknown> => Array.isArray(value) && 'json' in value;

/** A request as it travels. */
export function bodyOf(input: object): string {
  const members = Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${asciiJson(name)}:${isMeasured(value) ? value.json : asciiJson(value)}`);
  return `{${members.join()}}`;
}
