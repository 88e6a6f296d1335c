import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../services';
import { ActiveMembershipContext, selectOrganization, useActiveMembership, useSession } from '../../../session';
import { useToast } from '../../../ui';
import { membershipsQuery } from '../../organizations';
import type { PaymentDraft } from './DraftStore';
import { ShareGroupSheet } from './ShareGroupSheet';
import { startReceivingShares, useShareState } from './shareReceiver';
import { useDraftStore } from './usePaymentDrafts';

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
