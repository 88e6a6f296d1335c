import { queryOptions } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import { v4 as createUuid } from 'uuid';
import {
  confirmCredit,
  type CreditRecording,
  type MatchOutcome,
  matchStatement,
  type ParsedCredit,
  parseStatement,
  type PaymentVersion,
  readData,
  recordCredit,
  type StatementCredit,
  toUploadOptions,
  verifyMatches,
} from '../../api';
import { type PickedFile, useServices } from '../../services';
import { useActiveMembership } from '../../session';
import { useOnlineAction } from '../../sync';

// A quarter of the server's limit, so that a request ends well within the client's timeout.
const VERIFICATION_BATCH_SIZE = 500;

/** Lives only in the screen's state. `id` names this reading of a file. */
export interface Statement {
  id: string;
  credits: ParsedCredit[];
}

export function useParseStatement(onProgress: (fraction: number) => void) {
  const { orgId } = useActiveMembership();
  const { files } = useServices();
  return useOnlineAction([], async (file: PickedFile): Promise<Statement> => {
    const options = await toUploadOptions(files, file, onProgress);
    return { id: createUuid(), ...(await readData(parseStatement({ path: { orgId }, ...options }))) };
  });
}

/** Never stored on the phone, and dropped from memory with its screen. */
export function getReportQuery(orgId: string, statement: Statement) {
  return queryOptions({
    queryKey: [orgId, 'bankMatching', statement.id],
    queryFn: ({ signal }) =>
      readData(matchStatement({ path: { orgId }, body: { credits: listCredits(statement) }, signal })),
    gcTime: 0,
    meta: { resources: ['payment', 'cash_entry'], isTransient: true },
  });
}

/** Resolves with one item per payment. An `outcome` other than `verified` is the error code of a skipped payment. */
export function useVerifyMatches(statement: Statement) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment', 'due'], async (payments: PaymentVersion[]) => {
    const items: MatchOutcome[] = [];
    for (const batch of chunk(payments, VERIFICATION_BATCH_SIZE)) {
      const body = { credits: listCredits(statement), payments: batch.map(({ id, version }) => ({ id, version })) };
      items.push(...(await readData(verifyMatches({ path: { orgId }, body }))).items);
    }
    return items;
  });
}

export function useRecordCredit(statement: Statement, creditIndex: number) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment', 'due'], (fields: Omit<CreditRecording, 'credits' | 'creditIndex'>) =>
    readData(recordCredit({ path: { orgId }, body: { ...fields, credits: listCredits(statement), creditIndex } })),
  );
}

export function useConfirmCredit(statement: Statement, creditIndex: number) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment', 'due'], ({ id, version }: PaymentVersion) => {
    const body = { credits: listCredits(statement), creditIndex, payment: { id, version } };
    return readData(confirmCredit({ path: { orgId }, body }));
  });
}

/** Leaves out the narrations, which matching does not need. */
function listCredits({ credits }: Statement): StatementCredit[] {
  return credits.map(({ date, amountPaise, referenceId }) => ({ date, amountPaise, referenceId }));
}
