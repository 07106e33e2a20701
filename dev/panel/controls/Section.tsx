import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useEffect, useRef } from 'react';

interface SectionProps extends PropsWithChildren {
  title: string;
  icon: LucideIcon;
  count?: number;
  /** Scrolls to the section and focuses it, which outlines it. */
  isHighlighted?: boolean;
}

export function Section({
  title,
  icon: Icon,
  count = 0,
  isHighlighted = false,
  children,
}: SectionProps) {
  const sectionRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isHighlighted) return;
    sectionRef.current?.scrollIntoView({ block: 'center' });
    sectionRef.current?.focus();
  }, [isHighlighted]);

  return (
    <section
      ref={sectionRef}
      aria-label={title}
      tabIndex={isHighlighted ? -1 : undefined}
    >
      <h2>
        <Icon size={18} aria-hidden />
        {title}
        {count > 0 && <span className="count">{count.toLocaleString()}</span>}
      </h2>
      {children}
    </section>
  );
}
