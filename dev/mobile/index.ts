import "@expo/metro-runtime";

import { createProductionServices, registerApp } from "@longlead/mobile/src/App";

import { createPhoneStandIn } from "./phoneStandIn";
import { createPushGatewayStandIn } from "./pushGatewayStandIn";

const { serverUrl } = createProductionServices();
const controlUrl = `${serverUrl}/dev-page/api`;

registerApp({
  serverUrl,
  phone: createPhoneStandIn(controlUrl),
  pushGateway: createPushGatewayStandIn(controlUrl),
});
