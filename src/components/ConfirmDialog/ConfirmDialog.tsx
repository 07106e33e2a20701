import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button, type ButtonProps } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { OverlayFrame } from '../Overlay/OverlayFrame';
import { useOverlay } from '../Overlay/OverlayLayer';
import { showOverlay } from '../Overlay/overlayStack';
import { Text } from '../Text/Text';
import { useStyles } from './ConfirmDialog.styles';

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface ConfirmDialogProps extends DialogText {
  actions: ButtonProps[];
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  cancelLabel = 'Cancel',
  actions,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const visibility = useOverlay({ title, onDismiss: onCancel });
  return (
    <OverlayFrame
      visibility={visibility}
      placement="center"
      onDismiss={onCancel}
    >
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { opacity: visibility }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Column gap={8}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          {children}
          <Column gap={8}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              label={cancelLabel}
              variant="subtle"
              onPress={() => onCancel()}
            />
          </Column>
        </ScrollView>
      </Animated.View>
    </OverlayFrame>
  );
}

type Choice<Value> = Pick<ButtonProps, 'label' | 'variant'> & { value: Value };

/** Asks the user to choose. Resolves with the value of the choice, or undefined on Cancel. */
export function askChoice<const Value>(
  text: DialogText,
  choices: readonly Choice<Value>[],
) {
  return showOverlay<Value>(close => (
    <ConfirmDialog
      {...text}
      actions={choices.map(({ value, ...button }) => ({
        ...button,
        onPress: () => close(value),
      }))}
      onCancel={() => close()}
    />
  ));
}

/** Asks before a destructive step. */
export async function askConfirmation({
  confirmLabel,
  ...text
}: DialogText & { confirmLabel: string }): Promise<boolean> {
  return (
    (await askChoice(text, [
      { label: confirmLabel, variant: 'destructive', value: true },
    ])) ?? false
  );
}
