import { handshake } from "@alcove/protocol/accounts";
import { authenticate } from "../accounts/sessions";
import type { Services } from "../feature";
import { Refusal } from "../refusal";
import { asRefusal, checked, checkVersion } from "./checks";
import type { UserSocket } from "./sockets";
import { manageWrites } from "./writes";

const greeting = handshake.partial();

async function admit(
	{ database, limits, generation }: Services,
	socket: UserSocket,
): Promise<void> {
	checkVersion(socket.handshake.auth.version);
	const offered = checked(greeting, socket.handshake.auth);
	const userId = await authenticate(database, offered.token);
	await limits.spend("connections", userId);
	if (offered.generation && offered.generation !== (await generation()))
		throw new Refusal("restored");
	socket.data.userId = userId;
}

/** Decides who may hold a socket. */
export function guardConnections(services: Services): void {
	const { sockets, limits, log } = services;

	manageWrites(services);

	sockets.io.use(async (socket, next) => {
		try {
			await admit(services, socket);
			next();
		} catch (error) {
			const { code, body } = asRefusal(error, log, "handshake");
			next(Object.assign(new Error(code), { data: body }));
		}
	});

	sockets.io.on("connection", (socket) => {
		const { userId } = socket.data;
		socket.join(userId);
		// The oldest go, so that sockets which died unnoticed never lock a phone out.
		for (const old of sockets.heldBy(userId).slice(0, -limits.most("sockets")))
			old.disconnect(true);
	});
}
