import './standIns.css';

interface DialogOptions {
  title: string;
  content: string | HTMLElement;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (string | HTMLElement)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

/** Shows an in-page modal dialog in place of a system one. Resolves to true when it is confirmed. */
export function showDialog({
  title,
  content,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: DialogOptions): Promise<boolean> {
  const confirmButton = createElement('button', confirmLabel);
  confirmButton.value = 'confirm';
  confirmButton.className = isDestructive ? 'destructive' : 'primary';
  const footer = createElement('footer', confirmButton);
  const form = createElement(
    'form',
    createElement('h2', title),
    createElement('p', content),
    footer,
  );
  form.method = 'dialog';
  const dialog = createElement('dialog', form);
  dialog.ariaLabel = title;

  if (cancelLabel !== undefined) {
    const cancelButton = createElement('button', cancelLabel);
    cancelButton.type = 'button';
    cancelButton.addEventListener('click', () => dialog.close());
    footer.prepend(cancelButton);
  }

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
