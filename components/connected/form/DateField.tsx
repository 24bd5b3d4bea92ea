import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { readDay } from '@domain/input/day';
import { DayPicker } from '@/components/design/DayPicker';
import { IconButton } from '@/components/design/IconButton';
import { Labelled } from '@/components/design/Labelled';
import { ReadOnly } from '@/components/design/ReadOnly';
import { TextBox } from '@/components/design/TextBox';
import { type FieldName, FIELDS } from '@/constants/fields';
import { useField } from '@/hooks/useField';
import { formatDay } from '@/lib/format';

/** A day that can be typed in any common spelling, or picked from a calendar. */
export function DateField({ name, hint }: { name: FieldName; hint?: string }): ReactNode {
  const { value, set, error, attach } = useField<string | null>(name);
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);
  const { label } = FIELDS[name];
  const reading = readDay(value?.trim() ?? '');
  const day = 'value' in reading ? reading.value : null;

  function type(text: string): void {
    setTyping(true);
    set(text);
  }

  // Both ways the day is read on the device's own clock, so its time zone cannot shift it.
  function pick(picked: Date): void {
    setPicking(false);
    setTyping(false);
    set(lightFormat(picked, 'yyyy-MM-dd'));
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className="justify-center">
        <TextBox
          ref={attach}
          label={label}
          placeholder="Day month year"
          autoCorrect={false}
          value={day && !typing ? formatDay(day) : (value ?? '')}
          onChangeText={type}
          onBlur={() => setTyping(false)}
          invalid={error !== undefined}
          className="pr-11"
        />
        <View className="absolute right-0">
          <IconButton
            bare
            label={`Calendar for ${label.toLowerCase()}`}
            icon="calendar"
            disabled={use(ReadOnly)}
            onPress={() => setPicking(true)}
          />
        </View>
      </View>
      {picking && <DayPicker date={day ? parseISO(day) : undefined} onPick={pick} onClose={() => setPicking(false)} />}
    </Labelled>
  );
}
