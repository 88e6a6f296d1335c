import memoize from 'lodash/memoize';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import type { Services } from '../../../services';
import { checkImage } from '../../../services/checkImage';
import { useSession } from '../../../session';
import { getDraftStore } from './usePaymentDrafts';

/** Outlives the listener, which remounts when the user signs in or opens another organization. */
export const useShareState = create(() => ({ chosenOrgId: null as string | null, error: null as unknown }));

/** Stores each shared image at once, as a draft with no organization. It subscribes once and never unsubscribes. */
export const startReceivingShares = memoize((services: Services): void => {
  async function receiveImage(uri: string): Promise<void> {
    const image = await checkImage(services.files, uri);
    const { userId } = useSession.getState();
    useShareState.setState({ chosenOrgId: null });
    const content = { id: createUuid(), userId, orgId: null, values: {}, image, receipt: null, ocrRaw: null };
    await getDraftStore(services).saveDraft(content);
  }
  services.sharedImages.subscribe(uri => receiveImage(uri).catch(error => useShareState.setState({ error })));
  // Opening an organization after the share, as from the picker that follows login, is the user's choice for it.
  useSession.subscribe((session, previous) => {
    if (session.userId === previous.userId && session.activeOrgId !== previous.activeOrgId) {
      useShareState.setState({ chosenOrgId: session.activeOrgId });
    }
  });
});
