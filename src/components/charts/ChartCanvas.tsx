import {Canvas, type CanvasProps} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';

/** Skia renders `children` in its own React root, so their errors are forwarded to `ChartBoundary`. */
export function ChartCanvas({
  children,
  ...canvasProps
}: CanvasProps): ReactElement {
  const {showBoundary} = useErrorBoundary();
  return (
    <Canvas {...canvasProps}>
      <ErrorBoundary fallback={null} onError={showBoundary}>
        {children}
      </ErrorBoundary>
    </Canvas>
  );
}
