import type { DataExport } from '@semestay/contract/accounts';
import type { Context } from '../../context';
import { selectAccountRecords, selectSentMessages } from '../../queries/account-export';
import { buildSignedPhotoUrl } from '../media/photo-urls';
import { getUser } from './get-user';

export async function exportAccountData(context: Context, userId: string): Promise<DataExport> {
  const { database, clock } = context;
  const { photos = [], ...records } = await selectAccountRecords(database, userId);
  return {
    exportedAt: clock.now().toISOString(),
    profile: await getUser(context, database, userId),
    records: {
      ...records,
      messages: await selectSentMessages(database, userId),
      photos: photos.map((photo) => ({
        ...photo,
        url: buildSignedPhotoUrl(context, String(photo.id)),
      })),
    },
  };
}
