import type { Asset } from '@/domain/assets/asset';
import { addToGroup } from '@/domain/collections';
import { inNumberOrder, sortedBy } from '@/domain/lists/sorting';
import { type ColumnOf, figures, heading, table } from '@/domain/reports/blocks';
import { fieldsFor, labelsOf } from '@/domain/reports/fromRecords';
import type { ReportDefinition } from '@/domain/reports/report';

import { findModules, isGone, type Module, modulesNamed } from '../modules';

const texts = 'frameworks.grundschutz';

export const modelling: ReportDefinition = {
  title: `${texts}.modelling.title`,
  purpose: `${texts}.modelling.purpose`,
  form: 'table',
  clauses: ['6.1'],
  body(source) {
    const { records } = source.isms;
    const { t, field, number } = source.wording;
    const { column } = fieldsFor('assets', source);
    const assets = inNumberOrder('assets', records);
    const targets = new Map<Module, Asset[]>();
    for (const asset of assets)
      for (const module of modulesNamed(asset.modules, records)) addToGroup(targets, module, asset);

    const used = sortedBy([...targets.keys()], ({ section }) => section);
    const catalogues = new Set(used.map(({ catalogue }) => catalogue));
    const unused = findModules('', records).filter(
      (each) => catalogues.has(each.catalogue) && !targets.has(each),
    );
    const bare = assets.filter(({ kind, modules }) => kind === 'secondary' && modules.length === 0);
    const moduleColumns: ColumnOf<Module>[] = [
      [field('assets', 'modules.section'), 3, (module) => module.section],
      [field('assets', 'modules.catalogue'), 2, (module) => module.catalogue],
      [
        t(`${texts}.requirements`),
        0,
        (module) =>
          isGone(module) ? { text: t(`${texts}.modules.gone`), tone: 'danger' } : module.requirements.length,
      ],
    ];

    return [
      figures([
        [t(`${texts}.modelling.used`), number(used.length)],
        [t(`${texts}.modelling.unused`), number(unused.length)],
        [t(`${texts}.modelling.bare`), number(bare.length)],
      ]),
      heading(t(`${texts}.modelling.used`)),
      table(t(`${texts}.modelling.used`), used, [
        ...moduleColumns,
        [t(`${texts}.targets`), 4, (module) => labelsOf('assets', targets.get(module) ?? [], source)],
      ]),
      heading(t(`${texts}.modelling.bare`)),
      table(t(`${texts}.modelling.bare`), bare, [
        column('ref', 0),
        column('name', 3),
        column('type', 2),
        column('ownerId', 2),
      ]),
      heading(t(`${texts}.modelling.unused`)),
      table(t(`${texts}.modelling.unused`), unused, moduleColumns),
    ];
  },
};
