import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../api';
import { BottomSheet, type FieldProps, Icon, ItemRow, PickerField } from '../../../ui';
import { useDirectory } from '../useDirectory';
import { MemberSearchList } from './MemberSearchList';

interface MemberFieldProps extends FieldProps {
  /** A user id, or empty. */
  value: string;
  onChange(userId: string): void;
  isEligible(member: DirectoryEntry): boolean;
}

export function MemberField({ value, onChange, isEligible, ...fieldProps }: MemberFieldProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={directory.get(value)?.name}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet isFlush title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <MemberSearchList
            isEligible={isEligible}
            renderRow={(userId, rowProps) => (
              <ItemRow
                {...rowProps}
                trailing={userId === value && <Icon name="check-circle" color="primary" />}
                onPress={() => {
                  setIsOpen(false);
                  onChange(userId);
                }}
              />
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}
