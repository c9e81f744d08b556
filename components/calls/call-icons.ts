import type { CallKind } from "@alcove/protocol/calls";
import type { IconName } from "@/components/ui/icon";

export const CALL_ICONS: Record<CallKind, IconName> = { voice: "call", video: "videocam" };
