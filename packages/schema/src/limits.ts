// Text lengths count Unicode code points, as zod does.
export const MAX_JOKE_TITLE_LENGTH = 200;
export const MAX_JOKE_NOTES_LENGTH = 20_000;
export const MAX_TOPIC_LENGTH = 40;
export const MAX_SET_LIST_NAME_LENGTH = 120;
export const MAX_VENUE_NAME_LENGTH = 120;
export const MAX_CITY_LENGTH = 80;
export const MAX_STATE_LENGTH = 40;

export const MAX_TOPIC_COUNT = 20;
export const MAX_BASE_REVISION_COUNT = 1_000;

/** 99:59 */
export const MAX_JOKE_DURATION_SEC = 5_999;
/** 9:59:59 */
export const MAX_SET_LENGTH_SEC = 35_999;
