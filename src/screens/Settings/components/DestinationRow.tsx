import {
  ListRow,
  type ListRowProps,
} from '../../../components/ListRow/ListRow';
import { useDestination } from '../../../hooks/useDestination';
import { useRunThunk } from '../../../hooks/useRunThunk';
import { pickDestination } from '../../../interactions/pickDestination';
import type { DestinationKind } from '../../../store/device/readDestinations';
import { setDefaultDestination } from '../../../store/items/destinations';

export function DestinationRow({
  kind,
  ...rowProps
}: ListRowProps & { kind: DestinationKind }) {
  const runThunk = useRunThunk();
  const destination = useDestination(kind);

  const pickDefault = async () => {
    const destinationId = await runThunk(pickDestination(kind, rowProps.label));
    if (destinationId)
      await runThunk(setDefaultDestination(kind, destinationId));
  };
  return (
    <ListRow
      {...rowProps}
      value={destination?.title ?? 'Choose'}
      hasChevron
      onPress={pickDefault}
    />
  );
}
