import type { SourceCell } from '../table';

type DecimalMark = '.' | ',';

const spellings: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d+)?$/i,
};

export function numberWith(mark: DecimalMark, text: string): number | undefined {
  const compact = text
    .normalize('NFKC')
    .replace(/[ '’](?=\d{3}\b)/g, '')
    .replace('−', '-');
  if (!spellings[mark].test(compact)) return undefined;
  return Number(compact.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
}

const quantity =
  /^([<>]=?|[≤≥]|(?:min|mind|max)\.?|mindestens|höchstens|maximal|at least|at most)? ?([+−-]?\d(?:[\d.,' ]*\d)?) ?([^\d\s.,]\D*)?$/i;

/** Parts "≥ 99,5 %". A cell of any other form is all amount. */
export function splitQuantity(cell: SourceCell = ''): { bound: string; amount: SourceCell; unit: string } {
  const [, bound = '', amount = cell, unit = ''] =
    (typeof cell === 'string' && cell.length < 60 && quantity.exec(cell)) || [];
  return { bound, amount, unit };
}
