import {
  ListRow,
  type ListRowProps,
} from '../../../components/ListRow/ListRow';
import { useDestination } from '../../../hooks/useDestination';
import { useRunExclusively } from '../../../hooks/useRunExclusively';
import { pickDestination } from '../../../interactions/pickDestination';
import type { DestinationKind } from '../../../store/device/readDestinations';
import { setDefaultDestination } from '../../../store/items/destinations';

export function DestinationRow({
  kind,
  ...rowProps
}: ListRowProps & { kind: DestinationKind }) {
  const runExclusively = useRunExclusively();
  const destination = useDestination(kind);

  const pickDefault = async () => {
    const destinationId = await runExclusively(
      pickDestination(kind, rowProps.label),
    );
    if (destinationId)
      await runExclusively(setDefaultDestination(kind, destinationId));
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
