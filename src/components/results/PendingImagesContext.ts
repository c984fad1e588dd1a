import { createContext } from 'react';

/** Counts an image as loading until the returned function is called. */
type AddPendingImage = () => () => void;

/** Set inside a view that is captured once its images have loaded. */
export const PendingImagesContext = createContext<AddPendingImage | null>(null);
