import { parseArgs } from 'node:util';

import * as yup from 'yup';

import { dayOf, isDay } from '@/domain/calendar';
import { keysOf } from '@/domain/collections';
import { fail } from '@/server/commands/fail';

import { demoScenario } from './demoScenario';
import { sizes } from './generated/sizes';
import { generatedScenario } from './generatedScenario';
import { saveBackup } from './saveBackup';

const options = yup.object({
  size: yup
    .string()
    .label('--size')
    .oneOf(['demo', ...keysOf(sizes)] as const)
    .default('demo'),
  out: yup.string().required('Name the file to write: npm run demo -- --size demo --out demo.json'),
  seed: yup.number().label('--seed').integer().default(1),
  today: yup
    .string()
    .default(dayOf(new Date()))
    .test('day', '--today takes a date such as 2027-03-31', isDay),
});

async function main() {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { size: text, out: text, seed: text, today: text } });
  const { size, out, seed, today } = options.validateSync({ ...values });
  const scenario = await (size === 'demo' ? demoScenario(today) : generatedScenario({ size, seed, today }));
  await saveBackup(scenario, out);
  console.log(
    `Wrote ${scenario.entries.length} records to ${out}. Restore it at the first launch or in Settings.`,
  );
}

main().catch(fail);
