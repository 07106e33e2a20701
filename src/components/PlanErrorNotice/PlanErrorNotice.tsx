import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunThunk } from '../../hooks/useRunThunk';
import { selectEntitlementStatus } from '../../store/entitlement/entitlementSelectors';
import { refreshEntitlement } from '../../store/entitlement/entitlementThunks';
import { Notice } from '../Notice/Notice';

/** Reports an unreadable keychain. Renders nothing otherwise. */
export function PlanErrorNotice() {
  const runThunk = useRunThunk();
  if (useAppSelector(selectEntitlementStatus) !== 'unreadable') return null;
  return (
    <Notice
      title="Couldn't check your plan"
      message="No screenshots are read until Snapsprig knows how many extractions you have."
      actions={[
        { label: 'Try again', onPress: () => runThunk(refreshEntitlement()) },
      ]}
    />
  );
}
