import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { ListRow, RadioRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

type BaseProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'hint'>;

export type MenuAction = {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A list of actions. Pressing one closes the sheet. */
export function MenuSheet({ actions, ...sheetProps }: BaseProps & { actions: MenuAction[] }) {
  return (
    <Sheet layout="rows" {...sheetProps}>
      {actions.map(({ onPress, ...action }) => (
        <ListRow
          key={action.title}
          {...action}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

type PickerProps<Value> = BaseProps & {
  options: { value: Value; title: string; subtitle?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A single choice. Pressing an option closes the sheet. */
export function PickerSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: PickerProps<Value>) {
  return (
    <Sheet layout="rows" {...sheetProps}>
      {options.map(({ value: optionValue, ...option }) => (
        <RadioRow
          key={String(optionValue)}
          {...option}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
        />
      ))}
    </Sheet>
  );
}
