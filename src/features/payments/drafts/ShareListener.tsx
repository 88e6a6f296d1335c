import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import { type ReactElement, useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { create, useStore } from 'zustand';
import { type Services, useServices } from '../../../services';
import { checkImage } from '../../../services/checkImage';
import { ActiveMembershipContext, selectOrganization, useActiveMembership, useSession } from '../../../session';
import { useToast } from '../../../ui';
import { membershipsQuery } from '../../organizations';
import type { PaymentDraft } from './DraftStore';
import { ShareGroupSheet } from './ShareGroupSheet';
import { getDraftStore, useDraftStore } from './usePaymentDrafts';

/** Outlives the listener, which remounts when the user signs in or opens another organization. */
const useShareState = create(() => ({ chosenOrgId: null as string | null, error: null as unknown }));

/** Stores each shared image at once, as a draft with no organization. It subscribes once and never unsubscribes. */
const startReceivingShares = memoize((services: Services): void => {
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

export function ShareListener(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const userId = useSession(state => state.userId);
  const hasMembership = useContext(ActiveMembershipContext) !== null;
  const error = useShareState(state => state.error);
  const share = useStore(useDraftStore().store, ({ drafts }) =>
    drafts.find(draft => draft.orgId === null && (draft.userId === null || draft.userId === userId)),
  );

  useEffect(() => startReceivingShares(services), [services]);

  useEffect(() => {
    if (error) {
      toast.showError(error);
      useShareState.setState({ error: null });
    }
  }, [error, toast]);

  const announceWaitingShare = useEffectEvent(() =>
    toast.showSuccess(t(userId ? 'payments.share.openGroup' : 'payments.share.logIn')),
  );
  useEffect(() => {
    if (share && !hasMembership) {
      announceWaitingShare();
    }
  }, [share, hasMembership]);

  return share && hasMembership ? <ShareDestination key={share.id} share={share} /> : null;
}

/** Opens the share in the active organization, after asking if the user has several. */
function ShareDestination({ share }: { share: PaymentDraft }): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const draftStore = useDraftStore();
  const toast = useToast();
  const { userId, orgId } = useActiveMembership();
  const memberships = useQuery(membershipsQuery).data?.filter(({ status }) => status === 'active') ?? [];
  const isChosen = useShareState(state => state.chosenOrgId === orgId) || memberships.length === 1;

  useEffect(() => {
    if (isChosen) {
      // Pushed, so that a payment form that is already open keeps its values.
      const openForm = StackActions.push('UploadPayment', { draftId: share.id });
      draftStore.assignDraft(share, userId, orgId).then(() => navigation.dispatch(openForm), toast.showError);
    }
  }, [isChosen, draftStore, navigation, toast, share, userId, orgId]);

  return isChosen ? null : (
    <ShareGroupSheet
      memberships={memberships}
      onSelect={chosenOrgId => {
        useShareState.setState({ chosenOrgId });
        void selectOrganization(services, chosenOrgId);
      }}
      onDiscard={() => draftStore.deleteDraft(share.id)}
    />
  );
}
