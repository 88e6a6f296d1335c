import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../session';
import { Button, HeaderBar, Notice, Screen, ScrollContent } from '../../../ui';
import { BaseLogOutDialog } from '../components/LogOutDialog';
import { StepIntro } from '../components/StepIntro';

/** Renders outside the navigator, the query cache and the Outbox, since any of them may be what failed. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSession(state => state.token !== null);
  const [isLoggingOut, setIsLoggingOut] = useState(false);
  // Logging out empties the cache, whose data could make every retry fail.
  const logOutAction = { label: t('auth.logOut'), onPress: () => setIsLoggingOut(true) };
  return (
    <Screen header={<HeaderBar />} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <ScrollContent>
        <StepIntro icon="lifebuoy" title={t('auth.recovery.title')} message={t('auth.recovery.message')} />
        {isSignedIn && <Notice tone="neutral" message={t('auth.recovery.logOutHint')} action={logOutAction} />}
      </ScrollContent>
      {isLoggingOut && <BaseLogOutDialog onLoggedOut={onRetry} onClose={() => setIsLoggingOut(false)} />}
    </Screen>
  );
}
