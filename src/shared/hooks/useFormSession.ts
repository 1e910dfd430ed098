import { useNavigation } from 'expo-router';
import {
  StackActions,
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../providers/RuntimeContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface FormSessionOptions {
  hasUnsavedChanges?: boolean;
  /** An exit animation. With it, every attempt to close the route is intercepted and delayed. */
  onBeforeClose?: () => Promise<void>;
}

export interface FormSession extends AsyncAction {
  /** Runs save, and closes the route if it succeeds. */
  submit(save: () => Promise<unknown>): Promise<void>;
  /** Closes the top routeCount routes, by default this one, without asking. */
  close(routeCount?: number): Promise<void>;
}

/**
 * Manages a route that holds a form. The route cannot be closed while a task runs, and it asks
 * before it discards unsaved changes.
 */
export function useFormSession({
  hasUnsavedChanges = false,
  onBeforeClose,
}: FormSessionOptions = {}): FormSession {
  const { t } = useTranslation();
  const { platform, store } = useRuntime();
  const navigation = useNavigation();
  const action = useAsyncAction();
  const phaseRef = useRef<'open' | 'closing' | 'closed'>('open');

  useEffect(() => {
    store.setState(({ openFormCount }) => ({ openFormCount: openFormCount + 1 }));
    return () => store.setState(({ openFormCount }) => ({ openFormCount: openFormCount - 1 }));
  }, [store]);

  async function closeRoute(navigationAction: NavigationAction): Promise<void> {
    phaseRef.current = 'closing';
    await onBeforeClose?.();
    phaseRef.current = 'closed';
    navigation.dispatch(navigationAction);
  }

  async function handleCloseRequest(navigationAction: NavigationAction): Promise<void> {
    if (phaseRef.current === 'closed') {
      // The navigator lets an intercepted action through when it is dispatched again.
      navigation.dispatch(navigationAction);
      return;
    }
    if (phaseRef.current === 'closing' || action.isPending) return;

    const canClose =
      !hasUnsavedChanges ||
      (await platform.confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canClose) await closeRoute(navigationAction);
  }

  const interceptsClose = hasUnsavedChanges || action.isPending || onBeforeClose !== undefined;
  usePreventRemove(interceptsClose, ({ data }) => void handleCloseRequest(data.action));

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (phaseRef.current === 'open') await action.run(task);
  }

  function close(routeCount = 1): Promise<void> {
    return closeRoute(StackActions.pop(routeCount));
  }

  return {
    ...action,
    run,
    close,
    submit: (save) => run(() => save().then(() => close())),
  };
}
