import { translate, type QueryOf } from '@stewardry/contract';
import {
  importRefusal,
  importsApi,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MEDIA_TYPES,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportRefusal,
  type ImportResult,
} from '@stewardry/contract/imports';
import { useState } from 'react';
import { showFailure, useAction, type ApiError, type PickedFile, type Write } from '@/api';
import { FILE_TIMEOUT_MS } from '@/api/downloads';
import { pickFile } from '@/device/files';
import { useLanguage } from '@/stores/preferences';

// Phones and Windows know a CSV file by any of these.
const PICKED_TYPES = [
  MEDIA_TYPES.xlsx,
  MEDIA_TYPES.csv,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export const STEPS = ['file', 'columns', 'preview', 'done'] as const;
export type Step = (typeof STEPS)[number];

/** What the user has said about the file. An empty letter leaves a field out. */
export interface Answers extends Omit<ImportOptions, 'columns' | 'dryRun' | 'again'> {
  letters?: Partial<Record<ImportField, string>>;
}

export interface ImportFlow {
  kind: ImportKind;
  step: Step;
  file: PickedFile | null;
  answers: Answers;
  /** The server's last word on the file. */
  outcome: ImportResult | ImportRefusal | null;
  work: { saving: boolean; uploaded: number } | null;
  pick: () => Promise<void>;
  /** For the same file once it is mended: the answers given so far still hold. */
  pickCorrected: () => Promise<void>;
  /** Notes answers for the next check. */
  answer: (answers: Answers) => void;
  /** Shows a step, after having the file read again if there are new answers. */
  recheck: (then: Step, answers?: Answers) => void;
  goToStep: (step: Step) => void;
  save: (again: boolean) => void;
}

type Run = typeof importsApi.run;

function queryOf({ letters = {}, ...options }: Answers): QueryOf<Run> {
  const columns = Object.entries(letters).map((pair) => pair.join(':'));
  return { ...options, columns: columns.join() || undefined };
}

function refusedWith(message: string): ImportRefusal {
  return {
    problems: [{ row: null, column: null, message }],
    problemCount: 1,
    notes: [],
    layout: null,
  };
}

/** One import, from picking the file to saving it. The server keeps nothing between the steps. */
export function useImport(kind: ImportKind): ImportFlow {
  const language = useLanguage();
  const [wantedStep, goToStep] = useState<Step>('file');
  const [file, setFile] = useState<PickedFile | null>(null);
  const [answers, setAnswers] = useState<Answers>({});
  const [outcome, setOutcome] = useState<ImportFlow['outcome']>(null);
  const [outcomeIsCurrent, setOutcomeIsCurrent] = useState(false);
  const [uploaded, setUploaded] = useState(0);

  const hear = (heard: ImportResult | ImportRefusal): void => {
    setOutcome(heard);
    setOutcomeIsCurrent(true);
  };
  const onRefused = ({ reply }: ApiError): boolean => {
    const refusal = importRefusal.safeParse(reply).data;
    if (refusal) hear(refusal);
    else setOutcomeIsCurrent(false);
    return refusal !== undefined;
  };
  const trial = useAction(importsApi.run, { onRefused, onSaved: hear });
  const saving = useAction(importsApi.run, {
    onRefused,
    onSaved(result) {
      hear(result);
      goToStep('done');
    },
  });

  const upload = (sent: PickedFile, query: QueryOf<Run>): Write<Run> => {
    setUploaded(0);
    return {
      params: { kind },
      query,
      file: sent,
      timeoutMs: FILE_TIMEOUT_MS,
      onUploadProgress: setUploaded,
    };
  };
  const replaceAnswers = (given: Answers): void => {
    setAnswers(given);
    setOutcomeIsCurrent(false);
  };
  const check = (sent: PickedFile, given: Answers): void => {
    replaceAnswers(given);
    trial.run(upload(sent, { ...queryOf(given), dryRun: true }));
  };

  async function pick(kept: Answers): Promise<void> {
    const picked = await pickFile(PICKED_TYPES).catch((error: unknown) =>
      showFailure(error, () => void pick(kept)),
    );
    if (!picked) return;
    setFile(picked);
    if (picked.size > MAX_IMPORT_BYTES) {
      return hear(
        refusedWith(translate(language, 'imports.fileTooLarge', { limit: MAX_IMPORT_MEGABYTES })),
      );
    }
    setOutcome(null);
    goToStep('columns');
    check(picked, kept);
  }

  // A preview is shown only of the very file and answers that would be saved.
  const reachedStep = wantedStep === 'preview' && !outcomeIsCurrent ? 'columns' : wantedStep;
  return {
    kind,
    step: outcome?.layout ? reachedStep : 'file',
    file,
    answers,
    outcome,
    work: trial.pending || saving.pending ? { saving: saving.pending, uploaded } : null,
    pick: () => pick({}),
    pickCorrected: () => pick(answers),
    goToStep,
    answer: (given) => replaceAnswers({ ...answers, ...given }),
    recheck(then, given) {
      goToStep(then);
      if (file && (given || !outcomeIsCurrent)) check(file, { ...answers, ...given });
    },
    save(again) {
      if (file) saving.run(upload(file, { ...queryOf(answers), again }));
    },
  };
}
