/** A long list reads this many rows, several screens of them, until the user scrolls near their end. */
export const INITIAL_ROW_LIMIT = 100;

/** SQLite's value of LIMIT for every row. */
export const NO_ROW_LIMIT = -1;
