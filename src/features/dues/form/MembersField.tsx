import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../../theme';
import {
  BottomSheet,
  Button,
  Checkbox,
  CheckMark,
  Column,
  type FieldProps,
  ItemRow,
  PickerField,
  Row,
  SearchField,
  Text,
} from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';

const MAX_LISTED_COUNT = 50;
const MAX_NAMED_COUNT = 2;

interface MembersFieldProps extends FieldProps {
  value: string[];
  onChange(userIds: string[]): void;
}

/** Chooses several members in a sheet. */
export function MembersField({ value, onChange, ...fieldProps }: MembersFieldProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const selectedIds = new Set(value);
  const matches = [...directory.values()].filter(
    ({ userId, name, status }) =>
      (status === 'active' || selectedIds.has(userId)) && name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const text =
    value.length > MAX_NAMED_COUNT
      ? t('dues.memberCount', { count: value.length })
      : value.map(userId => directory.get(userId)?.name).join(', ');

  function closeSheet(): void {
    setIsOpen(false);
    setSearch('');
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={text || null}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet isFlush title={fieldProps.label} onClose={closeSheet}>
          <PaddedRow $gap="sm">
            <Column $fill>
              <SearchField label={t('organizations.searchMembers')} value={search} onChangeText={setSearch} />
            </Column>
            <Button isCompact label={t('common.done')} onPress={closeSheet} />
          </PaddedRow>
          {matches.slice(0, MAX_LISTED_COUNT).map(({ userId, name, photo, memberNumber }) => (
            <Checkbox
              key={userId}
              label={name}
              isChecked={selectedIds.has(userId)}
              onChange={isChecked => onChange(isChecked ? [...value, userId] : value.filter(id => id !== userId))}
            >
              <ItemRow
                title={name}
                subtitle={t('organizations.memberNumber', { number: memberNumber })}
                leading={<MemberAvatar name={name} photo={photo} />}
                trailing={<CheckMark isChecked={selectedIds.has(userId)} />}
              />
            </Checkbox>
          ))}
          {(matches.length === 0 || matches.length > MAX_LISTED_COUNT) && (
            <PaddedRow $justify="center">
              <Text variant="secondary" color="secondaryText">
                {t(matches.length === 0 ? 'organizations.noMatch' : 'organizations.searchForMore')}
              </Text>
            </PaddedRow>
          )}
        </BottomSheet>
      )}
    </>
  );
}

const PaddedRow = styled(Row)`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;
