import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { isEmpty } from '@domain/changes';
import { commitmentFields } from '@domain/fields';
import { DateField } from '@/components/connected/form/DateField';
import { Card, CardTitle } from '@/components/design/Card';
import { Choice } from '@/components/design/Choice';
import { Text } from '@/components/design/Text';
import { useRuledForm } from '@/hooks/useRuledForm';
import { counted, listed } from '@/lib/format';
import type { Question } from '@/lib/import/model';
import type { Preview } from '@/lib/import/preview';
import type { Picking, Picks } from './usePreview';

const DATE_FIELDS = commitmentFields.pick({ target_date: true });

export function NotationQuestion({ question, picks, onPick }: Picking & { question: Question }): ReactNode {
  const { id, text, options, answer: given } = question;
  return (
    <Card>
      <CardTitle title="How it is written" icon="question-circle" />
      <Text kind="strong">{text}</Text>
      <View role="radiogroup" aria-label={text} className="gap-2">
        {options.map(({ answer, label }) => (
          <Choice
            key={answer}
            role="radio"
            title={label}
            checked={answer === given}
            onPress={() => onPick({ answers: { ...picks.answers, [id]: answer } })}
          />
        ))}
      </View>
    </Card>
  );
}

export function DatesQuestion({
  undated: { blank, old },
  picks,
  onPick,
}: Picking & Pick<Preview, 'undated'>): ReactNode {
  const { typed = '', leaveOut = false, dropsOld = false } = picks.dating ?? {};
  const pick = (dating: Picks['dating']): void => onPick({ dating: { ...picks.dating, ...dating } });
  const form = useRuledForm(DATE_FIELDS, { target_date: typed });
  const onType = useEffectEvent((text: string) => pick({ typed: text }));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => onType(String(values.target_date)) }),
    [form],
  );

  return (
    <Card>
      <CardTitle title={counted(blank + old, 'row needs a date', 'rows need a date')} icon="calendar" />
      <Text>
        {listed(
          [
            blank > 0 && `${counted(blank, 'has', 'have')} no target date`,
            old > 0 && `${counted(old, 'was', 'were')} due over a year ago`,
          ].filter((part) => part !== false),
        )}
        .
      </Text>
      {!leaveOut && (
        <FormProvider {...form}>
          <DateField name="target_date" hint="One date for all of them, like 12 Feb 2027." />
        </FormProvider>
      )}
      {!leaveOut && old > 0 && (
        <Choice
          role="checkbox"
          title="Keep each old date as the baseline"
          checked={!dropsOld}
          onPress={() => pick({ dropsOld: !dropsOld })}
        />
      )}
      <Choice
        role="checkbox"
        title="Leave these rows out"
        checked={leaveOut}
        onPress={() => pick({ leaveOut: !leaveOut })}
      />
    </Card>
  );
}

export function ByHandQuestion({ lines, picks, onPick }: Picking & Pick<Preview, 'lines'>): ReactNode {
  const keys = lines.filter(({ contested }) => !isEmpty(contested)).map(({ row }) => row.key);
  if (keys.length === 0) return null;
  const takesAll = keys.every((key) => picks.takesFile?.[key]);
  return (
    <Card>
      <CardTitle
        title={`${counted(keys.length, 'row differs', 'rows differ')} from what was set by hand`}
        icon="pencil"
      />
      <Text>What people entered in the app is kept, so that an old sheet undoes nobody’s update.</Text>
      <Choice
        role="checkbox"
        title="Take the file’s values in all rows"
        checked={takesAll}
        onPress={() => onPick({ takesFile: Object.fromEntries(keys.map((key) => [key, !takesAll])) })}
      />
    </Card>
  );
}
