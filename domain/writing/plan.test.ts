import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { fieldLimits } from '@/domain/records/fields';
import { linksTo } from '@/domain/records/links';
import { entryOf } from '@/domain/records/types';

import { edit } from './edit';
import { canUndo, planUndo } from './undo';

describe('a write', () => {
  test('notes who changed which field, and when', () => {
    const scenario = new Scenario();
    const { id } = scenario.add('measures', { title: 'Patch' });
    const { now } = scenario.on('2027-02-01').context;
    scenario.set('measures', id, { title: ' Patch weekly ', due: '2027-03-01' });

    expect(scenario.history.at(-1)).toEqual({
      kind: 'measures',
      id,
      at: now,
      by: scenario.actor.id,
      role: 'officer',
      event: 'changed',
      fields: { title: ['Patch', 'Patch weekly'], due: [null, '2027-03-01'] },
    });
  });

  test('that changes nothing writes nothing', () => {
    const scenario = new Scenario();
    const { id } = scenario.add('risks', { title: 'Fire', likelihood: 2, impact: 2 });
    expect(scenario.on('2027-06-01').write([edit('risks', id, { title: 'Fire' })])).toEqual([]);
  });

  test('is refused whole if one edit is bad', () => {
    const scenario = new Scenario();
    expect(() =>
      scenario.write([edit('threats', 'a', { title: 'Fire' }), edit('threats', 'b', { title: '  ' })]),
    ).toThrow('threats.title: required');
    expect(scenario.records.all('threats')).toEqual([]);
  });

  test.each([
    [{ likelihood: 6 }, 'likelihood: tooLarge'],
    [{ impact: 1.5 }, 'impact: notWhole'],
    [{ assessedOn: '2027-02-30' }, 'assessedOn: notADate'],
    [{ treatment: 'ignore' }, 'treatment: invalid'],
    [{ measureIds: ['one', 'one'] }, 'measureIds: invalid'],
    [{ title: 'x'.repeat(fieldLimits.line + 1) }, 'title: tooLong'],
  ])('refuses a malformed value: %#', (values, problem) => {
    expect(() => new Scenario().add('risks', values)).toThrow(problem);
  });

  test('is refused in read-only mode', () => {
    expect(() => new Scenario().as({ readOnly: true }).add('risks')).toThrow('readOnly');
  });
});

describe('numbers', () => {
  test('are never reused, and an imported one is kept', () => {
    const scenario = new Scenario();
    scenario.set('risks', scenario.add('risks').id, { deleted: true });
    expect(scenario.add('risks').ref).toBe('R-002');

    const changes = scenario.write([
      edit('risks', 'a', {}),
      edit('risks', 'b', { ref: 'R-040' }),
      edit('risks', 'c', { ref: 'IT/7' }),
    ]);
    expect(changes.map(({ after }) => after.ref)).toEqual(['R-041', 'R-040', 'IT/7']);
    expect(() => scenario.add('risks', { ref: 'R-001' })).toThrow('numberTaken');
  });
});

describe('undo', () => {
  test('reverts only the fields that still hold what the step wrote, and names the rest', () => {
    const scenario = new Scenario();
    const { id } = scenario.add('measures', { title: 'One' });
    const step = scenario.write([edit('measures', id, { title: 'Two', due: '2027-05-01' })]);
    scenario.set('measures', id, { title: 'Three' });

    const { edits, kept } = planUndo(step, scenario.records);
    scenario.write(edits);
    expect(scenario.get('measures', id)).toMatchObject({ title: 'Three', due: null });
    expect(kept).toEqual([{ kind: 'measures', id, field: 'title' }]);
  });

  test('brings a deleted record back with its links', () => {
    const scenario = new Scenario();
    const measure = scenario.add('measures', { title: 'Patch' });
    const risk = scenario.add('risks', { measureIds: [measure.id] });
    expect(linksTo(entryOf('measures', measure), scenario.records)).toEqual([
      { kind: 'risks', record: risk, field: 'measureIds' },
    ]);

    const step = scenario.write([edit('measures', measure.id, { deleted: true })]);
    expect(scenario.records.getMany('measures', risk.measureIds)).toEqual([]);
    scenario.write(planUndo(step, scenario.records).edits);
    expect(scenario.records.getMany('measures', risk.measureIds)).toHaveLength(1);
  });

  test('of a creation spares a record that has been worked on since', () => {
    const scenario = new Scenario();
    const step = scenario.write([
      edit('threats', 'a', { title: 'Fire' }),
      edit('threats', 'b', { title: 'Flood' }),
    ]);
    scenario.set('threats', 'b', { description: 'The river' });
    scenario.write(planUndo(step, scenario.records).edits);
    expect(scenario.records.all('threats').map(({ title }) => title)).toEqual(['Flood']);
  });

  test('is not offered for a step that froze something', () => {
    expect(canUndo(new Scenario().write([edit('scope', 'scope', { statement: 'All sites' })]))).toBe(false);
  });
});
