import type { StartListening } from '../types';
import { addHistoryCacheListeners } from './addHistoryCacheListeners';
import { addHistoryEvictionListeners } from './addHistoryEvictionListeners';
import { addHistoryPrefetchListener } from './addHistoryPrefetchListener';

/** Keeps the history that is cached on the phone consistent with the server. */
export function addHistoryListeners(startListening: StartListening): void {
  addHistoryCacheListeners(startListening);
  addHistoryEvictionListeners(startListening);
  addHistoryPrefetchListener(startListening);
}
