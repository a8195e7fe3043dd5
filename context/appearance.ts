import type { ColorName } from '@/constants/colors';
import type { Wording } from '@/domain/wording/wording';

import { requiredContext } from './requiredContext';

/** `phone`: one pane. `tablet`: list and detail. `desk`: the drawer stays open beside them. */
export type Width = 'phone' | 'tablet' | 'desk';

export const [WordingContext, useWording] = requiredContext<Wording>('wording');

/** For what `className` cannot reach: icons, charts and Paper's components. */
export const [ColorsContext, useColors] = requiredContext<Record<ColorName, string>>('colours');

export const [WidthContext, useWidth] = requiredContext<Width>('width');

/** How much larger than usual the user wants text, from 1 up. A fixed size that holds text is multiplied by it. */
export const [TextScaleContext, useTextScale] = requiredContext<number>('text scale');
