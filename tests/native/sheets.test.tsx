import { afterAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, use, useState } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { Button } from '@/components/design/Button';
import { Choice } from '@/components/design/Choice';
import { Opener } from '@/components/design/Opener';
import { ReadOnly } from '@/components/design/ReadOnly';
import { Sheet } from '@/components/design/Sheet';
import { SheetHost } from '@/components/design/SheetHost';
import { Text } from '@/components/design/Text';
import { TextBox } from '@/components/design/TextBox';
import { newEmail, newLogin, newProgram, sql } from '../support/world';
import { closesSheets, control, fill, launch, sees, tap } from './phone';

afterAll(() => sql.end());

const modal = () => screen.UNSAFE_getByType(Modal);
const pressBack = () => act(async () => modal().props.onRequestClose());
const sheet = (title, children) => (
  <Sheet key={title} title={title} onClose={() => {}}>
    {children}
  </Sheet>
);

test('H1: sheets that stack, replace each other or close together share one Modal, and Back closes the top one', async () => {
  const drawn = jest.spyOn(Modal.prototype, 'render');
  const program = await newProgram({}, await newLogin('Program lead'));
  const open = await launch(program.lead);

  await open(`programs/${program.id}`);
  await tap('Add');
  await tap('Add milestone');
  await fill('Name', 'Pilot');
  await tap('Cancel');
  await sees('Discard your input?');
  expect(screen.queryByLabelText('Name')).toBeNull();
  await pressBack();
  expect(screen.queryByText('Discard your input?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pilot');
  await tap('Cancel');
  await tap('Discard');
  await closesSheets();

  await open(`milestones/${program.gate}`);
  await tap('More');
  await tap('Edit milestone');
  await tap('Delete milestone');
  await tap('Delete');
  await closesSheets();

  await open(`programs/${program.id}/members`);
  await tap('Invite member');
  await fill('E-mail', newEmail());
  await tap('Invite');
  await control('Share');
  await pressBack();
  await closesSheets();

  expect(new Set(drawn.mock.contexts).size).toBe(1);
  expect(modal().props.supportedOrientations).toEqual(['portrait', 'portrait-upside-down', 'landscape']);
});

test('H1: a nested sheet follows the contexts around it, and its input never goes back to older text', async () => {
  const Typed = createContext('');
  const Echo = () => <Text>Typed {use(Typed)}</Text>;
  function Form() {
    const [text, setText] = useState('a');
    const input = <TextBox key="input" label="Word" value={text} onChangeText={(next) => setText(next.trim())} />;
    return <Typed value={text}>{sheet('Outer', sheet('Inner', [input, <Echo key="echo" />]))}</Typed>;
  }
  render(<Form />, { wrapper: SheetHost });
  const shown = new Set();
  const draw = TextInput.prototype.render;
  const spy = jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    shown.add(this.props.value);
    return draw.call(this);
  });
  await fill('Word', 'ab');
  spy.mockRestore();
  await sees('Typed ab');
  expect([...shown]).toEqual(['ab']);

  await fill('Word', 'ab ');
  expect(screen.getByLabelText('Word').props.value).toBe('ab');
});

test('H1: on iOS a sheet waits until the Modal of the last one is gone', () => {
  render(sheet('First'), { wrapper: SheetHost });
  fireEvent(modal(), 'show');
  screen.rerender(<></>);
  screen.rerender(sheet('Second'));
  expect(modal().props.visible).toBe(Platform.OS !== 'ios');
  act(() => modal().props.onDismiss());
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('B6: buttons are disabled for 400 ms after their sheet opens or is uncovered, and fields while read-only', () => {
  const form = (readOnly, above) => (
    <ReadOnly value={readOnly}>
      <Sheet title="Form" onClose={() => {}} footer={<Button label="Save" />}>
        <TextBox label="Name" />
        <Opener label="Owner" text="Nobody" />
        <Choice role="checkbox" title="Mine" checked />
        <Button label="Delete" />
        {above}
      </Sheet>
    </ReadOnly>
  );
  const disabledAfter = (ms) => {
    act(() => jest.advanceTimersByTime(ms));
    return screen.queryAllByRole(/button|checkbox/, { disabled: true }).map(({ props }) => props.accessibilityLabel);
  };
  jest.useFakeTimers();
  try {
    render(form(false), { wrapper: SheetHost });
    expect([disabledAfter(399), disabledAfter(1)]).toEqual([['Delete', 'Save'], []]);
    screen.rerender(form(false, sheet('Question')));
    screen.rerender(form(false));
    expect([disabledAfter(399), disabledAfter(1)]).toEqual([['Delete', 'Save'], []]);

    screen.rerender(form(true));
    expect(disabledAfter(0)).toEqual(['Owner: Nobody', 'Mine', 'Delete']);
    expect(screen.getByLabelText('Name').props.readOnly).toBe(true);
  } finally {
    jest.useRealTimers();
  }
});
