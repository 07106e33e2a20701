import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { ToneName } from '../../theme/tones';
import { Icon } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { styles } from './ListRow.styles';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: ToneName;
  /** Shown in place of an icon. */
  leading?: ReactNode;
  /** Shown after the label, or below it when space is short. */
  value?: ReactNode;
  /** A control that stays at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row of a settings group, a menu or a list of choices. It is a control if it has `onPress`. */
export function ListRow({
  label,
  description,
  icon,
  tone,
  leading,
  value,
  trailing,
  hasChevron,
  ...controlProps
}: ListRowProps) {
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row fill wrap spread gap={4}>
        <Column gap={2} style={styles.label}>
          <Text variant="rowTitle" color={tone === 'error' ? 'error' : 'text'}>
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="detail" color="secondaryText">
              {description}
            </Text>
          )}
        </Column>
        {typeof value === 'string' ? (
          <Text color="secondaryText">{value}</Text>
        ) : (
          value
        )}
      </Row>
      {trailing}
      {hasChevron && (
        <Icon glyph={ChevronRight} size={18} color="secondaryText" />
      )}
    </Row>
  );
  return controlProps.onPress ? (
    <Touchable {...controlProps}>{content}</Touchable>
  ) : (
    content
  );
}
