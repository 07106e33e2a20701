import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectEntitlementStatus,
  selectIsPro,
  selectRemainingQuota,
} from '../../store/entitlement/entitlementSelectors';
import { Chip } from '../Chip/Chip';
import { Touchable } from '../Touchable/Touchable';

export function QuotaBadge() {
  const navigation = useNavigation();
  const isOnFreePlan = useAppSelector(
    state => selectEntitlementStatus(state) === 'ready' && !selectIsPro(state),
  );
  const remainingQuota = useAppSelector(selectRemainingQuota);
  if (!isOnFreePlan) return null;
  return (
    <Touchable
      aria-label={`Free extractions: ${remainingQuota} left`}
      onPress={() => navigation.navigate('Paywall')}
    >
      <Chip
        tone="warning"
        icon={Sparkles}
        label={`${remainingQuota} left`}
        isLarge
      />
    </Touchable>
  );
}
