import { createContext } from 'react';

import { baseLayer } from '@/store/layers';

/** The screen or dialog that a component stands in. */
export const LayerContext = createContext(baseLayer);
