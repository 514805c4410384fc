import { useState } from 'react';

/** The state of a sheet about one row of a list. `target` stays set while the sheet slides out. */
export function useSheetTarget<Target>() {
  const [target, setTarget] = useState<Target>();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextTarget: Target) {
    setTarget(nextTarget);
    setIsOpen(true);
  }

  return { target, openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
