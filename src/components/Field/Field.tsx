import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/useTextLayout';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Field.styles';

interface FieldProps {
  label: string;
  error?: string;
  /** Marks a value that the user should check. */
  warning?: string;
}

function FieldMessage({ error, warning }: Omit<FieldProps, 'label'>) {
  const styles = useStyles();
  if (!error && !warning) return null;
  return (
    <Text
      role="alert"
      variant="chip"
      color={error ? 'error' : 'onWarning'}
      style={styles.message}
    >
      {error ?? warning}
    </Text>
  );
}

export function TextField({
  label,
  error,
  ...inputProps
}: Omit<FieldProps, 'warning'> & TextInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column>
      <View
        style={[
          styles.field,
          styles.textField,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <Text aria-hidden variant="caption" color="secondaryText">
          {label}
        </Text>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, !inputProps.value && styles.emptyInput]}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string;
  leading?: ReactNode;
  /** Shortcuts to other values, shown beside the warning. */
  children?: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen in another sheet. */
export function SelectField({
  label,
  value,
  leading,
  error,
  warning,
  onPress,
  children,
}: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Column style={styles.selectContainer}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[
          styles.field,
          !!warning && styles.uncertain,
          !!error && styles.invalid,
        ]}
      >
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Row gap={6}>
          {leading}
          <Text variant="rowTitle">{value}</Text>
        </Row>
      </Touchable>
      <Row wrap spread gap={0}>
        <FieldMessage error={error} warning={warning} />
        {children}
      </Row>
    </Column>
  );
}
