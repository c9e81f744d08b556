import "@expo/metro-runtime";
import { mountApp } from "@/components/root";
import { createBrowserDevice } from "./browser-device";
import { views } from "./stand-ins/views";

createBrowserDevice().then((device) => mountApp(device, views));
