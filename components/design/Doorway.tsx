import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from './Brand';
import { Text } from './Text';

type Props = { title: string; text: string; children?: ReactNode };

/** The frame of the screens that stand outside the navigator, such as Sign-in. */
export function Doorway({ title, text, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginTop: top, marginBottom: bottom }}>
      <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-6">
        <View className="w-full max-w-sm gap-4 self-center">
          <View className="mb-4 items-center gap-3">
            <Brand size={72} />
            <Text kind="title" level={1} className="max-w-full text-center">
              {title}
            </Text>
            <Text className="max-w-full text-center">{text}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
