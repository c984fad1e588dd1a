import { Button } from '../components/Button';
import { ExportProgress } from '../components/history/ExportProgress';
import { HistoryEmptyState } from '../components/history/HistoryEmptyState';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { HistoryList } from '../components/history/HistoryList';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { MAX_COMPACT_FONT_SCALE } from '../config/theme';
import { useExportHistory } from '../hooks/useExportHistory';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import { useOperationList } from '../hooks/useOperationList';

export function HistoryScreen() {
  const { inputs, filter, isFiltered, updateInputs, clearInputs } = useHistoryFilter();
  const list = useOperationList(filter);
  const { exportPdf, isExporting, progress } = useExportHistory(
    filter,
    list.isServerUnavailable ? list.operations : undefined,
  );

  const exportButton = (
    <Button
      isCompact
      variant="secondary"
      icon="file-text"
      label="Export PDF"
      maxFontScale={MAX_COMPACT_FONT_SCALE}
      onPress={exportPdf}
      isLoading={isExporting}
      isDisabled={list.operations.length === 0}
    />
  );

  return (
    <Screen header={<TabHeader title="History" action={exportButton} />}>
      <HistoryFilters inputs={inputs} onChange={updateInputs} />
      {isExporting && progress && <ExportProgress {...progress} />}
      <HistoryList
        // A new filter starts at the top of the list.
        key={JSON.stringify(filter)}
        list={list}
        emptyState={
          <HistoryEmptyState list={list} isFiltered={isFiltered} onClearFilters={clearInputs} />
        }
      />
    </Screen>
  );
}
