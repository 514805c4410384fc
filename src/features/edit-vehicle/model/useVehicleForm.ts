import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { vehicleFormSchema, type VehicleFormValues } from './vehicleForm';
import { keepInRange } from './vehiclePreview';
import {
  createAxlePreset,
  VEHICLE_PROBLEMS,
  VEHICLE_RANGES,
  type Vehicle,
} from '../../../entities/vehicle';

/** The usual distance between the axles of a tandem. */
const TANDEM_SPACING_MM = 1310;
const AS_USER_CHANGE = { shouldDirty: true };

/** The vehicle editor's state. Estimated axles follow the kind, length and payload. */
export function useVehicleForm(defaultValues: VehicleFormValues) {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm<
    VehicleFormValues,
    unknown,
    Vehicle
  >({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control, compute: (current: VehicleFormValues) => current });
  const axleArray = useFieldArray({ control, name: 'axles' });

  /** One field's change can resolve another field's error. */
  function revalidateForm() {
    if (isSubmitted) void trigger();
  }

  function updateEstimatedAxles() {
    const { kind, hasEstimatedAxles, ...figures } = getValues();
    const innerLMm = keepInRange(figures.innerLMm, VEHICLE_RANGES.dimensionMm);
    const payloadKg = keepInRange(figures.payloadKg, VEHICLE_RANGES.payloadKg);
    if (hasEstimatedAxles && innerLMm !== null && payloadKg !== null) {
      const preset = createAxlePreset({ kind, innerLMm, payloadKg });
      axleArray.replace(preset.axles);
      setValue('kingpinPosMm', preset.kingpinPosMm, AS_USER_CHANGE);
    }
    revalidateForm();
  }

  function confirmAxles() {
    setValue('hasEstimatedAxles', false, AS_USER_CHANGE);
    revalidateForm();
  }

  function resetAxles() {
    setValue('hasEstimatedAxles', true, AS_USER_CHANGE);
    updateEstimatedAxles();
  }

  function addAxle() {
    const lastAxle = getValues('axles').at(-1);
    axleArray.append(
      lastAxle
        ? { ...lastAxle, posMm: (lastAxle.posMm ?? 0) + TANDEM_SPACING_MM }
        : { posMm: null, maxKg: null, emptyKg: null },
      { shouldFocus: false },
    );
    confirmAxles();
  }

  function removeAxle(index: number) {
    axleArray.remove(index);
    confirmAxles();
  }

  function changeKind(kind: Vehicle['kind']) {
    setValue('kind', kind, AS_USER_CHANGE);
    updateEstimatedAxles();
  }

  function confirmCost() {
    setValue('hasEstimatedCost', false, AS_USER_CHANGE);
    revalidateForm();
  }

  function translateIssue(message: string): string {
    const problem = VEHICLE_PROBLEMS.find((candidate) => candidate === message);
    return problem ? t(`fleet.problems.${problem}`) : message;
  }

  return {
    control,
    values,
    errors,
    isDirty,
    axleKeys: axleArray.fields.map((field) => field.id),
    /** Shared by the form's number fields. */
    fieldProps: { control, translateIssue, onEdited: revalidateForm },
    handleSubmit,
    changeKind,
    confirmCost,
    updateEstimatedAxles,
    confirmAxles,
    resetAxles,
    addAxle,
    removeAxle,
  };
}

export type VehicleForm = ReturnType<typeof useVehicleForm>;
