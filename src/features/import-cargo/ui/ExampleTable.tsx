import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, spacing } from '../../../shared/theme';
import { Column, ListCard, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';

const COLUMN_FLEXES = [3, 5, 3, 3];
/** The four columns fit a narrow phone up to this text size. */
const MAX_FONT_SCALE = 1.2;

/** A small table that can be imported, in the user's language and units. */
export function ExampleTable() {
  const { t } = useTranslation();
  const { formatLengthValue, formatWeight, lengthUnit } = useFormatter();
  const styles = useStyles();
  const formatSize = (...sidesMm: number[]) => sidesMm.map(formatLengthValue).join('×');
  const rows = [
    [
      t('importCargo.field.name'),
      `${t('importCargo.field.size')} (${lengthUnit})`,
      t('importCargo.field.weight'),
      t('importCargo.field.qty'),
    ],
    [t('importCargo.example.firstName'), formatSize(600, 400, 400), formatWeight(14), '40'],
    [t('importCargo.example.secondName'), formatSize(800, 600, 650), formatWeight(320), '3'],
  ];
  return (
    <Column gap="sm">
      <Text variant="detail" weight="semibold" role="heading">
        {t('importCargo.example.title')}
      </Text>
      <ListCard>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} accessible style={[styles.row, rowIndex === 0 && styles.headerRow]}>
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant="caption"
                weight={rowIndex === 0 ? 'semibold' : 'regular'}
                align={index > 1 ? 'right' : undefined}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={{ flex: COLUMN_FLEXES[index] }}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('importCargo.example.hint')}
      </Text>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  headerRow: { backgroundColor: colors.surfaceSubtle },
}));
