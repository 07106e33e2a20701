import Copy from 'lucide-react-native/icons/copy';
import { Fragment } from 'react';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { Divider, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useRunThunk } from '../../../hooks/useRunThunk';
import { copyText } from '../../../interactions/copyText';
import { useStyles } from '../DetailScreen.styles';

export function KeyPoints({ keyPoints }: { keyPoints: readonly string[] }) {
  const styles = useStyles();
  const runThunk = useRunThunk();
  if (keyPoints.length === 0) return null;
  return (
    <Card title="Key points">
      {keyPoints.map((keyPoint, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Touchable
            aria-label={`Copy: ${keyPoint}`}
            style={styles.keyPoint}
            onPress={() => runThunk(copyText(keyPoint))}
          >
            <Row spread>
              <Text>{keyPoint}</Text>
              <Icon glyph={Copy} size={17} color="secondaryText" />
            </Row>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
