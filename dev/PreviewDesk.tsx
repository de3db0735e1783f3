import {useRef, type ReactNode} from 'react';
import {
  PREVIEW_CONDITIONS,
  type ConditionChange,
  type PreviewCondition,
} from './previewConditions';

/** The app at phone size, beside the switches for simulated device states. */
export function PreviewDesk(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const initialConditions = new URLSearchParams(window.location.search)
    .get('conditions')
    ?.split(',');

  function sendChange(detail: ConditionChange): void {
    frame.current?.contentWindow?.dispatchEvent(
      new CustomEvent('previewcondition', {detail}),
    );
  }

  return (
    <main className="desk">
      <iframe ref={frame} title="Tallylark" src={window.location.href} />
      <aside>
        <h2>Data</h2>
        <a href="/">Sample caseload</a>
        <a href="/?scenario=empty">Fresh install</a>
        <a href="/?fontScale=2">Sample caseload, text at 200%</a>
        <button onClick={() => frame.current?.contentWindow?.location.reload()}>
          Kill and reopen the app
        </button>
        <h2>Simulate</h2>
        {Object.entries(PREVIEW_CONDITIONS).map(([condition, label]) => (
          <label key={condition}>
            <input
              type="checkbox"
              defaultChecked={initialConditions?.includes(condition)}
              onChange={event =>
                sendChange({
                  condition: condition as PreviewCondition,
                  isActive: event.target.checked,
                })
              }
            />{' '}
            {label}
          </label>
        ))}
      </aside>
    </main>
  );
}
