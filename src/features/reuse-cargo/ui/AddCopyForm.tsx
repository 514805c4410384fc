import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addCargoItems,
  CARGO_RANGES,
  cargoItemSchema,
  getSuggestedStop,
  selectFolderItems,
  type CargoItem,
  type Folder,
  type StopChoice,
} from '../../../entities/cargo';
import { StopField } from '../../../entities/cargo/ui/StopPicker';
import { Button, NumberField, useSingleFlight, useToast, useWriteGuard } from '../../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';

type Props = { template: CargoItem; folder: Folder; onAdded: () => void };

/** Adds a copy of a library item to `folder`, with its own quantity and stop. */
export function AddCopyForm({ template, folder, onAdded }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const folderItems = useStoreSelector((state) => selectFolderItems(state, folder.id));
  const [typedQty, setTypedQty] = useState<number | null>(template.qty);
  const [{ stop, stopNames }, setStopChoice] = useState<StopChoice>({
    stop: getSuggestedStop(folderItems),
    stopNames: folder.stopNames,
  });
  const qty = cargoItemSchema.shape.qty.safeParse(typedQty).data;

  const [addCopy] = useSingleFlight(async () => {
    if (qty === undefined) return;
    const write = dispatch(addCargoItems({ ...folder, stopNames }, [{ ...template, qty, stop }]));
    if (!(await guardWrite(write))) return;
    showToast(t('cargo.library.added', { name: template.name, folderName: folder.name }));
    onAdded();
  });

  return (
    <>
      <NumberField
        quantity="count"
        label={t('cargo.editor.quantity')}
        value={typedQty}
        violatedRange={qty === undefined ? CARGO_RANGES.qty : undefined}
        onChange={setTypedQty}
      />
      <StopField
        folderItems={folderItems}
        stop={stop}
        stopNames={stopNames}
        onChange={setStopChoice}
      />
      <Button
        label={t('cargo.editor.addToFolder')}
        isDisabled={qty === undefined}
        onPress={addCopy}
      />
    </>
  );
}
