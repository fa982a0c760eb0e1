import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type Response,
  type Router,
} from "express";

import { createOutgoingCall } from "./calls";
import { endLeg, isOver } from "./legs";
import {
  type Leg,
  ProviderRefusal,
  type StandInAccount,
  type StandInText,
  type TelephonyState,
} from "./state";
import { acceptOutgoingText, deliverOutgoingText } from "./texts";

export const API_BASE_PATH = "/api/laml";

const getAccount = (response: Response): StandInAccount =>
  response.locals.account as StandInAccount;
const getForm = (request: Request): Record<string, string | undefined> =>
  request.body as Record<string, string>;

function toTextResource(text: StandInText): object {
  const { sid, status, direction, from, to, body } = text;
  return {
    sid,
    status,
    direction,
    from,
    to,
    body,
    num_media: String(text.media.length),
    error_code: text.errorCode,
    date_created: text.createdAt.toUTCString(),
  };
}

function toCallResource(leg: Leg): object {
  return {
    sid: leg.sid,
    parent_call_sid: leg.parentSid,
    status: leg.status,
    duration: isOver(leg) ? String(leg.durationSec) : null,
  };
}

function getResource<Resource extends { sid: string; accountId: string | null }>(
  resources: Resource[],
  request: Request,
  response: Response,
): Resource {
  const resource = resources.find(
    ({ sid, accountId }) =>
      sid === request.params.sid && accountId === getAccount(response).accountId,
  );
  if (!resource) throw new ProviderRefusal(20404, 404);
  return resource;
}

function createTextRoutes(state: TelephonyState): Router {
  return express
    .Router()
    .post("/Messages.json", async (request, response) => {
      const fault = state.faults.sendFaults.shift();
      if (fault === "throttle") throw new ProviderRefusal(20429, 429);
      if (fault === "server_error") throw new ProviderRefusal(20500, 500);
      const text = acceptOutgoingText(state, getAccount(response), getForm(request));
      const resource = toTextResource(text);
      const delivery = deliverOutgoingText(
        state,
        getAccount(response),
        text,
        getForm(request).MediaUrl,
      );
      state.pendingDeliveries.add(delivery);
      void delivery.then(() => state.pendingDeliveries.delete(delivery));
      if (fault === "receipts_before_answer") await delivery;
      if (fault === "drop_after_accept") request.socket.destroy();
      else response.status(201).json(resource);
    })
    .get("/Messages.json", (request, response) => {
      const query = request.query as Record<string, string>;
      const pageIndex = Number(query.Page ?? 0);
      const pageSize = Number(query.PageSize ?? 50);
      const texts = state.texts
        .filter(
          (text) =>
            text.accountId === getAccount(response).accountId &&
            text.to === (query.To ?? text.to) &&
            text.from === (query.From ?? text.from),
        )
        .reverse()
        .slice(pageIndex * pageSize);
      const nextQuery = new URLSearchParams({ ...query, Page: String(pageIndex + 1) });
      response.json({
        messages: texts.slice(0, pageSize).map(toTextResource),
        next_page_uri:
          texts.length > pageSize
            ? `${request.baseUrl}/Messages.json?${nextQuery.toString()}`
            : null,
      });
    })
    .get(
      "/Messages/:sid.json",
      (request, response) =>
        void response.json(toTextResource(getResource(state.texts, request, response))),
    )
    .get("/Messages/:sid/Media.json", (request, response) => {
      applyMediaFault(state);
      const { media } = getResource(state.texts, request, response);
      response.json({
        media_list: media.map(({ sid, contentType }) => ({
          uri: `${request.baseUrl}/Media/${sid}.json`,
          content_type: contentType,
        })),
      });
    });
}

function applyMediaFault({ faults }: TelephonyState): void {
  if (faults.mediaNotFoundCount === 0) return;
  faults.mediaNotFoundCount -= 1;
  throw new ProviderRefusal(20404, 404);
}

function createCallRoutes(state: TelephonyState): Router {
  return express
    .Router()
    .post(
      "/Calls.json",
      (request, response) =>
        void response
          .status(201)
          .json(toCallResource(createOutgoingCall(state, getAccount(response), getForm(request)))),
    )
    .get(
      "/Calls.json",
      (request, response) =>
        void response.json({
          calls: state.legs
            .filter((leg) => leg.parentSid === request.query.ParentCallSid)
            .map(toCallResource),
        }),
    )
    .get(
      "/Calls/:sid.json",
      (request, response) =>
        void response.json(toCallResource(getResource(state.legs, request, response))),
    )
    .post("/Calls/:sid.json", (request, response) => {
      const leg = getResource(state.legs, request, response);
      if (isOver(leg)) throw new ProviderRefusal(21220);
      endLeg(state, leg, "canceled");
      response.json(toCallResource(leg));
    });
}

function createAccountRoutes(state: TelephonyState, mediaHostUrl: string): Router {
  return express
    .Router()
    .get("/OutgoingCallerIds.json", (_request, response) => {
      response.json({
        outgoing_caller_ids: getAccount(response).validatedNumbers.map((number) => ({
          phone_number: number,
        })),
      });
    })
    .get("/IncomingPhoneNumbers.json", (_request, response) => {
      const capabilities = { voice: true, sms: true, mms: true };
      response.json({
        incoming_phone_numbers: getAccount(response).hostedNumbers.map((number) => ({
          phone_number: number,
          capabilities,
        })),
      });
    })
    .get("/Media/:sid", (request, response) => {
      applyMediaFault(state);
      response.redirect(307, `${mediaHostUrl}/${request.params.sid}`);
    });
}

const sendRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ProviderRefusal)
    response.status(error.httpStatus).json({ code: error.code, message: error.message });
  else next(error);
};

export function createRestApi(state: TelephonyState, mediaHostUrl: string): Express {
  const accountPath = `${API_BASE_PATH}/2010-04-01/Accounts/:accountId`;
  return express()
    .use(accountPath, (request, response, next) => {
      const account = state.accounts.find(
        ({ accountId }) => accountId === request.params.accountId,
      );
      if (
        !account ||
        request.get("Authorization") !== `Basic ${btoa(`${account.accountId}:${account.secret}`)}`
      )
        throw new ProviderRefusal(20003, 401);
      response.locals.account = account;
      next();
    })
    .use(
      accountPath,
      express.urlencoded(),
      createTextRoutes(state),
      createCallRoutes(state),
      createAccountRoutes(state, mediaHostUrl),
    )
    .use(sendRefusal);
}
