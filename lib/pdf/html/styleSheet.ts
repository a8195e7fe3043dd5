import { gradient } from '@/constants/colors';
import type { Report } from '@/domain/reports/model';
import { levels } from '@/domain/risks/rating';

import {
  cellPadding,
  colors,
  factLabelWidth,
  logoBox,
  margins,
  matrixCell,
  pageSize,
  textStyles,
  toneColors,
} from '../theme';

const weights = { display: 700, strong: 600, regular: 400 };
const tones = ['neutral', 'info', 'success', 'warning', 'danger'] as const;

const classes = [
  ...Object.entries(textStyles).map(
    ([name, { face, size, leading, color }]) =>
      `.${name} { font-weight: ${weights[face]}; font-size: ${size}pt; line-height: ${leading}pt; color: ${color} }`,
  ),
  ...tones.map((tone) => `.${tone} { color: ${toneColors(tone).ink}; background: ${toneColors(tone).tint} }`),
  ...levels.map((level) => `.${level} { background: ${colors[`heat-${level}`]} }`),
].join('\n');

export function styleSheet(report: Report): string {
  const { width, height } = pageSize(report);
  return `
@page { size: ${width}pt ${height}pt; margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font-family: system-ui, sans-serif }
${classes}
h1, h2, h3, p { white-space: pre-wrap; overflow-wrap: anywhere }
main > * { margin-bottom: 12pt }
main > h2, main > h3 { margin-bottom: 4pt; break-after: avoid }
main > * + h2 { margin-top: 18pt }

header { break-after: page; border-top: 8pt solid; border-image: linear-gradient(90deg, ${gradient.join()}) 1 }
.logo { height: ${height * 0.2}pt; padding-top: 18pt }
.logo img { max-width: ${logoBox.width}pt; max-height: ${logoBox.height}pt }
h1 { margin: 4pt 0 8pt }
.lead { max-width: 480pt; margin-bottom: 44pt }

.grid, .facts { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
.grid th, .grid td, .facts td { padding: ${cellPadding.y}pt ${cellPadding.x}pt; text-align: left; vertical-align: top }
.grid th { background: ${colors['accent-tint']} }
.grid td, .facts td { border-bottom: 0.6pt solid ${colors.line} }
.fitted p { width: max-content; max-width: 96pt }
.facts td { padding-left: 0 }
.facts td:first-child { width: ${factLabelWidth}pt }
.tag { width: fit-content; padding: 0 3.5pt; border-radius: 3pt }

.figures, .matrices { display: flex; gap: 8pt; break-inside: avoid }
.figures div { flex: 1; padding: 9pt; border-radius: 7pt; background: ${colors.drawer} }
figure { flex: 1 }
figure table { border-spacing: ${matrixCell.gap}pt; text-align: center }
.count { width: ${matrixCell.width}pt; height: ${matrixCell.height}pt; padding-bottom: 3pt; border-radius: 4pt; vertical-align: bottom }
.upright { writing-mode: vertical-rl; transform: rotate(180deg); white-space: nowrap }`;
}
