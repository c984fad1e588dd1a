import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { FilterInputs } from '../../hooks/useHistoryFilter';
import { formatDateSelection } from '../../services/history/dateRanges';
import { OPERATION_LABELS } from '../../services/results/describeOperation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FilterChip } from '../FilterChip';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { DateRangeSheet } from './DateRangeSheet';

const TYPE_OPTIONS = [undefined, 'verify', 'recognize', 'analyze', 'liveness', 'wink'] as const;

interface HistoryFiltersProps {
  inputs: FilterInputs;
  onChange(changes: Partial<FilterInputs>): void;
}

export function HistoryFilters({ inputs, onChange }: HistoryFiltersProps) {
  const dateSheet = useDisclosure();
  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <SearchField
          value={inputs.searchText}
          onChangeText={searchText => onChange({ searchText })}
          style={styles.fill}
        />
        <IconButton
          icon="calendar"
          label="Date range"
          isPrimary={inputs.dates !== undefined}
          onPress={dateSheet.open}
          style={styles.dateButton}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Type"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {TYPE_OPTIONS.map(type => (
          <FilterChip
            key={type ?? 'all'}
            label={type ? OPERATION_LABELS[type] : 'All'}
            isSelected={type === inputs.type}
            onPress={() => onChange({ type })}
          />
        ))}
      </ScrollView>
      {inputs.dates && (
        <View style={styles.dateRow}>
          <AppText variant="label" tone="secondary" style={styles.fill}>
            {formatDateSelection(inputs.dates)}
          </AppText>
          <Button
            variant="link"
            label="Clear dates"
            onPress={() => onChange({ dates: undefined })}
          />
        </View>
      )}
      <DateRangeSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        selection={inputs.dates}
        onSelect={dates => onChange({ dates })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
  },
  fill: { flex: 1 },
  dateButton: { width: sizes.button, height: sizes.button, borderRadius: radii.row },
});
