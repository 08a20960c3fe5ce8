import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { commonGround } from './common-ground';

const ranked = z.array(commonGround.extend({ memberId: z.string() }));

export const getMatches = endpoint({
  method: 'GET',
  path: '/pnms/:id/matches',
  summary: 'The ten members who best share a PNM’s interests, and weaker links',
  access: 'view',
  answer: z.object({ matches: ranked, alsoInCommon: ranked }),
});
