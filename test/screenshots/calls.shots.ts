import { asCaller, expectArriving, startGroup } from "@/test/browser/support/calls";
import { openChat, tap } from "@/test/browser/support/steps";
import { openTab, test } from "./support/cast";
import { FACES, pointCameraAt } from "./support/drawings";
import { shoot } from "./support/shoot";

// The others have phones too, since a headless member has no WebRTC.
test("calls", async ({ newPerson }) => {
	const maya = await asCaller(newPerson("Maya Rao", { microphone: "denied" }));
	const amara = await asCaller(newPerson("Amara Okafor"));
	const jonas = await asCaller(newPerson("Jonas Lind"));
	await pointCameraAt(maya.page, FACES.maya);
	await pointCameraAt(amara.page, FACES.amara);
	await pointCameraAt(jonas.page, FACES.jonas);

	await startGroup(maya, "Saturday hike", [amara, jonas]);
	await tap(maya, "Video call");
	await shoot(maya, "call-no-microphone", "Microphone is off");
	await tap(maya, "Open settings", "Allow", "Video call");
	await tap(amara, "Accept");
	await tap(jonas, "Accept");
	await expectArriving(maya, "framesDecoded", 2);
	await shoot(maya, "call-group", "Amara Okafor");
	await tap(maya, "Hang up");
	await shoot(maya, "call-to-join", "in progress");
	await tap(maya, "Join");
	await expectArriving(maya, "framesDecoded", 2);
	await tap(jonas, "Hang up");
	await expectArriving(maya, "framesDecoded");
	await shoot(maya, "call-video", "Amara Okafor");
	await tap(maya, "Hang up", "Back");

	await openChat(maya, jonas);
	await tap(maya, "Voice call");
	await shoot(maya, "call-calling", "Calling…");
	await tap(jonas, "Accept");
	await shoot(maya, "call-voice", /^0:\d\d$/);
	await tap(maya, "Minimize call");
	await shoot(maya, "call-put-aside", /^\d:\d\d$/);
	await tap(maya, "Return to call", "Hang up", "Voice call");
	await tap(jonas, "Decline");
	await shoot(maya, "call-declined", "Call declined");
	await tap(maya, "Back");
	await tap(jonas, "Video call");
	await shoot(maya, "call-incoming", "Incoming video call");
	await tap(jonas, "Hang up");
	await openTab(maya, "Calls");
	await shoot(maya, "calls", "Missed call");
});
