import type { Runtime } from './runtime';
import type { Toast } from './state';

/** Shows the toast in place of the current one. */
export function showToast({ store }: Runtime, toast: Toast): void {
  store.setState({ toast });
}

export function hideToast({ store }: Runtime): void {
  store.setState({ toast: null });
}
