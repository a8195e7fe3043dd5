import type { Services } from '@/lib/services';
import type { Stores } from '@/store/stores';

import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('services');

export const [StoresContext, useStores] = requiredContext<Stores>('stores');
