import { Text as NativeText } from 'react-native';
import { splitMatches } from '../../domain/search';
import { Text, type TextProps } from '../Text/Text';
import { useStyles } from './ScreenshotRow.styles';

interface HighlightedTextProps extends TextProps {
  terms?: readonly string[];
  children: string;
}

export function HighlightedText({
  terms,
  children,
  ...props
}: HighlightedTextProps) {
  const styles = useStyles();
  if (!terms) return <Text {...props}>{children}</Text>;
  return (
    <Text {...props}>
      {splitMatches(children, terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} testID="search-match" style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
