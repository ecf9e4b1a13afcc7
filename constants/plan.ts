export const REMINDER_LEAD_MINUTES = 10;

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

/** The range of the plan's calendar, before and after today. The server stores no more than this. */
export const PLAN_RANGE_DAYS = 365;
