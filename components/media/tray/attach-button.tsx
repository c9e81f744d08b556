import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { addDocuments, addPhotos, MAX_TRAY_ITEMS } from "@/src/actions/tray";
import { Darkroom } from "../darkroom";
import { PermissionDialog } from "../permission-dialog";
import { useDesk } from "../useDesk";
import { Camera } from "./camera";

export function AttachButton({ conversationId }: { conversationId: string }): ReactElement {
	const desk = useDesk(conversationId);
	const { pickers } = desk.device;
	const permission = usePermission("camera");
	const [open, setOpen] = useState<"menu" | "camera">();
	const close = (): void => setOpen(undefined);
	const { run, isBusy } = useAction((task: () => Promise<void>) => task());

	async function pickPhotos(): Promise<void> {
		close();
		await addPhotos(desk, await pickers.photos(MAX_TRAY_ITEMS));
	}

	async function pickDocuments(): Promise<void> {
		close();
		await addDocuments(desk, await pickers.documents());
	}

	async function openCamera(): Promise<void> {
		setOpen((await permission.request()) ? "camera" : undefined);
	}

	function keepPhoto(uri: string): void {
		close();
		run(() => addPhotos(desk, [uri]));
	}

	return (
		<>
			<IconButton
				label="Attach"
				icon="add"
				size="md"
				loading={isBusy}
				onPress={() => setOpen("menu")}
			/>
			{open === "menu" && (
				<Sheet title="Attach" subtitle="Up to 100 MB a file" onClose={close}>
					<RowGroup>
						<Row label="Photo" icon="images" onPress={() => run(pickPhotos)} />
						<Row label="Camera" icon="camera" onPress={() => run(openCamera)} />
						<Row label="Document" icon="document" onPress={() => run(pickDocuments)} />
					</RowGroup>
				</Sheet>
			)}
			{open === "camera" && (
				<Darkroom label="Camera" onClose={close}>
					<Camera onPhoto={keepPhoto} onClose={close} />
				</Darkroom>
			)}
			{permission.isRefused && <PermissionDialog kind="camera" onClose={permission.dismiss} />}
		</>
	);
}
