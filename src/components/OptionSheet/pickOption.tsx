import Check from 'lucide-react-native/icons/check';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { showOverlay } from '../Overlay/overlayStack';
import { Sheet } from '../Sheet/Sheet';

export interface Option<Value> extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'tone' | 'leading'
> {
  value: Value;
}

/** Shows a menu, or a single choice when `selectedValue` is given. Resolves with the picked value. */
export function pickOption<Value extends string>(
  title: string,
  options: readonly Option<Value>[],
  selectedValue?: Value,
) {
  const isChoice = selectedValue !== undefined;
  return showOverlay<Value>(close => (
    <Sheet title={title} onDismiss={() => close()}>
      <Column role={isChoice ? 'radiogroup' : 'group'} aria-label={title}>
        {options.map(({ value, ...row }) => (
          <ListRow
            key={value}
            {...row}
            {...(isChoice && {
              role: 'radio',
              'aria-checked': value === selectedValue,
            })}
            trailing={
              value === selectedValue && <Icon glyph={Check} color="primary" />
            }
            onPress={() => close(value)}
          />
        ))}
      </Column>
    </Sheet>
  ));
}
