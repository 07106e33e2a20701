import { useNavigation } from '@react-navigation/native';
import { BrandMark } from '../../../components/BrandMark/BrandMark';
import { Button } from '../../../components/Button/Button';
import { Hero } from '../../../components/Hero/Hero';
import { PlanErrorNotice } from '../../../components/PlanErrorNotice/PlanErrorNotice';
import { Text } from '../../../components/Text/Text';
import { toTimestamp } from '../../../domain/dates';
import { FREE_EXTRACTION_LIMIT } from '../../../domain/entitlement';
import { formatDate } from '../../../format/formatDates';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRunThunk } from '../../../hooks/useRunThunk';
import { useServices } from '../../../hooks/useServices';
import { restorePro } from '../../../interactions/purchaseInteractions';
import {
  selectEntitlement,
  selectEntitlementStatus,
  selectRemainingQuota,
} from '../../../store/entitlement/entitlementSelectors';
import { GAP } from '../../../theme/metrics';

export function PlanHero() {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const { isAvailable } = useServices().billing;
  const { isPro, expiresAt } = useAppSelector(selectEntitlement);
  const remainingQuota = useAppSelector(selectRemainingQuota);
  if (useAppSelector(selectEntitlementStatus) !== 'ready')
    return <PlanErrorNotice />;

  return (
    <Hero
      title={isPro ? 'Snapsprig Pro' : 'Free plan'}
      accessory={
        isPro ? (
          <BrandMark size={52} />
        ) : (
          <Button
            label="Upgrade"
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <Text color="onTint">
        {isPro
          ? 'Unlimited extractions'
          : `${remainingQuota} of ${FREE_EXTRACTION_LIMIT} extractions left`}
      </Text>
      {expiresAt !== null && (
        <Text color="onTint">
          {isPro ? 'Paid until' : 'Pro expired on'}{' '}
          {formatDate(toTimestamp(expiresAt), 'dateYear')}
        </Text>
      )}
      {isAvailable && (
        <Button
          label="Restore purchases"
          variant="link"
          style={{ marginVertical: -GAP }}
          onPress={() => runThunk(restorePro())}
        />
      )}
    </Hero>
  );
}
