import { useTranslation } from 'react-i18next';

import type { MeasuredSize } from '../../../shared/navigation/routes';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Column, Row, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';

const DIMENSIONS = ['lengthMm', 'widthMm', 'heightMm'] as const;
/** Three figures share one row. */
const MAX_READOUT_FONT_SCALE = 1.3;

/** Length, width and height, or dashes while there is no `size`. */
export function SizeReadout({ size }: { size?: MeasuredSize }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLength, formatLengthValue, lengthUnit } = useFormatter();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_READOUT_FONT_SCALE };
  return (
    <Row>
      {DIMENSIONS.map((dimension) => {
        const name = t(`capture.measure.dimensions.${dimension}`);
        const spokenValue = size ? formatLength(size[dimension]) : t('capture.measure.noValue');
        return (
          <Column
            key={dimension}
            isFlexible
            align="center"
            accessible
            aria-label={`${name} ${spokenValue}`}
            style={styles.tile}
          >
            <Text variant="caption" color="textSecondary" {...textProps}>
              {`${name} (${lengthUnit})`}
            </Text>
            <Text variant="title" color={size ? 'text' : 'textSecondary'} isTabular {...textProps}>
              {size ? formatLengthValue(size[dimension]) : '–'}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
}));
