import { endOfDay, max, min, startOfDay } from 'date-fns';
import { Fragment, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useToday } from '../../hooks/useToday';
import { usePlatform } from '../../platform/PlatformContext';
import {
  DATE_PRESETS,
  toDayRange,
  type DateSelection,
  type DayRange,
} from '../../services/history/dateRanges';
import { formatDate } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FilterChip } from '../FilterChip';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const BOUNDS = [
  { key: 'firstDay', label: 'From' },
  { key: 'lastDay', label: 'To' },
] as const;

interface DateRangeFormProps {
  /** Undefined selects every date. */
  selection: DateSelection | undefined;
  onSelect(selection: DateSelection | undefined): void;
  onClose(): void;
}

export function DateRangeSheet({ isOpen, ...formProps }: DateRangeFormProps & { isOpen: boolean }) {
  return (
    <BottomSheet title="Date range" isOpen={isOpen} onClose={formProps.onClose}>
      <DateRangeForm {...formProps} />
    </BottomSheet>
  );
}

/** Moves the other bound too when the range would be reversed. */
function setBound(range: DayRange, key: keyof DayRange, day: Date): DayRange {
  return key === 'firstDay'
    ? { firstDay: day, lastDay: max([day, range.lastDay]) }
    : { firstDay: min([day, range.firstDay]), lastDay: day };
}

function DateRangeForm({ selection, onSelect, onClose }: DateRangeFormProps) {
  const { DatePicker } = usePlatform();
  const today = new Date(useToday());
  const [range, setRange] = useState(
    toDayRange(selection ?? { firstDay: today, lastDay: today }, today),
  );
  const [editedKey, setEditedKey] = useState<keyof DayRange>();

  function applySelection(newSelection: DateSelection | undefined) {
    onSelect(newSelection);
    onClose();
  }

  function pickDay(key: keyof DayRange, day: Date) {
    setRange(setBound(range, key, startOfDay(day)));
    // iOS's inline calendar also reports a change of month, so it stays open. Android's has closed.
    if (Platform.OS === 'android') {
      setEditedKey(undefined);
    }
  }

  return (
    <>
      <View role="radiogroup" style={styles.presets}>
        {[undefined, ...DATE_PRESETS].map((preset, index) => (
          <FilterChip
            key={index}
            label={preset?.label ?? 'All dates'}
            isSelected={preset === selection}
            onPress={() => applySelection(preset)}
          />
        ))}
      </View>
      <AppText variant="label" tone="secondary">
        Or choose the days
      </AppText>
      {BOUNDS.map(({ key, label }) => (
        <Fragment key={key}>
          <ListRow
            label={`${label} ${formatDate(range[key])}`}
            title={label}
            trailing={
              <>
                <AppText variant="detail" tone={key === editedKey ? 'primary' : 'secondary'}>
                  {formatDate(range[key])}
                </AppText>
                <Icon
                  name={key === editedKey ? 'chevron-up' : 'chevron-down'}
                  size={18}
                  tone="tertiary"
                />
              </>
            }
            onPress={() => setEditedKey(key === editedKey ? undefined : key)}
          />
          {key === editedKey && (
            <DatePicker
              label={label}
              value={range[key]}
              maximumDate={endOfDay(today)}
              onPick={day => pickDay(key, day)}
              onCancel={() => setEditedKey(undefined)}
            />
          )}
        </Fragment>
      ))}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label="Apply" onPress={() => applySelection(range)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
