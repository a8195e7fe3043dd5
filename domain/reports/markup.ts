export interface Markup {
  readonly source: string;
}

type Part = string | number | Markup | readonly Part[];

export const trusted = (source: string): Markup => ({ source });

function sourceOf(part: Part): string {
  if (typeof part === 'object') return 'source' in part ? part.source : part.map(sourceOf).join('');
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** HTML in which everything put in is escaped, unless it is markup itself. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup =>
  trusted(String.raw({ raw: literals }, ...parts.map(sourceOf)));
