import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { OPERATION_LABELS } from '../../services/results/describeOperation';
import { FRAME_WIDTH } from '../../services/results/resultPhotos';
import type { ResultBlock, ResultPhoto } from '../../services/results/types';
import type { Operation } from '../../types/api';
import { formatTimestamp } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { MissingPhoto } from './MissingPhoto';
import { ResultBlockView } from './ResultBlockView';

interface ResultCardProps {
  operation: Operation;
  photos: ResultPhoto[];
  blocks: ResultBlock[];
  /** Adds a Retry button to a photo that failed to load. */
  onRetryPhotos?(): void;
  /** Controls between the photos and the metrics. */
  children?: ReactNode;
}

export function ResultCard({
  operation,
  photos,
  blocks,
  onRetryPhotos,
  children,
}: ResultCardProps) {
  return (
    <Card>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <AnnotatedPhoto
              key={index}
              photo={photo}
              renderFallback={status => <MissingPhoto status={status} onRetry={onRetryPhotos} />}
              style={[styles.photo, { width: `${(photo.frameSize.width / FRAME_WIDTH) * 100}%` }]}
            />
          ))}
        </View>
      )}
      {children}
      {blocks.map((block, index) => (
        <ResultBlockView key={index} block={block} />
      ))}
      <View accessible style={styles.footer}>
        <AppText variant="micro" tone="tertiary">
          Likeness · {OPERATION_LABELS[operation.type]}
        </AppText>
        <AppText variant="micro" tone="tertiary">
          {formatTimestamp(operation.createdAt)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  photo: { borderRadius: radii.image },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
