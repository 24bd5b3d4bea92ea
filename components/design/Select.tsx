import { Picker } from '@react-native-picker/picker';
import { type ReactNode, use, useState } from 'react';
import { Platform, View } from 'react-native';
import { useEcho } from '@/hooks/useEcho';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Opener } from './Opener';
import { ReadOnly } from './ReadOnly';
import { Sheet } from './Sheet';

export type Option<Value extends string = string> = { value: Value; label: string };

type Props<Value extends string> = {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange(value: Value): void;
  disabled?: boolean;
};

function ThemedPicker<Value extends string>({ label, value, options, onChange, disabled }: Props<Value>): ReactNode {
  const { ink, card } = usePalette();
  const [shown, change] = useEcho(value, onChange);
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      mode="dropdown"
      enabled={!disabled}
      selectedValue={shown}
      onValueChange={change}
      dropdownIconColor={ink}
      itemStyle={{ color: ink }}
      style={{
        color: ink,
        backgroundColor: card,
        fontFamily: 'System',
        minHeight: 42,
        borderWidth: 0,
        borderRadius: 8,
        paddingHorizontal: 8,
      }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={ink} style={{ backgroundColor: card }} />
      ))}
    </Picker>
  );
}

// On iOS the picker is a tall wheel, so it waits in a sheet, and what it passes on its way is not a choice.
function WheelSelect<Value extends string>(props: Props<Value>): ReactNode {
  const { label, value, options, onChange, disabled } = props;
  const [turnedTo, setTurnedTo] = useState<Value | null>(null);

  function done(picked: Value): void {
    setTurnedTo(null);
    if (picked !== value) onChange(picked);
  }

  return (
    <>
      <Opener
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        disabled={disabled}
        onPress={() => setTurnedTo(value)}
      />
      {turnedTo !== null && (
        <Sheet
          title="Choose"
          onClose={() => setTurnedTo(null)}
          footer={<Button label="Done" onPress={() => done(turnedTo)} />}
        >
          <ThemedPicker<Value> {...props} value={turnedTo} onChange={setTurnedTo} />
        </Sheet>
      )}
    </>
  );
}

export function Select<Value extends string>(given: Props<Value>): ReactNode {
  const props = { ...given, disabled: use(ReadOnly) || given.disabled };
  if (Platform.OS === 'ios') return <WheelSelect {...props} />;
  return (
    <View
      className={`native:min-w-44 max-w-full rounded-lg border border-edge bg-card pr-1 ${props.disabled ? 'opacity-60' : ''}`}
    >
      <ThemedPicker {...props} />
    </View>
  );
}
