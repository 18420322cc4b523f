// Client for the dev server's own routes, which the OpenAPI document omits.
import axios from 'axios';

export interface TestLogin {
  email: string;
  role: 'customer' | 'operator';
  description: string;
}

export async function fetchTestLogins(
  apiBaseUrl: string,
): Promise<TestLogin[]> {
  const { data } = await axios.get<TestLogin[]>(
    `${apiBaseUrl}/dev/test-logins`,
  );
  return data;
}

/** Returns a session token, creating the account with a complete profile if it is new. */
export async function createDevSession(
  apiBaseUrl: string,
  email: string,
  role: TestLogin['role'],
): Promise<string> {
  const { data } = await axios.post<{ token: string }>(
    `${apiBaseUrl}/dev/sessions`,
    { email, role },
  );
  return data.token;
}
