/** The longest reflection or note, in Unicode code points after trimming. */
export const MAX_TEXT_LENGTH = 5000;
export const MIN_DAILY_GOAL = 1;
export const MAX_DAILY_GOAL = 10;
/** How long the content of a deleted record can be restored. */
export const RETENTION_DAYS = 30;
/** The longest search, in Unicode code points after trimming. */
export const MAX_QUERY_LENGTH = 200;
export const PAGE_SIZE = 30;
