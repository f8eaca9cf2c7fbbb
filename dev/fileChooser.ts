import { toCalendarDate } from '../src/domain/calendarDate';
import { createSampleStatement } from './sampleStatement';

interface ChosenFile {
  fileName: string;
  bytes: Uint8Array;
}

/** Stands in for the system's document picker. Resolves with null when it is cancelled. */
export function showFileChooser(): Promise<ChosenFile | null> {
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'font: 15px system-ui; border: 0; border-radius: 12px; padding: 20px';
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; gap: 14px">
      <strong>File chooser stand-in</strong>
      <input type="file" aria-label="File" />
      <button value="sample">Use the sample statement</button>
      <button value="cancel">Cancel</button>
    </form>`;
  const input = dialog.querySelector('input');
  input?.addEventListener('change', () => dialog.close('file'));
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(readChoice(dialog.returnValue, input?.files?.[0]));
    });
  });
}

async function readChoice(choice: string, file: File | undefined): Promise<ChosenFile | null> {
  if (choice === 'sample') {
    const text = createSampleStatement(toCalendarDate(new Date()));
    return { fileName: 'transaction_history.csv', bytes: new TextEncoder().encode(text) };
  }
  return file ? { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
