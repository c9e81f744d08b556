import "@expo/metro-runtime";
import { mountApp } from "@/components/root";
import { createBrowserDevice } from "./browser-device";

createBrowserDevice().then(mountApp);
