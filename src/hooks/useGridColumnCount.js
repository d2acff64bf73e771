import { useIsTextEnlarged } from './useIsTextEnlarged';

export const useGridColumnCount = () => (useIsTextEnlarged() ? 2 : 3);
