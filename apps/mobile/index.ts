import "@expo/metro-runtime";

import { createProductionServices, registerApp } from "./src/App";

registerApp(createProductionServices());
