import { createStore } from 'zustand';
import { AppError } from '../../../lib/AppError';
import { getNow } from '../../../lib/serverClock';
import type { Services } from '../../../services';
import type { LocalImage } from '../../../services/checkImage';
import { loadRecords } from '../../../services/loadRecords';
import { type StoredImage, storeImage } from '../../../services/storeImage';
import type { PaymentFormValues } from '../upload/paymentForm';
import type { Screenshot } from '../upload/useScreenshot';

const KEY_PREFIX = 'paymentDraft:';
const FORMAT_VERSION = 1;

export interface PaymentDraft extends Pick<Screenshot, 'receipt' | 'ocrRaw'> {
  formatVersion: typeof FORMAT_VERSION;
  /** The id of the payment that it becomes. */
  id: string;
  /** Null for an image that was shared while no user was signed in. */
  userId: string | null;
  /** Null for a shared image whose organization is not chosen yet. */
  orgId: string | null;
  values: Partial<PaymentFormValues>;
  image: StoredImage | null;
  savedAt: string;
}

export type DraftContent = Omit<PaymentDraft, 'formatVersion' | 'image' | 'savedAt'> & { image: LocalImage | null };

/** The unsubmitted payments on this phone, of every user. */
export class DraftStore {
  readonly store = createStore(() => ({ drafts: [] as PaymentDraft[] }));

  /** Every write waits for it, so that loading cannot undo one. */
  private readonly loading: Promise<void>;

  constructor(private readonly services: Pick<Services, 'crashReporter' | 'files' | 'keyValueStorage'>) {
    this.loading = this.loadDrafts().catch(services.crashReporter.reportError);
  }

  /** Replaces the draft with the same id. The old image is removed only after the new draft is stored. */
  async saveDraft({ image, ...content }: DraftContent): Promise<void> {
    try {
      const storedImage = image && (await storeImage(this.services.files, image));
      const replacedDraft = await this.findDraft(content.id);
      await this.writeDraft({
        ...content,
        formatVersion: FORMAT_VERSION,
        image: storedImage,
        savedAt: getNow().toISOString(),
      });
      await this.removeImage(replacedDraft);
    } catch (error) {
      throw new AppError('storage_failed', `Draft ${content.id} was not stored: ${String(error)}`);
    }
  }

  assignDraft(draft: PaymentDraft, userId: string, orgId: string): Promise<void> {
    return this.writeDraft({ ...draft, userId, orgId });
  }

  /** Does nothing if there is no such draft. */
  async deleteDraft(id: string): Promise<void> {
    const draft = await this.findDraft(id);
    if (draft) {
      await this.services.keyValueStorage.removeItem(KEY_PREFIX + id);
      this.store.setState(({ drafts }) => ({ drafts: drafts.filter(other => other.id !== id) }));
      await this.removeImage(draft);
    }
  }

  private async loadDrafts(): Promise<void> {
    this.store.setState({ drafts: await loadRecords<PaymentDraft>(this.services.keyValueStorage, KEY_PREFIX) });
  }

  private async findDraft(id: string): Promise<PaymentDraft | undefined> {
    await this.loading;
    return this.store.getState().drafts.find(draft => draft.id === id);
  }

  private async writeDraft(draft: PaymentDraft): Promise<void> {
    await this.services.keyValueStorage.setItem(KEY_PREFIX + draft.id, JSON.stringify(draft));
    this.store.setState(({ drafts }) => ({ drafts: [...drafts.filter(({ id }) => id !== draft.id), draft] }));
  }

  private async removeImage(draft: PaymentDraft | undefined): Promise<void> {
    if (draft?.image) {
      await this.services.files
        .removeFile('durable', draft.image.fileName)
        .catch(this.services.crashReporter.reportError);
    }
  }
}
