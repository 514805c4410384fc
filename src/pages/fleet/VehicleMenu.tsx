import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteVehicle, selectStoredVehicles, type Vehicle } from '../../entities/vehicle';
import { routes } from '../../shared/navigation/routes';
import { MenuSheet, useDialog, useToast, useWriteGuard, type SheetProps } from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  vehicle: Vehicle;
  onCopy: (templateId: string) => void;
};

export function VehicleMenu({ vehicle, onCopy, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { askConfirmation } = useDialog();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const isStored = useStoreSelector(selectStoredVehicles).some(({ id }) => id === vehicle.id);
  const isOwn = vehicle.origin === 'own';
  // Deleting the stored edits of a market vehicle resets it.
  const removal = isOwn ? 'delete' : 'reset';

  async function confirmRemoval() {
    const isConfirmed = await askConfirmation({
      title: t(`fleet.${removal}.title`, { name: vehicle.name }),
      message: t(`fleet.${removal}.message`),
      confirmLabel: t(`fleet.${removal}.action`),
      isDestructive: true,
    });
    if (isConfirmed && (await guardWrite(dispatch(deleteVehicle(vehicle.id))))) {
      showToast(t(`fleet.${removal}.done`));
    }
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={vehicle.name}
      actions={[
        {
          title: t('common.edit'),
          icon: Pencil,
          onPress: () => router.navigate(routes.vehicleEditor({ vehicleId: vehicle.id })),
        },
        {
          title: t(isOwn ? 'common.duplicate' : 'fleet.copyToOwn'),
          icon: Copy,
          onPress: () => onCopy(vehicle.id),
        },
        {
          title: t(`fleet.${removal}.action`),
          icon: isOwn ? Trash : RotateCcw,
          isDestructive: true,
          isDisabled: !isStored,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
