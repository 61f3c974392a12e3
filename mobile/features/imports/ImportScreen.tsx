import { can } from '@stewardry/contract';
import { IMPORT_KINDS, IMPORTS, type ImportKind } from '@stewardry/contract/imports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingPageScreen } from '@/features/home/MissingPageScreen';
import { useOrg } from '@/hooks';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProblemsStep } from './ProblemsStep';
import { ProgressStep } from './ProgressStep';
import { useImport } from './useImport';

function ImportSteps({ kind }: { kind: ImportKind }): ReactNode {
  const flow = useImport(kind);
  const { step, outcome, work } = flow;
  if (step === 'done' && outcome && 'created' in outcome)
    return <DoneStep flow={flow} result={outcome} />;
  if (work) return <ProgressStep flow={flow} {...work} />;
  if (!outcome?.layout) return <FileStep flow={flow} />;
  if (step === 'columns') return <ColumnsStep flow={flow} layout={outcome.layout} />;
  if ('problems' in outcome) return <ProblemsStep flow={flow} refusal={outcome} />;
  return <PreviewStep flow={flow} result={outcome} />;
}

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const { id, role } = useOrg();
  const kind = IMPORT_KINDS.find((known) => known === params.kind);
  if (!kind || !can(role, IMPORTS[kind].permission)) return <MissingPageScreen />;
  return <ImportSteps key={id + kind} kind={kind} />;
}
