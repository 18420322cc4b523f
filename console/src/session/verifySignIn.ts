import { client, getData, type Schemas } from '../api/client';
import { storeToken } from './token';

export async function verifySignIn(
  body: Schemas['VerifyRequest'],
): Promise<void> {
  const session = await getData(client.POST('/auth/operator/verify', { body }));
  storeToken(session.token);
}
