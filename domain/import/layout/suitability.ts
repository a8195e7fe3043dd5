import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

import { beforeItBecameADate, isRefLike, splitLabel } from '../identifiers';
import { Directory } from '../links/Directory';
import { kindsLinkedBy, type Target, targetsOf, titleFieldOf } from '../targets';
import { recogniserOf } from '../values/readers';
import { classificationHeader, isNumberWord } from '../vocabulary/headers';
import { isDegreeWord, isYesOrNo } from '../vocabulary/values';
import { shareOf, wordKey, wordsOf } from '../words';
import { isAboutAnotherKind, isKnownHeader, matchHeader } from './headerNames';
import { type Header, matchColumn } from './headerRow';

export interface Column extends Header {
  index: number;
  /** Some of its values. */
  sample: string[];
  /** The share of rows that have one. */
  fill: number;
  hasHeaderRow: boolean;
}

const distinctness = ({ sample }: Column) => new Set(sample).size / sample.length;
const isProse = ({ sample }: Column) => shareOf(sample, (text) => text.length > 30) > 0.5;
const isTooVaried = ({ sample }: Column, { field }: Target) =>
  (field.type === 'rating' || field.type === 'choice') && new Set(sample).size > 12;

export const holdsLabels = (column: Column): boolean =>
  shareOf(column.sample, splitLabel) > 0.7 && distinctness(column) > 0.9;

/** Counts, scores and levels name nothing, but 5.1 may name a control. */
function holdsAmounts({ sample, text: header }: Column, target: Target): boolean {
  const amount = kindsLinkedBy(target).includes('controls') ? /^\d+$/ : /^\d+([.,]\d+)?$/;
  return (
    sample.every((text) => amount.test(text) || isDegreeWord(text)) && !wordsOf(header).some(isNumberWord)
  );
}

/** "Threat / opportunity" over those two words, or their initials, sorts the rows and names nothing. */
function picksFromHeader({ sample, text: header }: Column): boolean {
  const words = wordsOf(header);
  const isOption = (key: string) => words.some((word) => word.startsWith(key));
  return (
    words.length > 1 &&
    shareOf(sample, (text) => text.length < header.length && isOption(wordKey(text))) > 0.6
  );
}

/** People head a risk's treatment and its measures with the same words, so the values tell them apart. */
const treatmentBeside = (kind: Kind, { name }: Target) =>
  name === 'measureIds' && targetsOf(kind).find((other) => other.name === 'treatment');

/** How well the values suit the target, from 0 to 1. Any text suits a text field by half. */
function fitOf(kind: Kind, target: Target, column: Column, records: Records): number {
  const { sample, fill } = column;
  const recognises = recogniserOf(target.field, records);
  if (recognises) return shareOf(sample, recognises);
  if (target.name === 'ref') {
    const isCode = (text: string) => /\d/.test(text.slice(0, 12)) || !/\p{Ll}{3}/u.test(text);
    return fill * distinctness(column) * shareOf(sample, isCode);
  }
  const isTitle = target.name === titleFieldOf(kind);
  if ((isTitle || 'targets' in target.field) && (holdsAmounts(column, target) || picksFromHeader(column)))
    return 0;
  const treatment = treatmentBeside(kind, target);
  if (treatment && suitsByValues(kind, treatment, column, records)) return 0;
  if (kindsLinkedBy(target).join() === 'users' && isProse(column)) return 0.25;
  return isTitle ? Math.min(0.5, distinctness(column) * 0.7) : 0.5;
}

/** Above 0 if the header names the target. The less clearly it does, the better the values must suit. */
export function scoreByHeader(kind: Kind, target: Target, column: Column, records: Records): number {
  const match = matchColumn(kind, target, column);
  if (!match) return 0;
  // A record's own fields come first: in a German SoA, "Maßnahme" is the control's title.
  const score = target.backlink ? match.score * 0.9 : match.score;
  if (column.sample.length === 0) return match.extent === 'whole' ? score : 0;

  const fit = fitOf(kind, target, column, records);
  const isGeneric = ['ref', titleFieldOf(kind), 'description', 'ownerId'].includes(target.name);
  // "Impact" may also head what would happen, in words.
  const isTrusted = fit >= 0.5 || !(isProse(column) || isTooVaried(column, target));
  const holds = recogniserOf(target.field, records)
    ? { whole: isTrusted, head: isTrusted && fit > 0, part: fit >= 0.5 }
    : {
        whole: fit > 0 || match.score === 1 || isNumberWord(column.text),
        head: fit >= 0.5 && !(isGeneric && isAboutAnotherKind(kind, column.text)),
        part: false,
      };
  return holds[match.extent] ? score + (fit - 0.5) / 5 : 0;
}

export function suitsByValues(kind: Kind, target: Target, column: Column, records: Records): boolean {
  const { name, field } = target;
  const { sample, text: header, index } = column;
  if (name === 'ref') {
    // Further right, a column such as "CVE" or "Ticket" holds the numbers of other things.
    const mayLead = kind === 'controls' || (index === 0 && !isAboutAnotherKind(kind, header));
    const isIdentifier = (text: string) => isRefLike(text) && !beforeItBecameADate(text, '');
    return mayLead && shareOf(sample, isIdentifier) > 0.6 && distinctness(column) > 0.6;
  }
  if (name === 'refAndTitle') return holdsLabels(column);
  if (name === titleFieldOf(kind))
    return (
      distinctness(column) > 0.6 &&
      !picksFromHeader(column) &&
      shareOf(sample, (text) => /\p{L}/u.test(text) && !isYesOrNo(text)) > 0.8
    );
  const treatment = treatmentBeside(kind, target);
  if (treatment && (matchHeader(kind, treatment, header)?.extent ?? 'part') !== 'part')
    // The cells under "Treatment / owner" name people too.
    return isProse(column) && !isKnownHeader(kind, header.split('/')[1] ?? '');
  if (field.type === 'choice')
    return shareOf(sample, isYesOrNo) < 0.8 && fitOf(kind, target, column, records) > 0.8;
  if (name === 'c' && classificationHeader.test(header)) return fitOf(kind, target, column, records) > 0.5;
  // A header that is not understood, or left out, still says that these dates, numbers or people are some other ones.
  if (column.hasHeaderRow) return false;
  if (field.type === 'date' || field.type === 'rating') return fitOf(kind, target, column, records) > 0.8;
  if (!('targets' in field) || field.targets === 'any' || holdsAmounts(column, target)) return false;
  return field.targets.some((linked) => {
    const directory = new Directory(linked, records.all(linked));
    return shareOf(sample, (text) => directory.find(text).length > 0) > 0.5;
  });
}
