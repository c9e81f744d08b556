import "@expo/metro-runtime";
import { loadSumoVersion, ready } from "react-native-libsodium";
import { mountApp } from "@/components/root";
import { createBrowserDevice } from "./browser-device";

// Only the larger browser build of sodium has Argon2id.
loadSumoVersion();
ready.then(() => mountApp(createBrowserDevice()));
