import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Button } from '../../../components/Button/Button';
import { Hero } from '../../../components/Hero/Hero';
import { Text } from '../../../components/Text/Text';
import { formatNumber, formatItemCounts } from '../../../format/formatCount';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectReviewCount,
  selectReviewFeed,
} from '../../../store/review/reviewSelectors';

export function ReviewPrompt() {
  const navigation = useNavigation();
  const reviewCount = useAppSelector(selectReviewCount);
  const itemCounts = useAppSelector(state =>
    formatItemCounts(selectReviewFeed(state).undecided),
  );
  if (reviewCount === 0) return null;
  return (
    <Hero
      title={`${formatNumber(reviewCount)} to review`}
      accessory={
        <Button
          label="Review"
          trailingIcon={ArrowRight}
          onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
        />
      }
    >
      <Text color="onTint">{itemCounts}</Text>
    </Hero>
  );
}
