import { Decoder, Encoder, type Packet, PacketType } from "socket.io-parser";

class SplicingEncoder extends Encoder {
	override encode(packet: Packet): unknown[] {
		if (packet.type !== PacketType.EVENT) return super.encode(packet);
		const [name, json] = packet.data;
		return [`${packet.type}["${name}",${json}]`];
	}
}

/** Socket.IO's own wire format, for events whose one argument is handed over as JSON text. */
export const parser = { Encoder: SplicingEncoder, Decoder };
