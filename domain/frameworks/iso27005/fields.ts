import { choice, choices, line, preset, text } from '@/domain/records/fields';

export const iso27005Fields = {
  risks: {
    approach: preset(choice('frameworks.iso27005.approaches', ['assetBased', 'eventBased']), 'assetBased'),
    riskSource: line(),
    consequence: text(),
    affectedGoals: choices('assets.fields', ['c', 'i', 'a']),
  },
};
