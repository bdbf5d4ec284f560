import type { Instant } from '../common/instants';

interface ActivityBase {
  /** The member who acted. */
  memberId: string;
  /** The id of the shift, note or member concerned. */
  refId: string;
  /** When it happened. For an offline tap this is earlier than `recordedAt`. */
  at: Instant;
}

export type ActivityEvent = ActivityBase &
  (
    | { kind: 'shift_start' | 'shift_conflict' | 'member_joined' | 'member_left' }
    | { kind: 'shift_end'; durationMs: number | null }
    | { kind: 'shift_corrected'; subjectMemberId: string }
    | {
        kind: 'note_posted' | 'note_cancelled';
        noteNumber: string;
        supplierName: string;
        total: number;
      }
  );

export type Activity = ActivityEvent & { id: string; teamId: string; recordedAt: Instant };
