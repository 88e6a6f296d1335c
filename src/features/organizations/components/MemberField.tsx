import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DirectoryEntry } from '../../../api';
import { spacing } from '../../../theme';
import { BottomSheet, type FieldProps, Icon, ItemRow, PickerField, SearchField, Text } from '../../../ui';
import { useDirectory } from '../useDirectory';
import { MemberAvatar } from './MemberAvatar';

const MAX_LISTED_COUNT = 30;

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
          <MemberChoices
            members={[...directory.values()].filter(isEligible)}
            selectedUserId={value}
            onSelect={userId => {
              setIsOpen(false);
              onChange(userId);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

interface MemberChoicesProps {
  members: DirectoryEntry[];
  selectedUserId: string;
  onSelect(userId: string): void;
}

function MemberChoices({ members, selectedUserId, onSelect }: MemberChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = members.filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()));
  return (
    <>
      <Gutter>
        <SearchField label={t('organizations.searchMembers')} value={search} onChangeText={setSearch} />
      </Gutter>
      {matches.slice(0, MAX_LISTED_COUNT).map(({ userId, name, photo, memberNumber }) => (
        <ItemRow
          key={userId}
          title={name}
          subtitle={t('organizations.memberNumber', { number: memberNumber })}
          leading={<MemberAvatar name={name} photo={photo} />}
          trailing={userId === selectedUserId && <Icon name="check-circle" color="primary" />}
          onPress={() => onSelect(userId)}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_LISTED_COUNT) && (
        <Gutter>
          <Text variant="secondary" color="secondaryText" align="center">
            {t(matches.length === 0 ? 'organizations.noMatch' : 'organizations.searchForMore')}
          </Text>
        </Gutter>
      )}
    </>
  );
}

const Gutter = styled.View`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;
