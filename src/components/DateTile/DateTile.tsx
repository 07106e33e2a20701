import { View } from 'react-native';
import { formatDate } from '../../format/formatDates';
import { Text } from '../Text/Text';
import { useStyles } from './DateTile.styles';

export function DateTile({ timestamp }: { timestamp: number }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="chip" color="primary" style={styles.month}>
        {formatDate(timestamp, 'monthShort')}
      </Text>
      <Text variant="section">{new Date(timestamp).getDate()}</Text>
    </View>
  );
}
