import type { ReactNode } from 'react';
import type { useRunCheck } from '../../hooks/useRunCheck';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { isRetryableError } from '../../services/api/apiError';
import type { CheckRequest } from '../../store/api/checksApi';
import { AppText } from '../AppText';
import { RequestErrorNotice } from '../Notice';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { ServerButton } from '../ServerButton';
import { StackHeader } from '../StackHeader';
import { PhotoTips } from './PhotoTips';

export interface PhotoCheckTexts {
  title: string;
  description: string;
  actionLabel: string;
}

interface PhotoCheckLayoutProps extends PhotoCheckTexts {
  check: ReturnType<typeof useRunCheck>;
  /** Undefined until every slot is filled. */
  request: CheckRequest | undefined;
  children: ReactNode;
}

/** The screen of a check that runs on chosen photos. It opens the Result when the check ends. */
export function PhotoCheckLayout({
  title,
  description,
  actionLabel,
  check,
  request,
  children,
}: PhotoCheckLayoutProps) {
  const navigation = useStackNavigation();
  const canRetry = isRetryableError(check.error);
  const isRefused = check.error !== undefined && !canRetry;

  async function submitCheck() {
    const operation = request && (await check.runCheck(request));
    if (operation && navigation.isFocused()) {
      navigation.push('Result', { operationId: operation.id, isNew: true });
    }
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          <RequestErrorNotice error={check.error} />
          <ServerButton
            label={canRetry ? 'Retry' : actionLabel}
            icon={canRetry ? 'rotate-cw' : undefined}
            onPress={submitCheck}
            isDisabled={!request || isRefused}
            isLoading={check.isRunning}
          />
        </>
      }
    >
      <ScrollContent>
        <AppText tone="secondary">{description}</AppText>
        {children}
        <PhotoTips />
      </ScrollContent>
    </Screen>
  );
}
