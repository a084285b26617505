/** The deadline that the privacy policy promises for erasing anything deleted. */
export const ERASURE_DEADLINE_DAY_COUNT = 30;

/**
 * How long a deleted record keeps its content: an offline device can still record a dose of a
 * deleted medication. The rest of the deadline allows for missed runs of the daily job.
 */
export const TOMBSTONE_RETENTION_DAY_COUNT = 25;
