import { useState } from "react";
import { useShell } from "@/contexts/shell";
import { AppError } from "@/src/errors";
import { joinServer, type ProfileExtras } from "@/src/shell/profile-actions";
import { type ServerDetails, teamLinkIn } from "@/src/text/server-address";

export interface ServerForm {
	details: ServerDetails;
	problems: Partial<ServerDetails>;
	/** A team's link, given as the address, fills in both fields. */
	edit(change: Partial<ServerDetails>): void;
	/** Creates a profile on that server, or puts the reason why not beside its field. */
	join(extras?: ProfileExtras): Promise<void>;
}

export function useServerForm({ address = "", joinCode = "" }: Partial<ServerDetails>): ServerForm {
	const shell = useShell();
	const [details, setDetails] = useState({ address, joinCode });
	const [problems, setProblems] = useState<Partial<ServerDetails>>({});
	return {
		details,
		problems,
		edit(change) {
			setProblems({});
			setDetails(teamLinkIn(change.address ?? "") ?? { ...details, ...change });
		},
		join(extras) {
			setProblems({});
			return joinServer(shell, details, extras).catch((error: unknown) => {
				if (!(error instanceof AppError) || error.isRetryable) throw error;
				setProblems({ [error.code === "wrong_join_code" ? "joinCode" : "address"]: error.message });
			});
		},
	};
}
