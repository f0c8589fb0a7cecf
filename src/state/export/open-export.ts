import { ExportForm, type ExportApp } from './export-form';
import { ExportRun } from './export-run';

/** One visit to the Export sheet. */
export interface Export {
  readonly form: ExportForm;
  readonly run: ExportRun;
  readonly close: () => void;
}

export async function openExport(app: ExportApp, given: readonly string[]): Promise<Export> {
  const ids = [...new Set(given)];
  const [form, run] = [new ExportForm(app), new ExportRun(app, ids)];
  await form.load(ids);
  const close = (): void => {
    form.close();
    void run.close();
  };
  return { form, run, close };
}
