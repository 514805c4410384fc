import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Divider, Icon, ListRow, Touchable, useCardStyles } from '../../../shared/ui';

type Props = {
  title: string;
  summary: string;
  icon: LucideIcon;
  /** Opens the section, so that no error is hidden. */
  hasError: boolean;
  children: ReactNode;
};

export function CollapsibleSection({ title, summary, icon, hasError, children }: Props) {
  const { card, content } = useCardStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <View style={card}>
      <Touchable
        label={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon={icon}
          title={title}
          subtitle={summary}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          <Column style={content}>{children}</Column>
        </>
      )}
    </View>
  );
}
