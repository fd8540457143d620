import { addSignOutListener } from '@/store/session';

let controller = new AbortController();

addSignOutListener(() => {
  controller.abort();
  controller = new AbortController();
});

/** Aborts when the current session ends. */
export function getSignOutSignal(): AbortSignal {
  return controller.signal;
}
