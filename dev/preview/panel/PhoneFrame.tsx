import {type ReactElement, useRef} from 'react';
import {createRoot} from 'react-dom/client';

import {formatPreviewQuery, type PreviewOptions} from '../previewOptions';
import {DevPanel} from './DevPanel';
import './panel.css';

/** An iframe gives the app its own window size, and contains its modals. */
function PhoneFrame({options}: {options: PreviewOptions}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const query = formatPreviewQuery({
    insetTop: 47,
    insetBottom: 34,
    ...options,
    frame: false,
  });
  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Tallyjar" src={query} />
      <DevPanel getApi={() => frameRef.current!.contentWindow!.tallyjar} />
    </main>
  );
}

export function renderPhoneFrame(
  rootElement: HTMLElement,
  options: PreviewOptions,
): void {
  createRoot(rootElement).render(<PhoneFrame options={options} />);
}
