import { CATEGORIES, type Category } from '@snapsprig/contract';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { FilterChip } from '../../../components/FilterChip/FilterChip';
import { Row } from '../../../components/Layout/Layout';
import { CATEGORY_APPEARANCE } from '../../../theme/categoryAppearance';
import { GUTTER } from '../../../theme/metrics';

interface CategoryFilterProps {
  /** Null selects all categories. */
  category: Category | null;
  onChange: (category: Category | null) => void;
}

export const CategoryFilter = memo(function CategoryFilter({
  category,
  onChange,
}: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -GUTTER }}
    >
      <Row role="radiogroup" aria-label="Category" gutters gap={8}>
        {[null, ...CATEGORIES].map(option => (
          <FilterChip
            key={option}
            label={option ? CATEGORY_APPEARANCE[option].label : 'All'}
            isSelected={option === category}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </ScrollView>
  );
});
