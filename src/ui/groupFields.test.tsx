import { fireEvent, screen } from '@testing-library/react-native';
import { i18n } from '../i18n';
import { createJoinLink } from '../lib/joinCode';
import { renderScreen } from '../testing/renderScreen';
import { JoinCodeField } from './groupFields';

test.each(['en', 'hi'])('a pasted %s invitation with the longest group name becomes its code', lng => {
  const joinCode = 'ACDE3467';
  const values = { lng, name: 'क'.repeat(80), joinCode, link: createJoinLink(joinCode) };
  const onChangeText = jest.fn();
  renderScreen(<JoinCodeField label="Join code" onChangeText={onChangeText} />);
  const input = screen.getByLabelText('Join code');

  fireEvent.changeText(input, i18n.t('settings.invite.shareText', values).slice(0, input.props.maxLength));

  expect(onChangeText).toHaveBeenCalledWith(joinCode);
});
