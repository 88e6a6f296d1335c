import type { PaymentDetail, PaymentUpdate, SignedImage } from '../../../api';
import type { Files } from '../../../services';
import type { LocalImage } from '../../../services/checkImage';
import type { StoredImage } from '../../../services/storeImage';
import { type Correction, getCorrection } from '../../../sync';
import type { PaymentDraft } from '../drafts/DraftStore';
import type { PaymentItem } from '../pendingPayments';
import { type PaymentFormValues, toFormValues } from './paymentForm';
import { NO_SCREENSHOT, type Screenshot } from './useScreenshot';

/** What a payment form opens with, and what its Submit does. */
export interface FormSource {
  /** One id for the life of the form and of its draft, so that no repeat of Submit can make a second payment. */
  paymentId: string;
  values: PaymentFormValues;
  screenshot: Screenshot;
  /** A durable file that becomes `screenshot.image`. */
  imageFile?: StoredImage | null;
  storedImage?: SignedImage | null;
  /** The state of the payment that the editor saw. With it, Submit edits the payment instead of creating it. */
  editBase?: Pick<PaymentUpdate, 'status' | 'version' | 'updatedAt'>;
  rejectionReason?: string | null;
  /** The refused Outbox item that Submit replaces. */
  failedItem?: PaymentItem;
  /** Covers `failedItem` and the edits that are queued behind it. The form opens with the last one's values. */
  correction?: Correction;
  isDraft?: boolean;
}

export function createDraftSource(draft: PaymentDraft, emptyValues: PaymentFormValues): FormSource {
  return {
    paymentId: draft.id,
    values: { ...emptyValues, ...draft.values },
    screenshot: { ...NO_SCREENSHOT, receipt: draft.receipt, ocrRaw: draft.ocrRaw },
    imageFile: draft.image,
    isDraft: true,
  };
}

export function createPaymentSource(payment: PaymentDetail, timeZone: string): FormSource {
  const { status, version, updatedAt } = payment;
  return {
    paymentId: payment.id,
    values: toFormValues(payment, payment.memberUserId, timeZone),
    screenshot: { ...NO_SCREENSHOT, storedImageKey: payment.imageKey, ocrRaw: payment.ocrRaw },
    storedImage: payment.image,
    editBase: { status, version, updatedAt },
    rejectionReason: status === 'rejected' ? payment.reason : null,
  };
}

/** A refused item is replaced. Any other may be on the server already, so an edit is queued after it. */
export function createItemSource(
  item: PaymentItem,
  payment: PaymentDetail | undefined,
  timeZone: string,
  laterItems: PaymentItem[] = [],
): FormSource {
  const { body } = item.payload;
  const latestItem = laterItems.at(-1) ?? item;
  const source: FormSource = {
    paymentId: item.recordId,
    values: toFormValues(latestItem.payload.body, item.userId, timeZone),
    screenshot: { ...NO_SCREENSHOT, ocrRaw: latestItem.payload.body.ocrRaw },
    imageFile: latestItem.image ?? item.image,
    correction: getCorrection([item, ...laterItems]),
    failedItem: item.isFailed ? item : undefined,
  };
  if (!('updatedAt' in body)) {
    return item.isFailed ? source : { ...source, editBase: { status: 'submitted', updatedAt: item.createdAt } };
  }
  // A refused edit may have lost to a change on the server, which its correction must build on.
  const current = item.isFailed && payment ? createPaymentSource(payment, timeZone) : undefined;
  return {
    ...source,
    screenshot: { ...source.screenshot, storedImageKey: body.imageKey ?? null },
    storedImage: payment?.image,
    editBase: current?.editBase ?? { status: body.status, version: body.version, updatedAt: body.updatedAt },
    rejectionReason: current?.rejectionReason,
  };
}

/** Returns a copy in the cache, because the Outbox may delete its own file while the form is open. */
export async function openImageFile(files: Files, { fileName, mimeType }: StoredImage): Promise<LocalImage | null> {
  const uri = await files.findFile('durable', fileName);
  return uri ? { uri: await files.copyFile(uri, 'cache', fileName), mimeType } : null;
}
