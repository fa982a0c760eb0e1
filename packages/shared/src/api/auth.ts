import {
  accountSchema,
  signInAttemptSchema,
  signInFinishSchema,
  signInResultSchema,
  signInReturnSchema,
  signInStartSchema,
} from "../schemas/auth";
import { emptySchema } from "../schemas/common";
import { pushDeviceSchema } from "../schemas/practices";
import { defineEndpoints } from "./endpoint";

export const authApi = defineEndpoints({
  startSignIn: {
    method: "POST",
    path: "/auth/start",
    access: "public",
    summary: "Start a sign-in with the professional network",
    body: signInStartSchema,
    response: signInAttemptSchema,
  },
  returnFromNetwork: {
    method: "GET",
    path: "/auth/return",
    access: "public",
    summary: "Pass the network's code and state on to the app",
    query: signInReturnSchema,
    response: "redirect",
  },
  finishSignIn: {
    method: "POST",
    path: "/auth/finish",
    access: "public",
    summary: "Exchange the network's code for a token",
    body: signInFinishSchema,
    response: signInResultSchema,
  },
  revokeToken: {
    method: "POST",
    path: "/auth/sign-out",
    access: "member",
    summary: "Revoke the caller's token",
    response: emptySchema,
  },
  getAccount: {
    method: "GET",
    path: "/me",
    access: "member",
    summary: "Read the member and their practices",
    response: accountSchema,
  },
  registerPushDevice: {
    method: "POST",
    path: "/me/devices",
    access: "member",
    summary: "Add a push token to the member's device list",
    body: pushDeviceSchema,
    response: emptySchema,
  },
});
