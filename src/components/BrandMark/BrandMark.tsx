import Sprout from 'lucide-react-native/icons/sprout';
import { IconTile } from '../IconTile/IconTile';

export function BrandMark({ size }: { size: number }) {
  return <IconTile icon={Sprout} tone="brand" size={size} />;
}
