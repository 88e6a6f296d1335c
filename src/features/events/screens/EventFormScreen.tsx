import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { getNow } from '../../../lib/serverClock';
import { useActiveMembership } from '../../../session';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  Header,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  useFormat,
} from '../../../ui';
import { useUpgradeAction } from '../../settings';
import { EventFields } from '../components/EventFields';
import { createEventSchema, type EventFormValues, getEmptyValues, getRepeatValues, toFormValues } from '../eventForm';
import type { ListedEvent } from '../mergeWrites';
import { canEditEvent } from '../permissions';
import { useEvent } from '../useEvents';
import { useContentWrites, useSaveEvent } from '../useSaveEvent';

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>): ReactElement {
  const { timeZone } = useFormat();
  return params?.eventId ? (
    <PrefilledForm eventId={params.eventId} isRepeat={params.isRepeat ?? false} />
  ) : (
    <EventForm defaultValues={getEmptyValues(getNow(), timeZone)} />
  );
}

function PrefilledForm({ eventId, isRepeat }: { eventId: string; isRepeat: boolean }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const { query, now } = useEvent(eventId);
  // `event` lacks a refused edit, which the form must show to correct it.
  const unsyncedContent = useContentWrites(eventId).at(-1)?.payload.body;
  const event = query.data;
  if (!event) {
    return (
      <Screen header={<Header title={t(isRepeat ? 'events.newEvent' : 'events.form.editTitle')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return isRepeat ? (
    <EventForm defaultValues={getRepeatValues(event, now, timeZone)} />
  ) : (
    <EventForm event={event} defaultValues={toFormValues(unsyncedContent ?? event, timeZone)} />
  );
}

interface EventFormProps {
  /** The event to edit. */
  event?: ListedEvent;
  defaultValues: EventFormValues;
}

function EventForm({ event, defaultValues }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useActiveMembership();
  const { timeZone } = useFormat();
  const getUpgradeAction = useUpgradeAction();
  const isRequest = event ? event.status === 'requested' : !membership.isAdmin;
  const isLocked = event !== undefined && !canEditEvent(event, membership);
  const form = useForm({ resolver: zodResolver(createEventSchema(t, timeZone, isRequest)), defaultValues });
  const { submit, isBusy, isSaved, error, eventId } = useSaveEvent(event);
  const isCreated = isSaved && !event;
  const mode = event ? 'edit' : isRequest ? 'request' : 'create';

  useEffect(() => {
    if (isCreated && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('EventDetail', { eventId }));
    }
  }, [isCreated, navigation, eventId]);

  const footer = (
    <>
      {isLocked ? (
        <Notice tone="warning" message={t('events.form.locked')} />
      ) : (
        <ErrorNotice error={error} action={getUpgradeAction(error)} />
      )}
      <Button
        label={t(`events.form.submit.${mode}`)}
        isBusy={isBusy || isSaved}
        isDisabled={isLocked}
        onPress={form.handleSubmit(submit)}
      />
    </>
  );
  const titleKeys = {
    create: 'events.newEvent',
    request: 'events.requestEvent',
    edit: 'events.form.editTitle',
  } as const;
  return (
    <Screen header={<Header title={t(titleKeys[mode])} />} footer={footer}>
      <ScrollContent>
        {mode === 'request' && <Notice tone="info" message={t('events.form.requestHint')} />}
        <EventFields form={form} isRequest={isRequest} />
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty && !isSaved} isSaved={isSaved && !isCreated} />
    </Screen>
  );
}
