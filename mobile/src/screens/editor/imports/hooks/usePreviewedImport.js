import { useState } from 'react';
import { useFileImport } from '#hooks/useFileImport';
import { pickFile } from '#services/pickFile';

/**
 * An import of `kind` whose file is previewed as soon as it is chosen. `run(file, digest)` applies a preview. A file of
 * more than `megabytes` fails with the code `tooLarge`, and is not sent.
 */
export function usePreviewedImport(kind, { megabytes, tooLarge }) {
  const { send, progress } = useFileImport(kind);
  const [step, setStep] = useState({});

  async function run(file, previewed) {
    setStep({ file });
    const outcome = file.size > megabytes * 2 ** 20 ? { failure: { code: tooLarge } } : await send(file, {}, previewed);
    setStep({ file, ...outcome });
  }

  async function choose() {
    // Systems disagree on the media types of these files, and would grey some out.
    const file = await pickFile('*/*');
    if (file) void run(file);
  }

  return { ...step, progress, run, choose };
}
