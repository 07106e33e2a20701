import { CheckMark } from '../../../components/CheckMark/CheckMark';
import { Chip } from '../../../components/Chip/Chip';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { Product } from '../../../services/Billing';
import { useStyles } from '../PaywallScreen.styles';

export const PERIOD_LABELS = { year: 'Yearly', month: 'Monthly' };

interface ProductOptionsProps {
  products: readonly Product[];
  selected: Product;
  onSelect: (product: Product) => void;
}

export function ProductOptions({
  products,
  selected,
  onSelect,
}: ProductOptionsProps) {
  const styles = useStyles();
  const yearly = products.find(({ period }) => period === 'year');
  const monthly = products.find(({ period }) => period === 'month');
  const savedPercent =
    yearly && monthly
      ? Math.floor(100 * (1 - yearly.price / (12 * monthly.price)))
      : 0;

  const renderOption = (product: Product) => (
    <Touchable
      role="radio"
      aria-checked={product === selected}
      style={[styles.option, product === selected && styles.selectedOption]}
      onPress={() => onSelect(product)}
    >
      <Row>
        <CheckMark isChecked={product === selected} />
        <Row fill wrap spread gap={4}>
          <Row wrap gap={8}>
            <Text variant="cardTitle">{PERIOD_LABELS[product.period]}</Text>
            {product === yearly && savedPercent > 0 && (
              <Chip tone="positive" label={`Save ${savedPercent}%`} />
            )}
          </Row>
          <Text variant="rowTitle">
            {product.displayPrice} / {product.period}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );

  return (
    <Column role="radiogroup" aria-label="Plan" gap={10}>
      {yearly && renderOption(yearly)}
      {monthly && renderOption(monthly)}
    </Column>
  );
}
