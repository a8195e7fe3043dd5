import { serve } from '@/lib/worker';

import { readBytes } from './readBytes';

serve(readBytes);
