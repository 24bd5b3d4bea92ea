import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LinkedText } from '@/components/design/LinkedText';
import { WordDiff } from '@/components/design/WordDiff';

test('a link in a text opens its whole address', () => {
  const address = 'https://files.example.com/sites/rollout/plans/cutover.xlsx';
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  render(<LinkedText>{`The plan is at ${address}.`}</LinkedText>);
  fireEvent.press(screen.getByRole('link', { name: 'files.example.com/sites/rollout/plans/cut…' }));
  expect(openURL).toHaveBeenCalledWith(address);
});

test('G6: a change between right-to-left texts is a left-to-right line', () => {
  render(<WordDiff before="נכשל" after="עבר" />);
  expect(screen.root).toHaveTextContent('\u200e\u2068נכשל\u2069 → \u200e\u2068עבר\u2069');
});
