import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { titleOf } from '@/domain/records/titles';
import { edit } from '@/domain/writing/edit';
import { planUndo } from '@/domain/writing/undo';

import { levelOf } from './rating';
import { accept, requestTreatment } from './signing';
import { acceptancesOf, renewalReason, stateOf } from './state';

function withRisk(values = {}) {
  const scenario = new Scenario();
  const measure = scenario.add('measures', { title: 'Patch' });
  const { id } = scenario.add('risks', {
    title: 'Ransomwear',
    likelihood: 4,
    impact: 4,
    resLikelihood: 2,
    resImpact: 3,
    ...values,
  });
  const risk = () => scenario.get('risks', id);
  return {
    scenario,
    measure,
    risk,
    state: () => stateOf(risk(), scenario.records),
    change: (changed) => scenario.write([edit('risks', id, changed)]),
    sign: () => scenario.write((context) => [accept(risk(), 'Bearable', context)])[0].after,
    renewal: (acceptance) => renewalReason(acceptance, risk(), scenario.isms),
  };
}

test('levels are low up to 6, medium up to 14 and high from 15', () => {
  expect([1, 6, 8, 12, 15, 25].map(levelOf)).toEqual(['low', 'low', 'medium', 'medium', 'high', 'high']);
});

test('the title defaults to threat and asset, or to the number', () => {
  const scenario = new Scenario();
  const links = {
    threatId: scenario.add('threats', { title: 'Fire' }).id,
    assetId: scenario.add('assets', { name: 'Archive' }).id,
  };
  const risks = [scenario.add('risks', links), scenario.add('risks')];
  expect(risks.map((risk) => titleOf('risks', risk, scenario.records))).toEqual(['Fire – Archive', 'R-002']);
});

describe('the state', () => {
  test('follows rating, measures and closing', () => {
    const { scenario, measure, state, change } = withRisk({ likelihood: null });
    expect(state()).toBe('identified');
    change({ likelihood: 4 });
    expect(state()).toBe('assessed');
    change({ measureIds: [measure.id] });
    expect(state()).toBe('inTreatment');
    change({ closedReason: 'System retired' });
    expect(state()).toBe('closed');
    change({ closedReason: '' });
    expect(state()).toBe('inTreatment');
    scenario.set('measures', measure.id, { deleted: true });
    expect(state()).toBe('assessed');
  });

  test('stays accepted when a measure is linked, and is assessed after a change even so', () => {
    const { measure, state, change, sign } = withRisk();
    sign();
    change({ measureIds: [measure.id] });
    expect(state()).toBe('accepted');
    change({ impact: 5 });
    expect(state()).toBe('assessed');
  });
});

describe('an acceptance', () => {
  test('survives a typo, ends with 2×3 → 3×2, and is not revived by changing back', () => {
    const { scenario, risk, state, change, sign } = withRisk();
    const acceptance = sign();
    change({ title: 'Ransomware' });
    expect(state()).toBe('accepted');
    change({ resLikelihood: 3, resImpact: 2 });
    expect(state()).toBe('assessed');
    change({ resLikelihood: 2, resImpact: 3 });
    expect(state()).toBe('assessed');
    expect(acceptancesOf(risk(), scenario.records)).toEqual([acceptance]);
  });

  test('is not revived by undo, and cannot be edited or deleted', () => {
    const { scenario, risk, state, change, sign } = withRisk();
    const { id } = sign();
    scenario.write(planUndo(change({ impact: 5 }), scenario.records).edits);
    expect([risk().impact, state()]).toEqual([4, 'assessed']);
    expect(() => scenario.set('acceptances', id, { justification: 'Other' })).toThrow('frozen');
    expect(() => scenario.set('acceptances', id, { deleted: true })).toThrow('frozen');
  });

  test('needs residual values and a justification', () => {
    expect(withRisk({ resImpact: null }).sign).toThrow('needsResidual');
    const { scenario, risk } = withRisk();
    expect(() => scenario.write((context) => [accept(risk(), ' ', context)])).toThrow(
      'justification: required',
    );
  });

  test('above the threshold is open to the risk owner and management alone', () => {
    const signAs = (role) => {
      const { scenario, sign, state } = withRisk({ resLikelihood: 2, resImpact: 4 });
      scenario.as({ role });
      sign();
      return state();
    };
    expect(() => signAs('officer')).toThrow('aboveThreshold');
    expect(() => signAs('auditor')).toThrow('aboveThreshold');
    expect(['riskOwner', 'management'].map(signAs)).toEqual(['accepted', 'accepted']);
  });

  test('is flagged for renewal, and left as signed, when the threshold falls below it', () => {
    const { scenario, state, sign, renewal } = withRisk();
    const acceptance = sign();
    expect(renewal(acceptance)).toBeUndefined();
    scenario.set('criteria', 'criteria', { acceptThreshold: 4 });
    expect([state(), renewal(acceptance)]).toEqual(['accepted', 'thresholdLowered']);
    expect(scenario.get('acceptances', acceptance.id)).toBe(acceptance);
  });

  test('is flagged after the review interval, or when its measure goes', () => {
    const { scenario, measure, change, sign, renewal } = withRisk();
    change({ measureIds: [measure.id] });
    const acceptance = sign();
    scenario.on('2028-01-08');
    expect(renewal(acceptance)).toBeUndefined();
    change({ measureIds: [] });
    expect(renewal(acceptance)).toBe('measureGone');
    scenario.on('2028-01-09');
    expect(renewal(acceptance)).toBe('expired');
  });
});

test('a treatment request stands until a measure is linked', () => {
  const { scenario, measure, risk, change } = withRisk();
  scenario.write([requestTreatment(risk(), 'Too high', scenario.actor)]);
  change({ impact: 5 });
  expect(risk().treatmentRequest).toBe('Too high');
  change({ measureIds: [measure.id] });
  expect(risk().treatmentRequest).toBe('');
});
