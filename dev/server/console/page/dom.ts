import type { ErrorBody } from '@warraq/domain/api';
import { isAxiosError } from 'axios';

export type Action = () => Promise<unknown>;

interface Row {
  parts: (string | number)[];
  actions?: Record<string, Action>;
}

function element<Kind extends HTMLElement>(id: string, kind: new () => Kind): Kind {
  const found = document.getElementById(id);
  if (!(found instanceof kind)) throw new Error(`The page has no #${id}.`);
  return found;
}

export const shopSelect = element('shop', HTMLSelectElement);
export const serverAway = element('server-away', HTMLElement);
export const productSelect = element('product', HTMLSelectElement);

function showOutcome(text: string, { failed }: { failed: boolean }): void {
  const outcome = element('outcome', HTMLOutputElement);
  outcome.value = text;
  outcome.classList.toggle('failed', failed);
}

/** Runs the action and shows how it went in the page's header. */
export function attempt(label: string, action: Action): void {
  action().then(
    () => showOutcome(`${label}: done.`, { failed: false }),
    (error: unknown) => {
      const refusal = isAxiosError<ErrorBody>(error) ? error.response?.data.message : undefined;
      showOutcome(`${label} failed: ${refusal ?? String(error)}`, { failed: true });
    },
  );
}

export function onSubmit(formId: string, action: (form: FormData) => Promise<unknown>): void {
  const form = element(formId, HTMLFormElement);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    attempt(event.submitter?.textContent ?? '', () => action(new FormData(form, event.submitter)));
  });
}

/** Leaves unchanged content alone, so that polling never swallows a click or closes a list. */
function show(parent: HTMLElement, children: HTMLElement[]): void {
  if (parent.innerHTML !== children.map((child) => child.outerHTML).join(''))
    parent.replaceChildren(...children);
}

export function showOptions(
  select: HTMLSelectElement,
  options: { id: string; label: string }[],
): void {
  const chosen = select.value;
  show(
    select,
    options.map(({ id, label }) => new Option(label, id)),
  );
  if (options.some(({ id }) => id === chosen)) select.value = chosen;
}

function listItem({ parts, actions = {} }: Row): HTMLElement {
  const text = document.createElement('span');
  // Each part is isolated, or an Arabic name would reorder its neighbours.
  text.textContent = parts.map((part) => `\u2068${part}\u2069`).join(' · ');
  const buttons = Object.entries(actions).map(([label, action]) => {
    const button = document.createElement('button');
    button.textContent = label;
    button.addEventListener('click', () => attempt(label, action));
    return button;
  });
  const item = document.createElement('li');
  item.append(text, ...buttons);
  return item;
}

export function showRows(listId: string, rows: Row[]): void {
  show(element(listId, HTMLUListElement), rows.map(listItem));
}
