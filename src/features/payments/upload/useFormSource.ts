import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { DueSummary } from '../../../api';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { getBlockedItems, usePendingWrites } from '../../../sync';
import { type QueryState, toAmountText, useFormat } from '../../../ui';
import { getDueQuery } from '../../dues';
import { createPaymentOperation, getPaymentQuery, updatePaymentOperation } from '../api';
import { usePaymentDrafts } from '../drafts/usePaymentDrafts';
import type { PaymentItem } from '../pendingPayments';
import { createDraftSource, createItemSource, createPaymentSource, type FormSource, openImageFile } from './formSource';
import { createEmptyValues, type PaymentFormValues } from './paymentForm';
import { NO_SCREENSHOT } from './useScreenshot';

type Params = NonNullable<ReactNavigation.RootParamList['UploadPayment']>;

interface LoadedSource {
  /** Null while it loads. It never changes afterwards, so a refetch cannot overwrite what the user types. */
  source: FormSource | null;
  /** The request that the form waits for. */
  query: QueryState;
  /** The draft or the Outbox item no longer exists. */
  isMissing: boolean;
}

export function useFormSource(params: Params): LoadedSource {
  const { orgId, userId } = useActiveMembership();
  const { timeZone, getToday } = useFormat();
  const draft = usePaymentDrafts().find(({ id }) => id === params.draftId);
  const [item, ...laterItems] = useEditedItems(params);
  const paymentId = item?.recordId ?? params.paymentId;
  const isStored = item ? item.op === updatePaymentOperation.name : paymentId !== undefined;
  const paymentQuery = useQuery({ ...getPaymentQuery(orgId, paymentId ?? ''), enabled: isStored });
  const dueQuery = useQuery({ ...getDueQuery(orgId, params.payoutDueId ?? ''), enabled: Boolean(params.payoutDueId) });
  const isMissing = Boolean((params.draftId && !draft) || (params.failedItemId && !item));

  function resolveSource(): FormSource | undefined {
    if (isMissing || (item?.isFailed && paymentQuery.isFetching) || (params.payoutDueId && !dueQuery.data)) {
      return undefined;
    }
    if (draft) {
      return createDraftSource(draft, createEmptyValues(userId));
    }
    if (item) {
      return createItemSource(item, paymentQuery.data, timeZone, laterItems);
    }
    if (paymentId) {
      return paymentQuery.data && createPaymentSource(paymentQuery.data, timeZone);
    }
    const values = createNewValues(params, dueQuery.data, userId, getToday());
    return { paymentId: createUuid(), values, screenshot: { ...NO_SCREENSHOT, image: params.image ?? null } };
  }

  const [source, setSource] = useState(resolveSource);
  const resolvedSource = source ?? resolveSource();
  if (resolvedSource !== source) {
    setSource(resolvedSource);
  }
  return {
    source: useWithImageFile(source),
    query: params.payoutDueId ? dueQuery : paymentQuery,
    isMissing: isMissing && !source,
  };
}

/** The payment's refused item followed by those that it holds back, or else its latest item. */
function useEditedItems({ failedItemId, paymentId }: Params): PaymentItem[] {
  const { orgId } = useActiveMembership();
  const allItems = [
    ...usePendingWrites(createPaymentOperation, orgId),
    ...usePendingWrites(updatePaymentOperation, orgId),
  ];
  const recordId = allItems.find(item => item.id === failedItemId)?.recordId ?? paymentId;
  const items = allItems.filter(item => item.recordId === recordId);
  const blockedItems = getBlockedItems(items);
  return blockedItems.length > 0 ? blockedItems : items.slice(-1);
}

function useWithImageFile(source: FormSource | undefined): FormSource | null {
  const { files } = useServices();
  const [loadedSource, setLoadedSource] = useState<FormSource | null>(null);
  useEffect(() => {
    if (source?.imageFile) {
      // Without its file the form still opens, and asks for the screenshot again.
      void openImageFile(files, source.imageFile)
        .catch(() => null)
        .then(image => setLoadedSource({ ...source, screenshot: { ...source.screenshot, image } }));
    }
  }, [files, source]);
  return source && !source.imageFile ? source : loadedSource;
}

function createNewValues(
  params: Params,
  due: DueSummary | undefined,
  userId: string,
  today: string,
): PaymentFormValues {
  const memberUserId = due?.creditorUserId ?? params.memberUserId ?? userId;
  const method = params.method ?? (due || memberUserId !== userId ? 'cash' : 'upi');
  return {
    ...createEmptyValues(memberUserId),
    amount: toAmountText(due?.openPaise ?? params.amountPaise),
    direction: due ? 'from_org' : (params.direction ?? (params.counterpartyUserId ? 'to_member' : 'to_org')),
    counterpartyUserId: params.counterpartyUserId ?? '',
    dueId: due?.id ?? '',
    method,
    paidOn: method === 'cash' ? today : '',
    allocationTargets: params.targetId ? [params.targetId] : [],
  };
}
