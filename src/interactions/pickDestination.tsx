import { ColorDot } from '../components/ColorDot/ColorDot';
import { pickOption } from '../components/OptionSheet/pickOption';
import type { DestinationKind } from '../store/device/readDestinations';
import { resolveDestinations } from '../store/items/destinations';
import type { AppAsyncThunk } from '../store/types';

/** Lets the user choose a calendar or a reminder list, and resolves with its id. */
export const pickDestination =
  (
    kind: DestinationKind,
    title: string,
    currentId: string | null = null,
  ): AppAsyncThunk<string | undefined> =>
  async dispatch => {
    const { destinations, target } = await dispatch(
      resolveDestinations(kind, currentId),
    );
    const options = destinations.map(destination => ({
      value: destination.id,
      label: destination.title,
      leading: <ColorDot color={destination.color} />,
    }));
    return pickOption(title, options, target.id);
  };
