import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Checkbox, CheckMark, type FieldProps, ItemRow, PickerField } from '../../../ui';
import { useDirectory } from '../useDirectory';
import { MemberSearchList } from './MemberSearchList';

const MAX_NAMED_COUNT = 2;

interface MultiMemberFieldProps extends FieldProps {
  value: string[];
  onChange(userIds: string[]): void;
}

/** Selects active members. A selected member who has since been deactivated stays listed, so as to be deselectable. */
export function MultiMemberField({ value, onChange, ...fieldProps }: MultiMemberFieldProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = new Set(value);
  const text =
    value.length > MAX_NAMED_COUNT
      ? t('dues.memberCount', { count: value.length })
      : value.map(userId => directory.get(userId)?.name).join(', ');
  return (
    <>
      <PickerField
        {...fieldProps}
        text={text || null}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet isFlush title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <MemberSearchList
            isEligible={({ userId, status }) => status === 'active' || selectedIds.has(userId)}
            button={<Button isCompact label={t('common.done')} onPress={() => setIsOpen(false)} />}
            renderRow={(userId, rowProps) => (
              <Checkbox
                label={rowProps.title}
                isChecked={selectedIds.has(userId)}
                onChange={isChecked => onChange(isChecked ? [...value, userId] : value.filter(id => id !== userId))}
              >
                <ItemRow {...rowProps} trailing={<CheckMark isChecked={selectedIds.has(userId)} />} />
              </Checkbox>
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}
