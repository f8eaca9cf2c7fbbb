import { useEffect, useReducer, useState, type CSSProperties, type ReactElement } from 'react';

import type { FakeServices } from '../test/fakes/fakeServices';
import { getChoice, setChoice, STAND_IN_OPTIONS, type StandInName } from './standInChoices';

const REFRESH_INTERVAL_MS = 300;

/** Chooses the stand-ins' outcomes and shows what the app handed to them. */
export function StandInPanel({ services }: { services: FakeServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div id="stand-ins">
      {isOpen && <PanelContent services={services} />}
      <button style={styles.toggle} onClick={() => setIsOpen(!isOpen)}>
        Stand-ins
      </button>
    </div>
  );
}

function PanelContent({ services }: { services: FakeServices }): ReactElement {
  const { mail, files, device, reminderScheduler } = services;
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const message = mail.composedMessages.at(-1);
  const downloadExport = (): void => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([files.cachedExport?.jsonText ?? '']));
    link.download = files.cachedExport?.fileName ?? '';
    link.click();
  };

  return (
    <aside style={styles.panel}>
      {(Object.keys(STAND_IN_OPTIONS) as StandInName[]).map((name) => (
        <label key={name} style={styles.choice}>
          {name}
          <select
            aria-label={name}
            value={getChoice(name)}
            onChange={({ target }) => {
              setChoice(name, target.value);
              refresh();
            }}
          >
            {STAND_IN_OPTIONS[name].map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={device.emitForeground}>Return to the foreground</button>
      {files.cachedExport && (
        <button onClick={downloadExport}>Download {files.cachedExport.fileName}</button>
      )}
      <Output
        title="Mail"
        text={message && `To: ${message.recipient}\nSubject: ${message.subject}\n\n${message.body}`}
      />
      <Output title="Clipboard" text={device.clipboardText} />
      <Output title="Shared text" text={device.sharedText} />
      <strong>
        Reminders ({reminderScheduler.scheduledReminders.length}); click one to tap it
      </strong>
      {reminderScheduler.scheduledReminders.map((reminder) => (
        <button key={reminder.notificationId} onClick={() => reminderScheduler.emitTap(reminder)}>
          {reminder.date}: {reminder.title}. {reminder.body}
        </button>
      ))}
    </aside>
  );
}

function Output({ title, text }: { title: string; text?: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <section aria-label={title}>
      <strong>{title}</strong>
      <pre style={{ whiteSpace: 'pre-wrap' }}>{text}</pre>
    </section>
  );
}

const styles = {
  toggle: {
    position: 'fixed',
    top: 0,
    left: '50%',
    translate: '-50%',
    font: '10px system-ui',
    opacity: 0.7,
  },
  panel: {
    position: 'fixed',
    inset: '0 0 0 auto',
    width: 'min(300px, 85vw)',
    padding: '28px 12px',
    display: 'grid',
    alignContent: 'start',
    gap: 8,
    overflowY: 'auto',
    background: 'white',
    font: '13px system-ui',
  },
  choice: { display: 'flex', justifyContent: 'space-between' },
} satisfies Record<string, CSSProperties>;
