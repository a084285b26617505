import type { Authored, BaseRecord, ServerFields } from '../sync/record.ts';

export interface CheckedMedication {
  id: string;
  /** The name at the time of the check. */
  name: string;
  /** False if any part of `name` is unknown. */
  isRecognized: boolean;
}

/**
 * A child's last check; `id` is the child's id. Without it, a medication that has no flags could
 * not be distinguished from one that was never checked.
 */
export interface InteractionCheck extends BaseRecord, ServerFields, Authored {
  checkedMedications: CheckedMedication[];
  /** Flags are pulled separately, so a device can hold the check before it holds these. */
  flagIds: string[];
  checkedAt: string;
}
