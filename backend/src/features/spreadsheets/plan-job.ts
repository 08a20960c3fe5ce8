import { randomUUID } from 'node:crypto';
import type { Layout } from '@chapter/domain/spreadsheets/layout';
import { planImport, type ImportContext, type ImportPlan } from '@chapter/domain/spreadsheets/plan';
import type { Choice } from '@chapter/domain/spreadsheets/schema';

/** All that a plan depends on, in a form that can be sent to a worker. */
export interface PlanJob extends Omit<ImportContext, 'newId'> {
  layout: Layout;
  choices?: readonly Choice[];
}

export const planHere = ({ layout, choices, ...context }: PlanJob): ImportPlan =>
  planImport(layout, { ...context, newId: randomUUID }, choices);
