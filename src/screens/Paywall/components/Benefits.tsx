import InfinityIcon from 'lucide-react-native/icons/infinity';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import { BrandMark } from '../../../components/BrandMark/BrandMark';
import { Column } from '../../../components/Layout/Layout';
import { ListRow } from '../../../components/ListRow/ListRow';
import { Text } from '../../../components/Text/Text';
import { formatCount } from '../../../format/formatCount';
import { useAvailableQuota } from '../../../hooks/useAvailableQuota';
import { useTextLayout } from '../../../theme/useTextLayout';
import { useStyles } from '../PaywallScreen.styles';

export function Benefits({ requestedCount }: { requestedCount?: number }) {
  const styles = useStyles();
  const { availableQuota, quotaText } = useAvailableQuota();
  const { isCompact } = useTextLayout();
  const request =
    requestedCount === undefined
      ? ''
      : `picked ${formatCount(requestedCount, 'screenshot')} and `;
  return (
    <>
      <Column gap={6} align="center" style={styles.hero}>
        <BrandMark size={56} />
        <Text
          role="heading"
          variant={isCompact ? 'headline' : 'title'}
          color="onTint"
          isCentered
        >
          Snapsprig Pro
        </Text>
        <Text color="onTint" isCentered>
          {availableQuota === Infinity
            ? 'You have Pro.'
            : `You ${request}have ${quotaText}.`}
        </Text>
      </Column>
      <Column>
        <ListRow
          icon={InfinityIcon}
          tone="teal"
          label="Unlimited screenshots"
          description="Clear your whole backlog"
        />
        <ListRow
          icon={Zap}
          tone="amber"
          label="Priority processing"
          description="Four at a time, on the faster model"
        />
        <ListRow
          icon={RefreshCw}
          tone="indigo"
          label="Auto-sync without a quota"
          description="Every new screenshot, read for you"
        />
      </Column>
    </>
  );
}
