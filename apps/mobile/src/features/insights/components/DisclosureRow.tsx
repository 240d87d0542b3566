import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Icon, ListGroup, ListRow, type IconGlyph } from '@/components';

interface DisclosureRowProps {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  isInitiallyExpanded?: boolean;
  /** Shown below the row while it is expanded. */
  children: ReactNode;
}

export function DisclosureRow({
  isInitiallyExpanded = false,
  children,
  ...rowProps
}: DisclosureRowProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <>
      <ListGroup>
        <ListRow
          {...rowProps}
          aria-expanded={isExpanded}
          hasChevron={false}
          trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="neutral" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && children}
    </>
  );
}
