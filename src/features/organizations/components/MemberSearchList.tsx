import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DirectoryEntry } from '../../../api';
import { spacing } from '../../../theme';
import { Column, type ItemRowProps, Row, SearchField, Text } from '../../../ui';
import { useDirectory } from '../useDirectory';
import { MemberAvatar } from './MemberAvatar';

const MAX_LISTED_COUNT = 50;

interface MemberSearchListProps {
  isEligible(member: DirectoryEntry): boolean;
  /** `rowProps` holds the member's name, number and photo, for an `ItemRow`. */
  renderRow(userId: string, rowProps: ItemRowProps): ReactElement;
  /** Rendered beside the search field. */
  button?: ReactNode;
}

/** The content of a member picker's sheet: a search field, and the eligible members whose names match it. */
export function MemberSearchList({ isEligible, renderRow, button }: MemberSearchListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().toLowerCase();
  const matches = [...useDirectory().values()].filter(
    member => isEligible(member) && member.name.toLowerCase().includes(search),
  );
  return (
    <>
      <PaddedRow $gap="sm">
        <Column $fill>
          <SearchField label={t('organizations.searchMembers')} value={searchText} onChangeText={setSearchText} />
        </Column>
        {button}
      </PaddedRow>
      {matches.slice(0, MAX_LISTED_COUNT).map(({ userId, name, photo, memberNumber }) => (
        <Fragment key={userId}>
          {renderRow(userId, {
            title: name,
            subtitle: t('organizations.memberNumber', { number: memberNumber }),
            leading: <MemberAvatar name={name} photo={photo} />,
          })}
        </Fragment>
      ))}
      {(matches.length === 0 || matches.length > MAX_LISTED_COUNT) && (
        <PaddedRow $justify="center">
          <Text variant="secondary" color="secondaryText" align="center">
            {t(matches.length === 0 ? 'organizations.noMatch' : 'organizations.searchForMore')}
          </Text>
        </PaddedRow>
      )}
    </>
  );
}

const PaddedRow = styled(Row)`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;
