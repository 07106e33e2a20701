import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTextLayout } from '../../theme/useTextLayout';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './Header.styles';

interface StackHeaderProps {
  title?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({ title, isModal, children }: StackHeaderProps) {
  const navigation = useNavigation();
  const { isCompact } = useTextLayout();
  return (
    <Row gutters style={styles.stackHeader}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Row
        fill
        wrap
        gap={4}
        style={title === undefined ? styles.untitled : styles.titled}
      >
        {title !== undefined && (
          <Text role="heading" variant={isCompact ? 'cardTitle' : 'section'}>
            {title}
          </Text>
        )}
        {children}
      </Row>
    </Row>
  );
}
