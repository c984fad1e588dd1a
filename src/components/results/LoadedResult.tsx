import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useExportResult } from '../../hooks/useExportResult';
import { useVerdictFeedback } from '../../hooks/useVerdictFeedback';
import { hasMeshes, isAnalysis } from '../../services/history/operationContents';
import type { MeshStyle } from '../../services/overlays/types';
import { describeOperation } from '../../services/results/describeOperation';
import { listAllBlocks } from '../../services/results/resultBlocks';
import type { DescriptionOptions } from '../../services/results/types';
import { useServices } from '../../services/ServicesContext';
import type { Operation } from '../../types/api';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { StackHeader } from '../StackHeader';
import { CaptureHost } from './CaptureHost';
import { DeleteOperationButton } from './DeleteOperationButton';
import { FaceStrip } from './FaceStrip';
import { MeshStyleChips } from './MeshStyleChips';
import { RepeatCheckButton } from './RepeatCheckButton';
import { ResultCard } from './ResultCard';

interface LoadedResultProps {
  operation: Operation;
  isNew: boolean;
  /** The request for the whole result failed, so `operation` can lack its meshes. */
  hasLoadError: boolean;
  onRetry(): void;
}

export function LoadedResult({ operation, isNew, hasLoadError, onRetry }: LoadedResultProps) {
  const { thresholds } = useAccount();
  const { imageCache } = useServices();
  const [meshStyle, setMeshStyle] = useState<MeshStyle>('photo');
  const [selectedFaceIndex, setSelectedFaceIndex] = useState(0);
  const exportOptions = { thresholds, meshStyle };
  const { runningFormat, captureRequest, exportPng, exportPdf } = useExportResult(
    operation,
    exportOptions,
  );
  const description = useMemo(
    () => describeOperation(operation, { thresholds, meshStyle, selectedFaceIndex }),
    [operation, thresholds, meshStyle, selectedFaceIndex],
  );
  const { photos, faceSections, blocks } = description;
  const selectedBlocks = faceSections?.[selectedFaceIndex]?.blocks ?? [];
  useVerdictFeedback(operation, description, isNew);

  const header = (
    <StackHeader title="Result" action={<DeleteOperationButton operationId={operation.id} />} />
  );
  const footer = (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="image"
          label="Export PNG"
          onPress={exportPng}
          isLoading={runningFormat === 'png'}
        />
        <Button
          variant="secondary"
          icon="file-text"
          label="Export PDF"
          onPress={exportPdf}
          isLoading={runningFormat === 'pdf'}
        />
      </ButtonRow>
      {isNew && <RepeatCheckButton type={operation.type} />}
    </>
  );

  return (
    <View style={styles.container}>
      {captureRequest && (
        <CaptureHost onReady={captureRequest.onReady}>
          <ExportCard operation={operation} options={exportOptions} />
        </CaptureHost>
      )}
      <Screen header={header} footer={footer}>
        <ScrollContent>
          <ResultCard
            operation={operation}
            photos={photos}
            blocks={[...selectedBlocks, ...blocks]}
            onRetryPhotos={imageCache.clearAllFailures}
          >
            {isAnalysis(operation) && (
              <MeshStyleChips
                value={meshStyle}
                onChange={setMeshStyle}
                isMeshUnavailable={hasLoadError && !hasMeshes(operation)}
                onRetry={onRetry}
              />
            )}
            {faceSections && (
              <FaceStrip
                sections={faceSections}
                selectedIndex={selectedFaceIndex}
                onSelect={setSelectedFaceIndex}
              />
            )}
          </ResultCard>
        </ScrollContent>
      </Screen>
    </View>
  );
}

/** The card with every face and no controls. */
function ExportCard({ operation, options }: { operation: Operation; options: DescriptionOptions }) {
  const description = describeOperation(operation, options);
  return (
    <ResultCard
      operation={operation}
      photos={description.photos}
      blocks={listAllBlocks(description)}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
