import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import { useServices } from '../services';
import { getColor, radii, spacing } from '../theme';
import { Button } from './Button';
import { Chip } from './Choices';
import { type Action, ErrorNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TextField } from './TextField';
import { Column, Row } from './layout';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The dialog closes when this resolves. It stays open when this rejects, and shows the error, or returns false. */
  onConfirm(): unknown;
  onClose(): void;
  /** A second choice, between the confirm and cancel buttons. It does not close the dialog. */
  secondaryAction?: Action & { isDestructive?: boolean };
  /** An action to offer with an error, such as an upgrade for a plan limit. */
  getErrorAction?(error: unknown): Action | undefined;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, secondaryAction, onConfirm, onClose, ...props }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function handleConfirm(): Promise<void> {
    setIsBusy(true);
    setError(null);
    try {
      if ((await onConfirm()) !== false) {
        onClose();
      }
    } catch (caughtError) {
      haptics.trigger('error');
      setError(caughtError);
    }
    setIsBusy(false);
  }

  return (
    <Overlay label={title} onClose={() => isBusy || onClose()}>
      <Scrim behavior="padding">
        <Panel>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Content>
              <Column $gap="sm">
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {message ? <Text color="secondaryText">{message}</Text> : null}
              </Column>
              {props.children}
              <ErrorNotice error={error} action={props.getErrorAction?.(error)} />
              <Column $gap="sm">
                <Button
                  variant={props.isDestructive ? 'danger' : 'primary'}
                  label={props.confirmLabel}
                  isBusy={isBusy}
                  isDisabled={props.isConfirmDisabled}
                  onPress={handleConfirm}
                />
                {secondaryAction && (
                  <Button
                    variant={secondaryAction.isDestructive ? 'danger' : 'tonal'}
                    label={secondaryAction.label}
                    isDisabled={isBusy}
                    onPress={secondaryAction.onPress}
                  />
                )}
                <Button
                  variant="text"
                  label={props.cancelLabel ?? t('common.cancel')}
                  isDisabled={isBusy}
                  onPress={onClose}
                />
              </Column>
            </Content>
          </ScrollView>
        </Panel>
      </Scrim>
    </Overlay>
  );
}

interface ReasonDialogProps extends Omit<DialogProps, 'onConfirm' | 'children'> {
  /** Common reasons, offered as chips. */
  suggestions?: string[];
  onConfirm(reason: string): unknown;
}

/** Confirms only with a reason. */
export function ReasonDialog({ suggestions = [], onConfirm, ...props }: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [hasAttempted, setHasAttempted] = useState(false);
  const isEmpty = reason.trim() === '';
  return (
    <Dialog
      isDestructive
      {...props}
      onConfirm={() => {
        setHasAttempted(true);
        return isEmpty ? false : onConfirm(reason.trim());
      }}
    >
      {suggestions.length > 0 && (
        <Row $wrap $gap="sm">
          {suggestions.map(text => (
            <Chip key={text} label={text} isSelected={text === reason} onPress={() => setReason(text)} />
          ))}
        </Row>
      )}
      <TextField
        label={t('common.reason')}
        value={reason}
        maxLength={500}
        error={hasAttempted && isEmpty ? t('common.reasonRequired') : undefined}
        onChangeText={setReason}
      />
    </Dialog>
  );
}

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${getColor('scrim')};
  align-items: center;
  justify-content: center;
`;

const Panel = styled.View`
  width: 90%;
  max-width: 440px;
  max-height: 88%;
  border: 1px solid ${getColor('raised')};
  border-radius: ${radii.sheet}px;
  background-color: ${getColor('surface')};
  overflow: hidden;
`;

const Content = styled.View`
  padding: ${spacing.xl}px 20px ${spacing.md}px;
  gap: ${spacing.lg}px;
`;
