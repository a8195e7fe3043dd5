import { cached } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';

/** Null leaves the field empty. */
export type Answer = string | number | boolean | null;

export type Answers = Readonly<Record<string, Answer>>;

export interface Question<Value extends Answer = Answer> {
  key: string;
  text: string;
  options: readonly { value: Value; label: string }[];
  /** Holds until the user says otherwise. Without one, the question stays open. */
  proposed?: Value;
  answer: Value | undefined;
}

export const isOpen = ({ answer }: Question): boolean => answer === undefined;

/** Rows and changes that are left out unless the user asks for them. */
type Exception = 'withdrawn' | 'headings' | 'below' | 'suggestions' | 'accepted';

export interface Switch {
  key: Exception | Kind;
  on: boolean;
  /** The rows or records that it is about. */
  names: string[];
}

/** Collects what an import cannot know, once for each key, and hands back what the user has answered. */
export class Inquiry {
  readonly questions = new Map<string, Question>();
  readonly switches = new Map<string, Switch>();

  constructor(private readonly answers: Answers) {}

  /** The answer is always one of the options. */
  ask<Value extends Answer>(key: string, pose: () => Omit<Question<Value>, 'key' | 'answer'>) {
    return cached(this.questions, key, () => {
      const question = pose();
      const given = question.options.find(({ value }) => value === this.answers[key]);
      return { ...question, key, answer: given ? given.value : question.proposed };
    }).answer as Value | undefined;
  }

  allows(exception: Exception, name: string): boolean {
    return this.flip(exception, name, false);
  }

  creates(kind: Kind, name: string): boolean {
    return this.flip(kind, name, true);
  }

  private flip(key: Switch['key'], name: string, proposed: boolean): boolean {
    const found = cached(this.switches, key, () => ({
      key,
      on: Boolean(this.answers[key] ?? proposed),
      names: [],
    }));
    found.names.push(name);
    return found.on;
  }
}
