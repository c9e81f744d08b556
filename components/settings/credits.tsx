import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useOpenLink } from "@/hooks/useOpenLink";

const PROJECTS = [
	["libsodium", "Encryption", "ISC", "jedisct1/libsodium"],
	["noble-post-quantum", "Post-quantum key exchange", "MIT", "paulmillr/noble-post-quantum"],
	["React Native WebRTC", "Calls", "MIT", "react-native-webrtc/react-native-webrtc"],
	["Socket.IO", "The live connection", "MIT", "socketio/socket.io"],
	["TinyBase", "Data on the phone", "MIT", "tinyplex/tinybase"],
	["React Native", "The screens", "MIT", "facebook/react-native"],
	["Expo", "Camera, files and notifications", "MIT", "expo/expo"],
	["Gifted Chat", "The conversation", "MIT", "FaridSafi/react-native-gifted-chat"],
	["Inter", "The typeface", "OFL", "rsms/inter"],
	["Ionicons", "The icons", "MIT", "ionic-team/ionicons"],
] as const;

export function Credits(): ReactElement {
	const openLink = useOpenLink();
	return (
		<RowGroup label="Built with" note="Each row opens the project’s source and licence on GitHub.">
			{PROJECTS.map(([name, job, licence, repository]) => (
				<Row
					key={name}
					label={name}
					detail={`${job} · ${licence}`}
					trailing={<Icon name="open" size="sm" color="muted" />}
					onPress={() => openLink(`https://github.com/${repository}`)}
				/>
			))}
		</RowGroup>
	);
}
