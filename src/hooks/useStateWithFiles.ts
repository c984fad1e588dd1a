import { useCallback, useEffect, useRef, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';

/**
 * State that owns temporary files. A file is deleted once `listFiles` no longer returns it, and on
 * unmounting. An update's `newFileUri` is deleted at once unless the next state lists it.
 */
export function useStateWithFiles<State>(
  initialState: State,
  listFiles: (state: State) => string[],
) {
  const { files } = usePlatform();
  const [state, setState] = useState(initialState);
  const latestState = useRef(initialState);

  const updateState = useCallback(
    (getNextState: (state: State) => State, newFileUri?: string) => {
      const ownedUris = listFiles(latestState.current).concat(newFileUri ?? []);
      latestState.current = getNextState(latestState.current);
      setState(latestState.current);
      const retainedUris = listFiles(latestState.current);
      ownedUris
        .filter(uri => !retainedUris.includes(uri))
        .forEach(uri => void files.deleteTemporaryFile(uri));
    },
    [files, listFiles],
  );

  useEffect(() => () => updateState(() => initialState), [updateState, initialState]);

  return [state, updateState] as const;
}
