import { serve } from '@/lib/worker';

import { writeXlsx } from './writeXlsx';

serve(writeXlsx);
