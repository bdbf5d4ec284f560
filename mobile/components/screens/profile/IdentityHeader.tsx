import type { Member } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, HeaderSurface, Row, Text } from '@/components/ui';
import { spacing } from '@/styles/tokens';

export function IdentityHeader({
  member: { name, role, email },
}: {
  member: Member;
}): ReactElement {
  return (
    <HeaderSurface>
      <Row gap="lg" style={styles.header}>
        <Avatar name={name} isLarge />
        <Column fill>
          <Text size="heading" weight="bold" color="onHeader" role="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text color="onHeader">{t(`team.roles.${role}`)}</Text>
          {email ? (
            <Text size="detail" color="onHeader" numberOfLines={1}>
              {email}
            </Text>
          ) : null}
        </Column>
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg } });
