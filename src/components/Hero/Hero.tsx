import type { ReactNode } from 'react';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useStyles } from './Hero.styles';

interface HeroProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

/** The tinted panel at the top of a tab. */
export function Hero({ title, accessory, children }: HeroProps) {
  const styles = useStyles();
  return (
    <Row wrap spread gap={10} style={styles.hero}>
      <Column gap={2} align="flex-start" style={styles.content}>
        <Text variant="section" color="onTint">
          {title}
        </Text>
        {children}
      </Column>
      {accessory}
    </Row>
  );
}
