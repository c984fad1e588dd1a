import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../config/theme';
import { useAccount } from '../../hooks/useAccount';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import {
  describeOperation,
  formatSpokenOutcome,
  OPERATION_LABELS,
} from '../../services/results/describeOperation';
import type { Operation } from '../../types/api';
import { formatTime } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { CachedImage } from '../CachedImage';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

const PLACEHOLDER_ICONS: Record<Operation['status'], IconName> = {
  done: 'image-off',
  failed: 'triangle-alert',
  pending: 'hourglass',
};

interface OperationRowProps {
  operation: Operation;
  /** Printed before the time, in a list that has no day headings. */
  dayLabel?: string;
}

export const OperationRow = memo(function OperationRow({ operation, dayLabel }: OperationRowProps) {
  const navigation = useStackNavigation();
  const { thresholds } = useAccount();
  const description = describeOperation(operation, { thresholds });
  const {
    id,
    type,
    status,
    createdAt,
    inputImageRefs: [imageRef],
  } = operation;
  const subtitle = [OPERATION_LABELS[type], dayLabel, formatTime(createdAt)]
    .filter(Boolean)
    .join(' · ');
  const isDone = status === 'done';

  return (
    <ListRow
      label={`${formatSpokenOutcome(operation, description)}, ${subtitle}`}
      title={description.outcome}
      subtitle={subtitle}
      leading={
        imageRef ? (
          <CachedImage imageRef={imageRef} variant="thumbnail" style={styles.thumbnail} />
        ) : (
          <View style={styles.thumbnail}>
            <Icon name={PLACEHOLDER_ICONS[status]} tone={isDone ? 'tertiary' : 'primary'} />
          </View>
        )
      }
      trailing={
        <AppText
          variant={isDone ? 'bodyStrong' : 'detail'}
          tone={isDone ? 'primary' : 'secondary'}
          isTabular
        >
          {description.confidenceLabel}
        </AppText>
      }
      onPress={() => navigation.navigate('Result', { operationId: id })}
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.control,
  },
});
