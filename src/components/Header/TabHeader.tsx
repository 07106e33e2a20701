import type { ReactNode } from 'react';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './Header.styles';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  caption: string;
  accessory?: ReactNode;
}

export function TabHeader({ title, caption, accessory }: TabHeaderProps) {
  return (
    <Row wrap spread gap={4} style={styles.tabHeader}>
      <Column style={styles.titles}>
        <Text color="secondaryText">{caption}</Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
