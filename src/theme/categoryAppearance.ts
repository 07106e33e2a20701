import type { Category } from '@snapsprig/contract';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ToneName } from './tones';

export const CATEGORY_APPEARANCE: Record<
  Category,
  { label: string; icon: LucideIcon; tone: ToneName }
> = {
  receipt: { label: 'Receipt', icon: Receipt, tone: 'amber' },
  chat: { label: 'Chat', icon: MessageCircle, tone: 'sky' },
  travel: { label: 'Travel', icon: Plane, tone: 'indigo' },
  reminder: { label: 'Reminder', icon: Bell, tone: 'rose' },
  event: { label: 'Event', icon: Ticket, tone: 'violet' },
  shopping: { label: 'Shopping', icon: ShoppingBag, tone: 'orange' },
  note: { label: 'Note', icon: StickyNote, tone: 'teal' },
  other: { label: 'Other', icon: Shapes, tone: 'gray' },
};
