import { type Day, daysBetween } from '@/domain/calendar';

import type { Measurement } from './measurement';

/** Positions run from 0 to 1, rightwards and upwards. */
export interface Chart {
  points: { date: Day; value: number; x: number; y: number }[];
  ticks: { value: number; y: number }[];
  targetY: number | null;
}

const wantedSteps = 4;

/** Round values, 1, 2 or 5 times a power of ten apart, that enclose the range. */
function ticksFor(low: number, high: number): number[] {
  const margin = low === high ? Math.abs(low) / 10 || 1 : 0;
  const rough = (high - low + 2 * margin) / wantedSteps;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const [first, last] = [Math.floor((low - margin) / step), Math.ceil((high + margin) / step)];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** Lays out measurements, oldest first, in proportion to time and on a scale that includes the target. */
export function chartOf(measurements: readonly Measurement[], target: number | null): Chart {
  const measured = measurements.flatMap(({ date, value }) =>
    date === null || value === null ? [] : { date, value },
  );
  const [first, last] = [measured[0], measured.at(-1)];
  if (!first || !last) return { points: [], ticks: [], targetY: null };

  const values = [...measured.map(({ value }) => value), target ?? first.value];
  const ticks = ticksFor(Math.min(...values), Math.max(...values));
  const [bottom, top] = [Math.min(...ticks), Math.max(...ticks)];
  const yOf = (value: number) => (value - bottom) / (top - bottom);
  const days = daysBetween(first.date, last.date);
  const xOf = (date: Day) => (days === 0 ? 0.5 : daysBetween(first.date, date) / days);

  return {
    points: measured.map((each) => ({ ...each, x: xOf(each.date), y: yOf(each.value) })),
    ticks: ticks.map((value) => ({ value, y: yOf(value) })),
    targetY: target === null ? null : yOf(target),
  };
}
