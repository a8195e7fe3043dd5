import { annexARefOf } from '@/domain/controls/annexA';

import { monthNamed } from './vocabulary/values';

/** Such as R-012, A.5.1, G 0.1, GV.OC-01 and AC-2(1). */
const pattern = String.raw`(?:[A-Z§]{1,2} )?[A-Z\d._-]{0,24}\d[a-z]?(?:\(\d+\))?`;
const whole = new RegExp(`^${pattern}$`);
const leading = new RegExp(String.raw`^(${pattern})(?:[:.)]| [-–—:])?\s+([^]+)$`);

export const isRefLike = (text: string): boolean => whole.test(text);

/** Parts "R-012 Power cut". An identifier has a dot, a dash or a colon, which "M365 tenant" lacks. */
export function splitLabel(text: string): { ref: string; title: string } | undefined {
  const [, ref, title] = leading.exec(text) ?? [];
  return ref && title && /[.:_-]/.test(text.slice(0, ref.length + 1)) ? { ref, title } : undefined;
}

/** Equal for "G 0.1", "G0.1" and "g-0.1". Zeros count: R-01 from a file is not the app's own R-001. */
export const refKey = (ref: string): string => ref.toLowerCase().replace(/(?<=[a-z])[\s._-]{1,3}(?=\d)/g, '');

/** Annex A's own spelling of "5.1", "5,1", "A 5.1", "A5.1" or "Annex A.5.1". */
export const annexSpelling = (ref: string, catalogue = ''): string | undefined =>
  annexARefOf({ ref: ref.replace(/^(?:annex |anhang )?a[ .]{0,2}/i, '').replace(',', '.'), catalogue });

const partsOf = (ref: string) => /^(\d+)[.,](\d+)$/.exec(ref)?.slice(1).map(Number) ?? [];

/** A spreadsheet takes 5.10 for a number and saves 5.1. Its place after 5.9 gives it away. */
export function withDroppedZero(ref: string, previous: string, isRepeated: boolean): string | undefined {
  const [chapter, count] = partsOf(ref);
  const [previousChapter, previousCount] = partsOf(previous);
  if (!count || !previousCount || chapter !== previousChapter) return undefined;
  const gap = count * 10 - previousCount;
  return gap === 1 || (isRepeated && gap > 0 && count < previousCount) ? `${ref}0` : undefined;
}

/** Day and month, and the year too where it was typed: 5.1.2 becomes a day in 2002, and 5.1 one of today's year. */
function dateParts(ref: string): number[] | undefined {
  const parts =
    /^\d\d(\d\d)-(\d\d)-(\d\d)$/.exec(ref)?.slice(1).reverse() ??
    (
      /^(\d\d)[./](\d\d)[./](?:19|20)(\d\d)$/.exec(ref) ??
      /^(\d\d?)(?:\. |-)([A-Z][a-zä]{2})$/.exec(ref) ??
      /^([A-Z][a-zä]{2})[ -](\d\d)$/.exec(ref)
    )?.slice(1);
  const numbers = parts
    ?.map((part) => Number(part) || monthNamed(part))
    .filter((number, index) => index < 2 || number < 20);
  return numbers?.every(Boolean) ? numbers : undefined;
}

/** A spreadsheet takes 5.1 for the fifth of January. This is what was probably typed. */
export function beforeItBecameADate(ref: string, previous: string): string | undefined {
  const parts = dateParts(ref);
  const distance = (chapter = 0) => Math.abs(chapter - parseInt(previous, 10));
  return parts && (distance(parts.at(-1)) < distance(parts[0]) ? parts.reverse() : parts).join('.');
}

/** A rounded long number or a formula's error, from which nothing can be recovered. */
export const isLost = (ref: string): boolean => /^\d[.,]\d+E\+\d+$|^#[A-Z/0]+[!?]$|^#N\/?[AV]$/i.test(ref);
