import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HandlingForm } from './HandlingForm';
import {
  deleteCargoItems,
  saveCargo,
  type CargoItem,
  type Folder,
  type StopChoice,
} from '../../../entities/cargo';
import { StopPickerSheet } from '../../../entities/cargo/ui/StopPicker';
import { sizes, spacing } from '../../../shared/theme';
import {
  Icon,
  Row,
  Sheet,
  Text,
  Touchable,
  useDialog,
  useToast,
  useWriteGuard,
} from '../../../shared/ui';
import { useStoreDispatch } from '../../../store/hooks';
import type { CargoSelection } from '../model/useCargoSelection';

type ActionProps = {
  icon: LucideIcon;
  label: string;
  color?: 'text' | 'danger';
  isDisabled: boolean;
  onPress: () => void;
};

function Action({ icon, label, color = 'text', isDisabled, onPress }: ActionProps) {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.action}>
      <Icon icon={icon} color={color} size={22} />
      <Text variant="caption" weight="semibold" align="center" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = { folder: Folder; folderItems: CargoItem[]; selection: CargoSelection };

/** The bottom bar of multi-select. A finished action ends the selection. */
export function SelectionActions({ folder, folderItems, selection }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { askConfirmation } = useDialog();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'stop' | 'handling' | null>(null);
  const { selectedItems } = selection;
  const count = selectedItems.length;
  const closeSheet = () => setOpenSheet(null);

  async function finishAction(write: Promise<void>, message: string) {
    if (!(await guardWrite(write))) return;
    selection.stopSelecting();
    showToast(message);
  }

  function moveItems({ stop, stopNames }: StopChoice) {
    const items = selectedItems.map((item) => ({ ...item, stop }));
    const write = dispatch(saveCargo({ folder: { ...folder, stopNames }, items }));
    return finishAction(write, t('cargo.selection.moved', { count }));
  }

  function updateItems(changes: Partial<CargoItem>) {
    closeSheet();
    const items = selectedItems.map((item) => ({ ...item, ...changes }));
    return finishAction(dispatch(saveCargo({ items })), t('cargo.selection.updated', { count }));
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('cargo.selection.deleteTitle', { count }),
      message: t('cargo.selection.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const write = dispatch(deleteCargoItems(selectedItems.map((item) => item.id)));
    await finishAction(write, t('cargo.selection.deleted', { count }));
  }

  return (
    <>
      <Row align="stretch">
        <Action
          icon={MapPin}
          label={t('cargo.selection.move')}
          isDisabled={count === 0}
          onPress={() => setOpenSheet('stop')}
        />
        <Action
          icon={SlidersHorizontal}
          label={t('cargo.editor.handling')}
          isDisabled={count === 0}
          onPress={() => setOpenSheet('handling')}
        />
        <Action
          icon={Trash}
          color="danger"
          label={t('common.delete')}
          isDisabled={count === 0}
          onPress={confirmDeletion}
        />
      </Row>
      <StopPickerSheet
        title={t('cargo.selection.move')}
        isOpen={openSheet === 'stop'}
        onClose={closeSheet}
        folderItems={folderItems}
        stopNames={folder.stopNames}
        onChange={moveItems}
      />
      <Sheet
        title={`${t('cargo.editor.handling')} · ${t('common.itemCount', { count })}`}
        isOpen={openSheet === 'handling'}
        onClose={closeSheet}
      >
        <HandlingForm items={selectedItems} onApply={updateItems} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
