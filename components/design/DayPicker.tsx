// The phone's own calendar, which follows its region. The web has a twin of this file.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useEcho } from '@/hooks/useEcho';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import type { CalendarProps } from './Calendar';
import { Sheet } from './Sheet';

type Props = CalendarProps & { onClose(): void };

function AndroidDialog({ date = new Date(), onPick, onClose }: Props): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({ value: date, onValueChange: (_event, picked) => onPick(picked), onDismiss: onClose }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosCalendar({ date, onPick }: Required<CalendarProps>): ReactNode {
  const [shown, pick] = useEcho(date, onPick);
  return (
    <DateTimePicker
      display="inline"
      value={shown}
      onValueChange={(_event, picked) => pick(picked)}
      accentColor={usePalette().accent}
      style={{ alignSelf: 'center' }}
    />
  );
}

// Turning to another month or year also changes the date, so the choice needs a button.
function IosSheet({ date = new Date(), onPick, onClose }: Props): ReactNode {
  const [chosen, setChosen] = useState(date);
  return (
    <Sheet title="Pick a date" onClose={onClose} footer={<Button label="Done" onPress={() => onPick(chosen)} />}>
      <IosCalendar date={chosen} onPick={setChosen} />
    </Sheet>
  );
}

export const DayPicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;
