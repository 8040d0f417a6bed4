export const MONTHS_PER_YEAR = 12;

/** How much cheaper the yearly plan is than 12 monthly ones, rounded down; null for no saving. */
export function getYearlySavingPercent(plans) {
  const monthlyPlan = plans.find((plan) => plan.id === 'monthly');
  const yearlyPlan = plans.find((plan) => plan.id === 'yearly');
  if (!monthlyPlan || !yearlyPlan) {
    return null;
  }
  const percent = Math.floor(
    100 - (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR),
  );
  return percent > 0 ? percent : null;
}
