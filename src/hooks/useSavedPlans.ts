import { getPlan, listPlanSummaries } from '@/database/plan.repository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePlanSummaries(menuId: string) {
  return useDatabaseQuery(['planSummaries', menuId], (transaction) =>
    listPlanSummaries(transaction, menuId),
  );
}

export function useSavedPlan(planId: string) {
  return useDatabaseQuery(['plan', planId], (transaction) => getPlan(transaction, planId));
}
