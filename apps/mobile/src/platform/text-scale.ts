/** What to multiply font sizes by. A phone applies the system's text size itself. */
export const TEXT_SCALE = 1;
