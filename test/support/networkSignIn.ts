import { authApi } from "@longlead/shared/api/auth";
import { createApiClient } from "@longlead/shared/api/client";
import type { SignInFinish } from "@longlead/shared/schemas/auth";

import type { Stack } from "./stack";
import { waitUntil } from "./wait";

const RETURN_URL = "longlead://callback";

/** Removes the mail, so that a later sign-in waits for its own code. */
export async function takeMailedCode({ mailbox }: Stack, email: string): Promise<string> {
  const mail = await waitUntil(() => mailbox.mails.findLast(({ to }) => to === email));
  mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
  return /\d{6}/.exec(mail.subject)![0];
}

/** Walks the network's pages without a browser, and returns the body for `/auth/finish`. */
export async function authorizeWithNetwork(stack: Stack, email: string): Promise<SignInFinish> {
  const cookies = new Map<string, string>();
  async function followRedirects(url: string, form?: Record<string, string>): Promise<string> {
    if (url.startsWith(RETURN_URL)) return url;
    const response = await fetch(url, {
      method: form ? "POST" : "GET",
      body: form && new URLSearchParams(form),
      headers: { Cookie: [...cookies.values()].join("; ") },
      redirect: "manual",
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split("=")[0]!, cookie.split(";")[0]!);
    const location = response.headers.get("Location");
    return location ? followRedirects(new URL(location, url).href) : url;
  }

  const { url, attempt } = await createApiClient({ serverUrl: stack.url }).sendRequest(
    authApi.startSignIn,
    { body: { returnTo: RETURN_URL } },
  );
  const formUrl = await followRedirects(url);
  await followRedirects(formUrl, { email });
  const { searchParams } = new URL(
    await followRedirects(formUrl, { code: await takeMailedCode(stack, email) }),
  );
  return { attempt, code: searchParams.get("code")!, state: searchParams.get("state")! };
}
