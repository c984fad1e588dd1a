import { RequestErrorState } from '../components/RequestErrorState';
import { LoadedResult } from '../components/results/LoadedResult';
import { ResultSkeleton } from '../components/results/ResultSkeleton';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import { useOperation } from '../hooks/useOperation';
import type { StackScreenProps } from '../types/navigation';

export function ResultScreen({ route }: StackScreenProps<'Result'>) {
  const { operationId, isNew = false } = route.params;
  const { operation, error, refetch } = useOperation(operationId);

  if (operation) {
    return (
      <LoadedResult
        key={operationId}
        operation={operation}
        isNew={isNew}
        hasLoadError={error !== undefined}
        onRetry={refetch}
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Result" />}>
      <ScrollContent>
        {error ? <RequestErrorState error={error} onRetry={refetch} /> : <ResultSkeleton />}
      </ScrollContent>
    </Screen>
  );
}
