import type { ReactNode } from 'react';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useStyles } from './Card.styles';

interface CardProps {
  /** A group label at the top of the card. */
  title?: string;
  gap?: number;
  children: ReactNode;
}

export function Card({ title, gap = 0, children }: CardProps) {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      style={[styles.card, title !== undefined && styles.group]}
    >
      {title !== undefined && (
        <Text
          role="heading"
          variant="groupLabel"
          color="primary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}
