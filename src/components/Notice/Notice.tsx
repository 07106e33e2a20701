import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ToneName } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Button, type ButtonProps } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './Notice.styles';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: ToneName;
  icon?: LucideIcon;
  actions?: ButtonProps[];
}

/** An inline message about a lasting condition, with its remedies. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  actions = [],
}: NoticeProps) {
  const toneStyles = useTheme().tones[tone].styles;
  return (
    <Row wrap gap={8} style={[styles.notice, toneStyles.fill]}>
      <Row fill basis={200} gap={10} align="flex-start">
        <Icon glyph={icon} tone={tone} />
        <Column fill gap={2}>
          <Text variant="label" style={toneStyles.text}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="detail" style={toneStyles.text}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row wrap gap={8} style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} variant="outline" {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
}
