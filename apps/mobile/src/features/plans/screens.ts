export { PlanDay } from './plan-day';
export { PlanList } from './plan-list';
export { PlanSchedule } from './plan-schedule';
