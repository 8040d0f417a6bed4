import { useHasPainted } from '../hooks/useHasPainted';

/** Renders its children after the screen's first frame, so that they do not delay its opening. */
export function AfterFirstPaint({ children }) {
  return useHasPainted() ? children : null;
}
