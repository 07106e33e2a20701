import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';
import { formatNumber, formatCount } from '../../format/formatCount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunDecision } from '../../hooks/useRunDecision';
import { createDecision } from '../../interactions/decisions';
import { selectEntitlementStatus } from '../../store/entitlement/entitlementSelectors';
import { cancelQueue } from '../../store/queue/cancelQueue';
import {
  selectQueuedCount,
  selectQueueStatus,
  selectSettledCount,
} from '../../store/queue/queueSelectors';
import { useTheme } from '../../theme/useTheme';
import { Button, type ButtonProps } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { useStyles } from './QueueBanner.styles';

const WAITING_NOTICES = {
  unreachable: {
    title: 'Waiting for connection',
    icon: WifiOff,
    condition: 'once you are connected',
  },
  busy: {
    title: 'The reading service is busy',
    icon: Hourglass,
    condition: 'as soon as it has room',
  },
  storage: {
    title: "Can't save to this phone",
    icon: TriangleAlert,
    condition: 'once you free up some storage',
  },
  'over-quota': {
    title: 'No free extractions left',
    icon: Sparkles,
    condition: 'once you upgrade',
  },
};

interface QueueBannerProps {
  /** Set beside a single record, where Cancel must say that it covers the others too. */
  isOnRecord?: boolean;
}

/** Shows the progress of the queue, or what it is waiting for. */
export function QueueBanner({ isOnRecord }: QueueBannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runDecision = useRunDecision();
  const status = useAppSelector(selectQueueStatus);
  const queuedCount = useAppSelector(selectQueuedCount);
  const settledCount = useAppSelector(selectSettledCount);
  const isPlanKnown = useAppSelector(selectEntitlementStatus) === 'ready';
  if (status === 'idle' || !isPlanKnown) return null;

  const cancelAction: ButtonProps = {
    label: isOnRecord && queuedCount > 1 ? 'Cancel all' : 'Cancel',
    onPress: () =>
      runDecision(
        createDecision(
          `Cancelled ${formatCount(queuedCount, 'screenshot')}`,
          cancelQueue(),
        ),
      ),
  };
  if (status !== 'running') {
    const { title, icon, condition } = WAITING_NOTICES[status];
    const upgradeAction: ButtonProps = {
      label: 'Upgrade',
      variant: 'primary',
      onPress: () => navigation.navigate('Paywall'),
    };
    return (
      <Notice
        title={title}
        icon={icon}
        message={`${formatCount(queuedCount, 'screenshot')} will be read ${condition}.`}
        actions={
          status === 'over-quota'
            ? [cancelAction, upgradeAction]
            : [cancelAction]
        }
      />
    );
  }

  const totalCount = settledCount + queuedCount;
  return (
    <Row wrap gap={8} style={styles.banner}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label" color="primary">
        {formatNumber(queuedCount)} processing
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Screenshots read"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={settledCount}
        style={styles.track}
      >
        <View
          style={[
            styles.progress,
            { width: `${(100 * settledCount) / totalCount}%` },
          ]}
        />
      </View>
      <Button variant="subtle" {...cancelAction} />
    </Row>
  );
}
