import type { LucideIcon } from 'lucide-react-native';
import { GAP } from '../../theme/metrics';
import type { ToneName } from '../../theme/tones';
import { Button, type ButtonProps } from '../Button/Button';
import { IconTile } from '../IconTile/IconTile';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './EmptyState.styles';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Stands in for a list that is empty or failed to load, and says what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column gutters gap={18} align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={104} />
      <Column gap={GAP / 2} style={styles.text}>
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
        <Text variant="lead" color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
