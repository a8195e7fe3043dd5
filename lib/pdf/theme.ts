import { palettes } from '@/constants/colors';
import type { Report, Tone } from '@/domain/reports/model';

export const colors = palettes.light;

/** A4. All lengths are in points. */
export const pageSize = ({ landscape }: Pick<Report, 'landscape'>) =>
  landscape ? { width: 842, height: 595 } : { width: 595, height: 842 };

export const margins = { top: 58, right: 44, bottom: 50, left: 44 };

/** The footer's baseline, above the page's lower edge. */
export const footerY = 26;

export const logoBox = { width: 170, height: 56 };

export const cellPadding = { x: 5.5, y: 4.5 };

export const matrixCell = { width: 50, height: 30, gap: 3 };

export const factLabelWidth = 150;

export interface TextStyle {
  face: 'display' | 'regular' | 'strong';
  size: number;
  leading: number;
  color: string;
}

export const textStyles = {
  title: { face: 'display', size: 32, leading: 39, color: colors.ink },
  organisation: { face: 'display', size: 15, leading: 22, color: colors.accent },
  lead: { face: 'regular', size: 13, leading: 19, color: colors.muted },
  heading: { face: 'display', size: 14, leading: 24, color: colors.ink },
  subheading: { face: 'strong', size: 11, leading: 16, color: colors.accent },
  figure: { face: 'display', size: 18, leading: 23, color: colors.ink },
  count: { face: 'strong', size: 10.5, leading: 15, color: colors.ink },
  level: { face: 'regular', size: 6.5, leading: 8, color: colors.muted },
  paragraph: { face: 'regular', size: 10.5, leading: 15, color: colors.ink },
  label: { face: 'regular', size: 10.5, leading: 15, color: colors.faint },
  remark: { face: 'regular', size: 9, leading: 13, color: colors.faint },
  header: { face: 'strong', size: 8, leading: 11, color: colors.accent },
  key: { face: 'strong', size: 8.5, leading: 11.5, color: colors.ink },
  cell: { face: 'regular', size: 8.5, leading: 11.5, color: colors.ink },
  tag: { face: 'strong', size: 8, leading: 11.5, color: colors.muted },
  note: { face: 'regular', size: 7.5, leading: 10.5, color: colors.faint },
} satisfies Record<string, TextStyle>;

export type StyleName = keyof typeof textStyles;

export const toneColors = (tone: Tone) =>
  tone === 'neutral'
    ? { ink: colors.muted, tint: colors.field }
    : { ink: colors[tone], tint: colors[`${tone}-tint`] };
