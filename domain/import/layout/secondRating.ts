import type { Header } from './headerRow';

/** `Si` is the initial severity, and `Sr` or `S'` the residual one. `SI` and `SR` are so only as a pair. */
function unmarked(text: string, headers: readonly Header[]): { name: string; isResidual: boolean } {
  const bare = text.replace(/['’′]$/, '');
  const [, letter, mark = ''] = /^([a-z])_?([ir])$/i.exec(bare) ?? [];
  const isThere = (subscript: string) =>
    headers.some((other) => other.text.toLowerCase() === bare.slice(0, -1).toLowerCase() + subscript);
  return letter && (/^[A-Z]_?[ir]$/.test(bare) || (isThere('i') && isThere('r')))
    ? { name: letter, isResidual: bare !== text || /r/i.test(mark) }
    : { name: bare, isResidual: bare !== text };
}

/** A rating that is asked for a second time is the one after treatment. Alone, `Sr` may be a serial number. */
export function beforeOrAfter(header: Header, headers: readonly Header[]): Header {
  const { name, isResidual } = unmarked(header.text, headers);
  const isSecond = isResidual
    ? headers
        .map(({ text }) => unmarked(text, headers))
        .some((other) => other.name === name && !other.isResidual)
    : headers.find(({ text, group }) => text === header.text && group === header.group) !== header;
  if (isSecond) return { text: name, group: 'residual' };
  return isResidual ? header : { ...header, text: name };
}
