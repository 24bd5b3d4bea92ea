import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { commentFields } from '@domain/fields';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { StateChip } from '@/components/design/Chip';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { TextField } from '@/components/design/TextField';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRows } from '@/hooks/useRows';
import { formatNumber, formatTime, nameOf } from '@/lib/format';
import type { About, NewComment } from '@/lib/outbox/entry';
import type { CommentsPage } from '@/lib/reads/comments';
import type { ProgramFrame } from '@/lib/reads/parts';
import { MoreButton } from './PagedBody';

type Props = { program: ProgramFrame; type: NewComment['parent_type']; about: About; comments: CommentsPage };

const draftKeyOf = (about: About): string => `comment:${about.item_id}`;

function Composer({ program, type, about }: Props): ReactNode {
  const { writer } = useWorkspace();
  const { start } = useAction();
  const { form, base, restart } = useDraftForm({
    fields: commentFields,
    draftKey: draftKeyOf(about),
    title: `Comment on “${about.title}”`,
    programId: program.id,
    values: { comment: '' },
  });

  const add = form.handleSubmit(async ({ comment: body }) => {
    const place = { target: about.item_id, parent_type: type, program_id: program.id, membership_id: program.me.id };
    await writer.queue({ about, work: { type: 'comment.add', body, ...place } });
    restart(base);
  });

  return (
    <FormProvider {...form}>
      <TextField name="comment" label="New comment" multiline />
      <Button kind="secondary" label="Add comment" onPress={() => start(add)} />
    </FormProvider>
  );
}

function Thread({ program: { me }, type, about, comments }: Props): ReactNode {
  const list = useRows('comments', { target: about.item_id, kind: type }, comments);
  return (
    <>
      {list.rows.map(({ id, membership_id, body, created_at, queued }) => {
        const isMine = membership_id === me.id;
        const name = isMine ? me.name : nameOf(list.people, membership_id);
        return (
          <View key={id} className="gap-1">
            <Row
              leading={<Avatar name={name} />}
              title={isMine ? 'You' : name}
              detail={formatTime(created_at)}
              trailing={queued && <StateChip state="Queued" />}
            />
            <LinkedText selectable className="pl-11">
              {body}
            </LinkedText>
          </View>
        );
      })}
      <MoreButton list={list} label="Show older comments" />
    </>
  );
}

export function Comments(props: Props): ReactNode {
  const { about, comments } = props;
  const { drafts } = useWorkspace();
  const hasUnsent = drafts.get(draftKeyOf(about)) !== undefined || comments.rows.some((comment) => comment.queued);
  return (
    <Section title={`Comments (${formatNumber(comments.total)})`} icon="comments-o" secondary={!hasUnsent}>
      {!props.program.archived && <Composer {...props} />}
      <Thread {...props} />
    </Section>
  );
}
