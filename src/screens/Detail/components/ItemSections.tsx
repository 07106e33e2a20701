import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { EventCard } from '../../../components/EventCard/EventCard';
import { Column } from '../../../components/Layout/Layout';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { Text } from '../../../components/Text/Text';
import { hasResult, type Screenshot } from '../../../domain/screenshot';
import { useRunDecision } from '../../../hooks/useRunDecision';
import { composeEvent } from '../../../interactions/eventInteractions';
import { composeTask } from '../../../interactions/taskInteractions';
import { GAP } from '../../../theme/metrics';
import { useStyles } from '../DetailScreen.styles';

export function ItemSections({ screenshot }: { screenshot: Screenshot }) {
  const styles = useStyles();
  const runDecision = useRunDecision();
  const { id, events, tasks } = screenshot;
  const renderAbsence = (itemName: string) => (
    <Text color="secondaryText">
      {hasResult(screenshot)
        ? `No ${itemName} from this screenshot.`
        : 'Not read yet.'}
    </Text>
  );

  return (
    <>
      <Column gap={2}>
        <SectionHeader
          title="Events"
          action={{
            label: 'New event',
            icon: Plus,
            onPress: () => runDecision(composeEvent(id)),
          }}
        />
        <Column gap={GAP}>
          {events.length === 0 && renderAbsence('events')}
          {events.map(event => (
            <View key={event.id} style={styles.eventFrame}>
              <EventCard event={event} alwaysConfirms />
            </View>
          ))}
        </Column>
      </Column>
      <Column gap={2}>
        <SectionHeader
          title="Tasks"
          action={{
            label: 'New task',
            icon: Plus,
            onPress: () => runDecision(composeTask(id)),
          }}
        />
        <Column gap={GAP}>
          {tasks.length === 0 && renderAbsence('tasks')}
          {tasks.map(task => (
            <Card key={task.id}>
              <TaskRow task={task} isExpanded />
            </Card>
          ))}
        </Column>
      </Column>
    </>
  );
}
