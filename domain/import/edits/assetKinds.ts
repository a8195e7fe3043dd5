import { idsIn } from '@/domain/records/values';

import { type Item, type Job, textIn } from '../job';
import { isBare } from '../links/placeholders';
import { primaryTypes } from '../vocabulary/values';

/** Most inventories do not say which assets are primary. Links settle it, and for the rest the user does. */
export function settleAssetKinds(items: readonly Item[], { records, inquiry, wording: { t } }: Job): void {
  const supported = new Set(items.flatMap(({ values }) => idsIn(values.primaryIds)));
  const askForRule = () =>
    inquiry.ask('assetKinds', () => ({
      text: t('importing.questions.assetKinds'),
      options: (['byType', 'primary', 'secondary'] as const).map((value) => ({
        value,
        label: t(`importing.assetKinds.${value}`),
      })),
      proposed: items.some(({ values }) => values.type) ? 'byType' : 'primary',
    }));

  function kindOf({ id, values }: Item) {
    if (values.primaryIds) return 'secondary';
    if (supported.has(id) || records.where('assets', 'primaryIds', id).length > 0) return 'primary';
    const rule = askForRule();
    if (rule !== 'byType') return rule;
    return primaryTypes.test(textIn(values, 'type')) ? 'primary' : 'secondary';
  }

  for (const item of items) {
    const known = records.get('assets', item.id);
    if (!known || isBare('assets', known)) item.values.kind ??= kindOf(item);
  }
}
