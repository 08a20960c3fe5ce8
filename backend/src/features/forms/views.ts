import type { Refusal } from '@chapter/domain/api/refusal';
import type { Chapter } from '@chapter/domain/chapters/schema';
import type { RushEvent } from '@chapter/domain/events/schema';
import type { InterestForm } from '@chapter/domain/forms/schema';
import { TooManyRequests } from '../../http/limits';
import { STYLES } from './assets';
import { ANSWER_PREFIX, control, type Typed } from './controls';
import { markup, type Markup } from './markup';

export interface Visit {
  form: InterestForm;
  chapter: Chapter;
  /** The event that sending the form checks the visitor in to. */
  event: RushEvent | undefined;
}

interface Draft {
  typed: Typed;
  clientId: string;
}

const page = (title: string, body: Markup, chapter?: Chapter) => markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>${STYLES}</style>
</head>
<body>
  <main>
    ${chapter && markup`<p class="chapter">${chapter.name} · ${chapter.school}</p>`}
    <h1>${title}</h1>
    ${body}
  </main>
</body>
</html>`;

const hidden = (name: string, value: string) =>
  markup`<input type="hidden" name="${name}" value="${value}">`;

function notice(refusal: Refusal, besideFields: boolean): Markup {
  if (!(refusal instanceof TooManyRequests)) {
    const message = besideFields ? 'Not sent yet. Check the answers marked below' : refusal.message;
    return markup`<p class="notice" role="alert">${message}</p>`;
  }
  const seconds = refusal.retryAfterSeconds;
  return markup`
    <p class="notice" role="alert">Not sent yet: many people on this network are sending forms.
      Your answers are kept.
      <span id="resend" data-seconds="${seconds}">Press Send again in ${seconds} seconds.</span></p>
    <script src="resend.js" defer></script>`;
}

export function formPage({ form, chapter, event }: Visit, draft: Draft, refusal?: Refusal): Markup {
  const errors = new Map(Object.entries(refusal?.fields ?? {}));
  const firstAtFault = form.fields.find(({ key }) => errors.has(key));
  const controls = form.fields.map((field) =>
    control(field, {
      values: [draft.typed.get(field.key) ?? []].flat(),
      error: errors.get(field.key),
      focus: field === firstAtFault,
    }),
  );
  const body = markup`
    ${event && markup`<p>Sending this checks you in to ${event.title}.</p>`}
    ${refusal && notice(refusal, firstAtFault !== undefined)}
    <form class="card" method="post" novalidate>
      ${hidden('clientId', draft.clientId)}
      ${controls}
      <button>Send</button>
    </form>`;
  return page(form.title, body, chapter);
}

export function thanksPage({ chapter, event }: Visit): Markup {
  const body = markup`
    <div class="card">
      <p>${chapter.name} has your answers.</p>
      ${event && markup`<p><strong>You're checked in to ${event.title}.</strong></p>`}
    </div>`;
  return page('Thank you', body, chapter);
}

/** For when the questions can't be shown. What was typed stays, to copy or to send again. */
export function unavailablePage(message: string, { typed, clientId }: Draft): Markup {
  const kept = [...typed].flatMap(([key, answer]) =>
    [answer]
      .flat()
      .filter(Boolean)
      .map((value) => markup`<li>${value}${hidden(ANSWER_PREFIX + key, value)}</li>`),
  );
  if (kept.length === 0) return page(message, markup`<p>Ask the chapter for a current link.</p>`);
  const body = markup`
    <form class="card" method="post">
      <p>Your answers weren't sent. They are kept here:</p>
      <ul>${kept}</ul>
      ${hidden('clientId', clientId)}
      <button>Try again</button>
    </form>`;
  return page(message, body);
}
