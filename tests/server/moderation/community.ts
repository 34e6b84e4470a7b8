import { randomUUID } from 'node:crypto';
import {
  accountOperations,
  catalogueOperations,
  checkDigitOf,
  moderationOperations,
  safetyOperations,
  spotsOperations,
} from '@bahane/domain';
import { profiles } from '@bahane/functions/src/runtime';
import sharp from 'sharp';

export const MODA = { lat: 40.9843, lng: 29.0251 };

export async function inventPhoto() {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'peru' } });
  return (await image.jpeg().toBuffer()).toString('base64');
}

/** What members and moderators do in these tests, each in one call. */
export function communityOn(stage) {
  const profileOf = async ({ id }) => (await profiles(stage.db).doc(id).get()).data();
  const queue = async (admin, kind) =>
    (await stage.call(admin, moderationOperations.listQueue, { kind })).rows.map(
      ({ item }) => item,
    );
  return {
    profileOf,
    queue,
    addAdmin: (spec?) => stage.addMember({ role: 'admin', displayName: 'Mert', ...spec }),
    auditLog: async (admin) =>
      (await stage.call(admin, moderationOperations.listAuditLog, {})).rows,
    report: (by, targetType, targetId, detail = '') =>
      stage.call(by, safetyOperations.report, { targetType, targetId, reason: 'spam', detail }),
    resolve: (admin, { id }, action, more?) =>
      stage.call(admin, moderationOperations.resolveReport, {
        reportId: id,
        action,
        reason: 'No adverts.',
        ...more,
      }),
    async setPhoto(member) {
      await stage.call(member, accountOperations.editProfile, { photo: await inventPhoto() });
      return (await profileOf(member))?.photoId;
    },
    async submitVenue(by, name = 'Kuytu Demleme') {
      const venueId = randomUUID();
      const fields = { name, position: MODA, address: '', methods: ['pourOver'], hours: null };
      await stage.call(by, spotsOperations.addVenue, {
        ...fields,
        venueId,
        despiteDuplicates: true,
      });
      return { id: venueId, fields };
    },
    async suggestCoffee(by, serial = 1) {
      const body = `0869999${String(serial).padStart(6, '0')}`;
      const gtin = body + checkDigitOf(body);
      const fields = {
        name: `Guji ${serial}`,
        brandName: 'Kuytu Kavurma',
        originIds: [],
        process: null,
        notes: ['Çilek'],
      };
      const { coffeeId } = await stage.call(by, catalogueOperations.suggestCoffee, {
        ...fields,
        gtin,
      });
      return { id: coffeeId, gtin, fields };
    },
  };
}
