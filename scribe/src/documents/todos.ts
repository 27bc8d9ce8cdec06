import type { Note, Todo } from '@chartwren/core';
import { standingFacts } from '../note/standingFacts';
import { doesAny, isPromised, planSteps, type PlanStep } from './planSteps';

function kindOf(step: PlanStep): Todo['kind'] | undefined {
  const isBought = /^advised|over[- ]the[- ]counter|\bOTC\b/i.test(
    step.fact.text,
  );
  if (doesAny(step, 'start', 'increase', 'decrease', 'refill') && !isBought) {
    return 'prescription';
  }
  if (isPromised(step, 'referrals')) return 'referral';
  return isPromised(step, 'orders') ? 'order' : undefined;
}

/** The prescriptions, orders and referrals that the note promises, each once. */
export function todosOf(note: Note): Omit<Todo, 'id' | 'done'>[] {
  const todos = planSteps(standingFacts(note)).flatMap((step) => {
    const kind = kindOf(step);
    const { text, problem, evidence } = step.fact;
    return kind ? { kind, text, problem, evidence } : [];
  });
  return [...new Map(todos.map((todo) => [todo.text, todo])).values()];
}
