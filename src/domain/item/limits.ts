export const EARLIEST_YEAR = 1950;
export const MAX_YEARS_AHEAD = 50;
export const MIN_CUSTOM_YEARS = 1;
export const MAX_CUSTOM_YEARS = 50;
export const MAX_BUDGET_YEN = 999_999_999;

// Lengths count code points.
export const MAX_LINE_LENGTH = 40;
export const MAX_RECORD_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
