import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import UserX from 'lucide-react-native/icons/user-x';
import { Callout, Canvas, LibraryPhone, TicketPhone } from './shapes';

export function ExtractionIllustration() {
  return (
    <Canvas>
      <TicketPhone transform="translate(14 42) rotate(-5)" />
      <Callout
        x={126}
        y={96}
        width={208}
        icon={CalendarCheck}
        tone="indigo"
        title="Flight to Lisbon"
        detail="3 June, 09:40 · Gate B12"
      />
      <Callout
        x={138}
        y={184}
        width={186}
        icon={Check}
        tone="brand"
        title="Check in online"
        detail="The evening before"
      />
    </Canvas>
  );
}

export function ReviewIllustration() {
  return (
    <Canvas>
      <Callout
        x={30}
        y={32}
        width={262}
        icon={CalendarCheck}
        tone="indigo"
        title="Dinner at Olivetta"
        detail="Added for Friday, 19:30"
      />
      <Callout
        x={58}
        y={112}
        width={262}
        icon={Bell}
        tone="rose"
        title="Pay the electricity bill"
        detail="Reminder tomorrow, 09:00"
      />
      <Callout
        x={30}
        y={192}
        width={262}
        icon={Check}
        tone="brand"
        title="Collect your parcel"
        detail="Done"
      />
      <Callout
        x={58}
        y={272}
        width={262}
        icon={Search}
        tone="amber"
        title="Harbor Café"
        detail="Found by “avocado toast”"
      />
    </Canvas>
  );
}

export function PrivacyIllustration() {
  return (
    <Canvas>
      <LibraryPhone transform="translate(190 26) rotate(5)" />
      <Callout
        x={18}
        y={62}
        width={184}
        icon={Lock}
        tone="brand"
        title="On this phone"
        detail="Summaries and tasks"
      />
      <Callout
        x={30}
        y={150}
        width={176}
        icon={UserX}
        tone="sky"
        title="No account"
        detail="Nothing to sign in to"
      />
      <Callout
        x={18}
        y={238}
        width={172}
        icon={EyeOff}
        tone="violet"
        title="No tracking"
        detail="No analytics or ads"
      />
    </Canvas>
  );
}
