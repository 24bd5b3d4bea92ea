import type { ReactNode } from 'react';
import type { Id } from '@domain/model';
import { Avatar } from '@/components/design/Avatar';
import { Row } from '@/components/design/Row';
import { useGo } from '@/hooks/useGo';

/** `onOpen` lets a menu close. */
type Props = { id: Id; onOpen?(): void };

/** The two ways to fill a gate at once. */
export function ChecklistImportLinks({ id, onOpen }: Props): ReactNode {
  const go = useGo();

  function open(from?: 'gate'): void {
    onOpen?.();
    go.navigate('ImportChecklist', { id, from });
  }

  return (
    <>
      <Row leading={<Avatar icon="upload" />} title="Import a checklist" onPress={() => open()} />
      <Row leading={<Avatar icon="clone" />} title="Copy from another gate" onPress={() => open('gate')} />
    </>
  );
}

export function PlanImportLink({ id, onOpen }: Props): ReactNode {
  const go = useGo();

  function open(): void {
    onOpen?.();
    go.navigate('ImportPlan', { id });
  }

  return <Row leading={<Avatar icon="upload" />} title="Import a plan" onPress={open} />;
}
