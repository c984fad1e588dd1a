import { useMemo, useState } from 'react';
import { toDayRange, toInterval, type DateSelection } from '../services/history/dateRanges';
import type { OperationFilter } from '../services/history/operationFilter';
import type { OperationType } from '../types/api';
import { useDebouncedValue } from './useDebouncedValue';
import { useToday } from './useToday';

export interface FilterInputs {
  searchText: string;
  type?: OperationType;
  dates?: DateSelection;
}

const EMPTY_INPUTS: FilterInputs = { searchText: '' };

export function useHistoryFilter() {
  const [inputs, setInputs] = useState(EMPTY_INPUTS);
  const { searchText, type, dates } = inputs;
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const today = useToday();
  const filter = useMemo(
    (): OperationFilter => ({ type, search, ...(dates && toInterval(toDayRange(dates, today))) }),
    [type, search, dates, today],
  );

  return {
    inputs,
    filter,
    isFiltered: Boolean(type ?? search ?? dates),
    updateInputs: (changes: Partial<FilterInputs>) =>
      setInputs(previous => ({ ...previous, ...changes })),
    clearInputs: () => setInputs(EMPTY_INPUTS),
  };
}
