import { z } from 'zod/v3';
import type { Id } from '@domain/model';
import { type Change, timeOf } from './overlay';
import { PAGE, QUEUEABLE } from './parts';

/** Newest first. */
export const commentsSchema = z.object({
  ...PAGE,
  rows: z.array(
    z.object({ id: z.string(), membership_id: z.string(), body: z.string(), created_at: z.string(), ...QUEUEABLE }),
  ),
});

export type CommentsPage = z.output<typeof commentsSchema>;

export const NO_COMMENTS: CommentsPage = { rows: [], total: 0, people: {}, next: null };

export function withComment(page: CommentsPage, parentId: Id, change: Change): CommentsPage {
  const { work } = change;
  if (work.type !== 'comment.add' || work.target !== parentId || page.rows.some(({ id }) => id === work.id))
    return page;
  const { id, membership_id, body } = work;
  const comment = {
    id,
    membership_id,
    body,
    created_at: timeOf(change),
    ...(change.version === null && { queued: true }),
  };
  return { ...page, total: page.total + 1, rows: [comment, ...page.rows] };
}
