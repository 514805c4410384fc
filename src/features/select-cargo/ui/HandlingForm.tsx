import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CARGO_RANGES, cargoItemSchema, type CargoItem } from '../../../entities/cargo';
import { Button, ListCard, NumberField, SwitchRow } from '../../../shared/ui';

type Handling = Pick<CargoItem, 'uprightOnly' | 'noTopLoad' | 'maxStack'>;

const FLAGS = [
  { field: 'uprightOnly', icon: ArrowUp },
  { field: 'noTopLoad', icon: Ban },
] as const;

type Props = { items: CargoItem[]; onApply: (changes: Partial<Handling>) => void };

/** Edits the flags of several items. Only the fields that the user touches are applied. */
export function HandlingForm({ items, onApply }: Props) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<Handling>>({});

  /** Returns undefined where the items differ. */
  function getSharedValue<Field extends keyof Handling>(field: Field) {
    if (field in changes) return changes[field];
    const values = new Set(items.map((item) => item[field]));
    return values.size === 1 ? items[0][field] : undefined;
  }

  const maxStack = getSharedValue('maxStack');
  const isValid = cargoItemSchema.shape.maxStack.optional().safeParse(maxStack).success;

  return (
    <>
      <ListCard>
        {FLAGS.map(({ field, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(`cargo.editor.${field}`)}
            subtitle={t(
              getSharedValue(field) === undefined
                ? 'cargo.selection.mixed'
                : `cargo.editor.${field}Hint`,
            )}
            value={getSharedValue(field) ?? false}
            onChange={(value) => setChanges({ ...changes, [field]: value })}
          />
        ))}
      </ListCard>
      <NumberField
        quantity="count"
        label={t('cargo.editor.maxStack')}
        placeholder={t(maxStack === undefined ? 'cargo.selection.mixed' : 'cargo.editor.noLimit')}
        value={maxStack ?? null}
        violatedRange={isValid ? undefined : CARGO_RANGES.maxStack}
        onChange={(value) => setChanges({ ...changes, maxStack: value })}
      />
      <Button
        label={t('cargo.selection.apply')}
        isDisabled={!isValid || Object.keys(changes).length === 0}
        onPress={() => onApply(changes)}
      />
    </>
  );
}
