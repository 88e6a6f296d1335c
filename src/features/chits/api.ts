import { infiniteQueryOptions, queryOptions, skipToken } from '@tanstack/react-query';
import {
  assignChitTickets,
  type ChitAuctionCorrection,
  type ChitAuctionCreate,
  type ChitBid,
  type ChitTerms,
  type ChitTransfer,
  type ChitUpdate,
  correctChitAuction,
  createChit,
  discardChit,
  finishChit,
  getChit,
  getChitTicket,
  listChits,
  previewChit,
  previewChitAuction,
  readData,
  recordChitAuction,
  startChit,
  transferChitTicket,
  updateChit,
} from '../../api';
import { cursorPaging, type Resource, useOnlineAction } from '../../sync';
import { LEDGER_RESOURCES } from '../dues';

const READ_RESOURCES: Resource[] = ['chit', ...LEDGER_RESOURCES];
const CHANGED_RESOURCES: Resource[] = ['chit', 'due'];

export const getChitsQuery = (orgId: string) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'chits'],
    queryFn: ({ pageParam }) => readData(listChits({ path: { orgId }, query: { cursor: pageParam } })),
    meta: { resources: ['chit'] },
  });

export const getChitQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'chit', id],
    queryFn: () => readData(getChit({ path: { orgId, id } })),
    meta: { resources: READ_RESOURCES },
  });

export const getTicketQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'chitTicket', id],
    queryFn: () => readData(getChitTicket({ path: { orgId, id } })),
    meta: { resources: READ_RESOURCES },
  });

/** Disabled while `body` is undefined. */
export const getTermsPreviewQuery = (orgId: string, body: ChitTerms | undefined) =>
  queryOptions({
    queryKey: [orgId, 'chitPreview', body],
    queryFn: body ? () => readData(previewChit({ path: { orgId }, body })) : skipToken,
    meta: { resources: [], isTransient: true },
  });

/** Disabled while `body` is undefined. */
export const getAuctionPreviewQuery = (orgId: string, id: string, body: ChitBid | undefined) =>
  queryOptions({
    queryKey: [orgId, 'chitAuctionPreview', id, body],
    queryFn: body ? () => readData(previewChitAuction({ path: { orgId, id }, body })) : skipToken,
    // The result depends on the remainder of the previous auction, which a correction changes.
    gcTime: 0,
    meta: { resources: [], isTransient: true },
  });

export const useSaveChit = (orgId: string, id: string, isNew: boolean) =>
  useOnlineAction(['chit'], (body: ChitUpdate) =>
    isNew
      ? readData(createChit({ path: { orgId }, body: { ...body, id } }))
      : readData(updateChit({ path: { orgId, id }, body })),
  );

export const useAssignTickets = (orgId: string, id: string) =>
  useOnlineAction(['chit'], (holderUserIds: string[]) =>
    readData(assignChitTickets({ path: { orgId, id }, body: { holderUserIds } })),
  );

export const useDiscardChit = (orgId: string) =>
  useOnlineAction(['chit'], (id: string) => readData(discardChit({ path: { orgId, id } })));

export const useStartChit = (orgId: string, id: string) =>
  useOnlineAction(CHANGED_RESOURCES, (version: number) =>
    readData(startChit({ path: { orgId, id }, body: { version } })),
  );

export const useFinishChit = (orgId: string) =>
  useOnlineAction(['chit'], (id: string) => readData(finishChit({ path: { orgId, id } })));

export const useRecordAuction = (orgId: string, id: string) =>
  useOnlineAction(CHANGED_RESOURCES, (body: ChitAuctionCreate) =>
    readData(recordChitAuction({ path: { orgId, id }, body })),
  );

export const useCorrectAuction = (orgId: string) =>
  useOnlineAction(CHANGED_RESOURCES, ({ auctionId, body }: { auctionId: string; body: ChitAuctionCorrection }) =>
    readData(correctChitAuction({ path: { orgId, id: auctionId }, body })),
  );

export const useTransferTicket = (orgId: string, id: string) =>
  useOnlineAction(CHANGED_RESOURCES, (body: ChitTransfer) =>
    readData(transferChitTicket({ path: { orgId, id }, body })),
  );
