import type { ApiClient } from '../../support/api-client';
import { endpointsByName } from './endpoints-by-name';
import { sendRequest } from './route-case';

/** The text of every GET route's answer, each tried with every one of `recordIds`. */
export async function readAllAnswers(client: ApiClient, recordIds: string[]) {
  const answers = [];
  for (const [routeName, endpoint] of Object.entries(endpointsByName)) {
    if (endpoint.method !== 'get') continue;
    for (const id of endpoint.path.includes(':') ? recordIds : ['']) {
      const { body } = await sendRequest(client, routeName, { caller: client, id });
      answers.push({ routeName, text: JSON.stringify(body) });
    }
  }
  return answers;
}

export function listRoutesHolding(answers: { routeName: string; text: string }[], value: string) {
  return answers.filter(({ text }) => text.includes(value)).map(({ routeName }) => routeName);
}

export const getPhotoId = (url: string) => String(new URL(url).pathname.split('/').at(-1));
