import type { Id, Timestamp } from '@domain/model';
import { type Change, type Page, type Queueable, timeOf } from './parts';

export type Comment = Queueable<{ id: Id; membership_id: Id; body: string; created_at: Timestamp }>;

/** Newest first. */
export type CommentsPage = Page<Comment>;

export function withComment(page: CommentsPage, parentId: Id, change: Change): CommentsPage {
  const { work } = change;
  if (work.type !== 'comment.add' || work.target !== parentId || page.rows.some(({ id }) => id === work.id))
    return page;
  const { id, membership_id, body } = work;
  const comment = { id, membership_id, body, created_at: timeOf(change), queued: change.version === null };
  return { ...page, total: page.total + 1, rows: [comment, ...page.rows] };
}
