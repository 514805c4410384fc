import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState } from 'react';

import { createAutomation } from './automation';
import { addSample } from './samples/addSample';
import { SAMPLES, type Sample } from './samples/samples';
import { readOutcomes, writeOutcomes } from './stand-ins/outcomeStorage';
import { DEFAULT_OUTCOMES, OUTCOME_OPTIONS, type OutcomeName } from './stand-ins/standInOutcomes';
import { defineStyles, radii, spacing } from '../src/shared/theme';
import {
  Button,
  Column,
  FilterPills,
  Icon,
  Row,
  Sheet,
  Text,
  Touchable,
  useToast,
  useWriteGuard,
} from '../src/shared/ui';
import { useStoreDispatch } from '../src/store/hooks';

const OUTCOME_LABELS: Record<OutcomeName, string> = {
  store: 'Store',
  purchase: 'Purchase result',
  restore: 'Restore result',
  purchaseAtLaunch: 'Purchase found at launch',
  arSupport: 'AR support',
  arScene: 'AR scene',
  cameraPermission: 'Camera permission',
  documentScan: 'Document scan',
};

/** Loads sample data and chooses the outcomes of stand-ins. */
export function DevPanel() {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [outcomes, setOutcomes] = useState(DEFAULT_OUTCOMES);

  useEffect(() => {
    globalThis.stowlineAutomation = createAutomation(dispatch);
    void readOutcomes().then(setOutcomes);
  }, [dispatch]);

  async function loadSample(name: string, sample: Sample) {
    setIsOpen(false);
    if (await guardWrite(dispatch(addSample(sample)))) showToast(`Added “${name}”`);
  }

  function chooseOutcome(name: OutcomeName, value: string) {
    const changedOutcomes = { ...outcomes, [name]: value };
    setOutcomes(changedOutcomes);
    void writeOutcomes(changedOutcomes);
  }

  return (
    <>
      <Touchable label="Developer panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon icon={Wrench} color="onInverse" size={12} />
      </Touchable>
      <Sheet title="Developer panel" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text weight="semibold">Sample data</Text>
        <Row isWrapping>
          {Object.entries(SAMPLES).map(([name, sample]) => (
            <Button
              key={name}
              variant="secondary"
              size="compact"
              label={name}
              onPress={() => loadSample(name, sample)}
            />
          ))}
        </Row>
        {(Object.keys(OUTCOME_OPTIONS) as OutcomeName[]).map((name) => (
          <Column key={name}>
            <Text weight="semibold">{OUTCOME_LABELS[name]}</Text>
            <FilterPills
              label={OUTCOME_LABELS[name]}
              options={OUTCOME_OPTIONS[name].map((value) => ({ value, label: value }))}
              value={outcomes[name]}
              onChange={(value) => chooseOutcome(name, value)}
            />
          </Column>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    paddingVertical: spacing.lg,
    paddingHorizontal: 3,
    borderTopRightRadius: radii.tag,
    borderBottomRightRadius: radii.tag,
    backgroundColor: colors.surfaceInverse,
  },
}));
