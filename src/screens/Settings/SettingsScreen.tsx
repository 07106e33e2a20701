import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { Card } from '../../components/Card/Card';
import { TabHeader } from '../../components/Header/TabHeader';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { useRunThunk } from '../../hooks/useRunThunk';
import { useServices } from '../../hooks/useServices';
import { returnToLibrary } from '../../navigation/routes';
import { AutomationCard } from './components/AutomationCard';
import { confirmDeleteAll } from './components/DeleteAllDialog';
import { DestinationRow } from './components/DestinationRow';
import { PermissionsCard } from './components/PermissionsCard';
import { PlanHero } from './components/PlanHero';

export function SettingsScreen() {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const { requiresDueTime } = useServices().reminders;

  const deleteAll = async () => {
    if (await runThunk(confirmDeleteAll()))
      navigation.dispatch(returnToLibrary());
  };

  return (
    <Screen isScrollable>
      <TabHeader
        title="Settings"
        caption="Everything is stored on this phone"
      />
      <PlanHero />
      <AutomationCard />
      <Card title="Calendar and reminders">
        <DestinationRow
          kind="calendar"
          label="Default calendar"
          icon={Calendar}
          tone="indigo"
        />
        <DestinationRow
          kind="reminders"
          label="Reminder list"
          description={requiresDueTime ? 'Saved as calendar events' : undefined}
          icon={Bell}
          tone="rose"
        />
      </Card>
      <PermissionsCard />
      <Card title="Your data">
        <ListRow
          label="Privacy"
          icon={ShieldCheck}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          label="Delete all data"
          icon={Trash}
          tone="error"
          onPress={deleteAll}
        />
      </Card>
    </Screen>
  );
}
