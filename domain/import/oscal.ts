import { present } from '@/domain/collections';
import { Failure } from '@/domain/failure';

import { type Source, tableOf } from './table';
import { headline, withoutMarkdownLinks } from './words';

interface Parameter {
  id: string;
  label?: string;
  values?: string[];
  select?: { choice?: string[] };
}

/** A catalogue, a group, a control or a part of one. They nest, and share these members. */
interface Node {
  id?: string;
  name?: string;
  title?: string;
  prose?: string;
  metadata?: { title?: string };
  props?: { name: string; value: string; class?: string }[];
  params?: Parameter[];
  parts?: Node[];
  groups?: Node[];
  controls?: Node[];
}

const otherModels = [
  'component-definition',
  'system-security-plan',
  'assessment-plan',
  'assessment-results',
  'plan-of-action-and-milestones',
  'mapping-collection',
];

/** Of several properties of one name, the one without a class is meant for people. */
function propertyOf({ props = [] }: Node, name: string): string {
  const found = props.filter((prop) => prop.name === name);
  return (found.find((prop) => !prop.class) ?? found[0])?.value ?? '';
}

/** The label, unless that is "Title (ID)" or only the last part of the id. */
function identifierOf(node: Node): string {
  const { id = '' } = node;
  const label = propertyOf(node, 'label');
  return !label || label.endsWith(`(${id})`) || id.endsWith(`.${label}`) ? id : label;
}

const placeholder = /\{\{ *insert: *param, *([^\s}]+) *\}\}/g;
const deepestChoice = 3;

function withParameters(prose: string, parameters: ReadonlyMap<string, Parameter>, depth = 0): string {
  return prose.replace(placeholder, (_, id: string) => {
    const { values, select, label = '…' } = parameters.get(id) ?? {};
    if (values) return values.join(', ');
    const choices = depth < deepestChoice && select?.choice?.join(' | ').slice(0, 1_000);
    return `[${choices ? withParameters(choices, parameters, depth + 1) : label}]`;
  });
}

const linesOf = (part: Node): string[] =>
  present([
    present([propertyOf(part, 'label'), part.prose]).join(' '),
    ...(part.parts ?? []).flatMap(linesOf),
  ]);

function sectionOf(group: Node): string {
  const [identifier, title = ''] = [identifierOf(group), group.title?.trim()];
  const isReadable = !/[\da-f]{8}-[\da-f]{4}/.test(identifier) && !title.startsWith(`${identifier} `);
  return present([isReadable && identifier, title]).join(' ');
}

function rowsOf(node: Node, section: string, parameters: Map<string, Parameter>): string[][] {
  for (const holder of [node, ...(node.controls ?? [])])
    for (const parameter of holder.params ?? []) parameters.set(parameter.id, parameter);

  const controls = (node.controls ?? []).flatMap((control) => {
    const ref = identifierOf(control);
    const lines = (control.parts ?? []).filter((part) => part.name === 'statement').flatMap(linesOf);
    const statement = withoutMarkdownLinks(withParameters(lines.join('\n'), parameters));
    const title =
      control.title && ![ref, control.id].includes(control.title) ? control.title : headline(statement);
    const externalId = propertyOf(control, 'alt-identifier') || (control.id ?? '');
    const withdrawn = propertyOf(control, 'status').toLowerCase() === 'withdrawn' ? 'withdrawn' : '';
    return [[ref, title, statement, section, externalId, withdrawn], ...rowsOf(control, section, parameters)];
  });
  return [
    ...controls,
    ...(node.groups ?? []).flatMap((group) => rowsOf(group, sectionOf(group), parameters)),
  ];
}

/** Lays an OSCAL catalogue out as a table, so that it takes the same way as any other. */
export function readOscal(json: string): Source {
  const document = JSON.parse(json) as { catalog?: Node };
  const { catalog } = document;
  if ('profile' in document) throw new Failure('importing.errors.oscalProfile');
  const model = otherModels.find((name) => name in document);
  if (model) throw new Failure('importing.errors.oscalModel', { model });
  if (!catalog) throw new Failure('importing.errors.notOscal');

  const name = catalog.metadata?.title?.trim() ?? '';
  const header = ['Identifier', 'Title', 'Description', 'Section', 'External id', ''];
  return { name, fixed: true, tables: [tableOf(name, [header, ...rowsOf(catalog, '', new Map())])] };
}
