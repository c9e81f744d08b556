import sodium from "libsodium-wrappers-sumo";
import { playTranscript } from "./support/transcript";
import vectors from "./vectors.json";

// A difference here means that released apps can no longer read each other.
test("the formats are byte for byte those of the published vectors", async () => {
	await sodium.ready;
	expect(playTranscript()).toEqual(vectors);
});
