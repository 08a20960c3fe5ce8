/** Browser storage that holds a person's session, as signing in would leave it. */
export function signedInAs(serverUrl: string, { accessToken, refreshToken }) {
  const value = JSON.stringify({
    version: 1,
    serverUrl,
    tokens: { accessToken, refreshToken },
    identity: null,
  });
  return {
    cookies: [],
    origins: [
      { origin: serverUrl, localStorage: [{ name: 'chapter-recruitment.session', value }] },
    ],
  };
}
