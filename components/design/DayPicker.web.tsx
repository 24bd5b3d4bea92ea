import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Calendar, type CalendarProps } from './Calendar';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function DayPicker({ onClose, ...props }: CalendarProps & { onClose(): void }): ReactNode {
  return (
    <Sheet title="Pick a date" onClose={onClose}>
      <ErrorBoundary fallback={<Text>The calendar could not be loaded. Close this and type the date instead.</Text>}>
        <Calendar {...props} />
      </ErrorBoundary>
    </Sheet>
  );
}
