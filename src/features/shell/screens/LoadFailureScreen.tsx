import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PATIENTS_KEY } from '@/services/storage/keys';
import { MessageScreen } from '@/shared/components/MessageScreen';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { Button } from '@/shared/primitives/Button';
import { ErrorText } from '@/shared/primitives/ErrorText';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { loadInitialData } from '@/shared/store/loading';
import { resetInvalidKey } from '@/shared/store/recovery';
import type { LoadFailure } from '@/shared/store/state';

interface LoadFailureScreenProps {
  failure: LoadFailure;
}

export function LoadFailureScreen({ failure }: LoadFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const action = useAsyncAction();
  const isNewerSchema = failure.status === 'newerSchema';

  function getMessage(): string {
    if (isNewerSchema) return t('recovery.newerMessage');
    if (failure.status !== 'invalid') return t('recovery.unreadableMessage');
    return t(
      failure.key === PATIENTS_KEY ? 'recovery.invalidPatients' : 'recovery.invalidSettings',
    );
  }

  return (
    <MessageScreen
      glyph="alert-circle-outline"
      tone="red"
      title={t(isNewerSchema ? 'recovery.newerTitle' : 'recovery.unreadableTitle')}
      message={getMessage()}
    >
      <Button
        label={t('common.tryAgain')}
        glyph="refresh"
        isBusy={action.isPending}
        onPress={() => action.run(() => loadInitialData(runtime))}
      />
      {failure.status === 'invalid' && (
        <Button
          variant="text"
          label={t('recovery.continueWithout')}
          onPress={() => action.run(() => resetInvalidKey(runtime, failure.key))}
        />
      )}
      <ErrorText message={action.errorMessage} />
    </MessageScreen>
  );
}
