import './dialog.css';

interface DialogOptions<Answer> {
  title: string;
  message?: string;
  content?: HTMLElement;
  /** The answer for each button label. The Escape key chooses the last one. */
  buttons: Record<string, Answer>;
  isSheet?: boolean;
}

export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
  children: Node[] = [],
): HTMLElementTagNameMap[TagName] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a modal dialog outside the app's React tree, as the system does. */
export function showDialog<Answer>(options: DialogOptions<Answer>): Promise<Answer> {
  const { title, message, content, buttons, isSheet } = options;
  const className = isSheet ? 'system-dialog system-sheet' : 'system-dialog';
  const dialog = createElement('dialog', { className, role: 'dialog', ariaLabel: title, dir: 'ltr', tabIndex: -1 });
  dialog.append(createElement('h2', { textContent: title }));
  if (message) dialog.append(createElement('p', { textContent: message }));
  if (content) dialog.append(content);

  return new Promise((resolve) => {
    for (const [label, answer] of Object.entries(buttons)) {
      const submitAnswer = () => {
        dialog.remove();
        resolve(answer);
      };
      dialog.append(createElement('button', { textContent: label, onclick: submitAnswer }));
      dialog.oncancel = submitAnswer;
    }
    document.body.append(dialog);
    dialog.showModal();
    dialog.focus();
  });
}
