import { formatSecureId, typedSecureId } from "@alcove/protocol/secure-id";
import { deleteAccount } from "./accounts/deletion";
import { createLog } from "./log";
import { Refusal } from "./refusal";
import { openServices } from "./services";
import { readSettings } from "./settings";
import { checked } from "./transport/checks";

/** The operator's command. It does all that the owner's own Delete account does. */
async function main(): Promise<void> {
	const secureId = checked(typedSecureId, process.argv.slice(2).join(" "));
	const services = await openServices(readSettings(process.env), createLog());
	try {
		const { id } = await services.database.db
			.selectFrom("users")
			.select("id")
			.where("secure_id", "=", secureId)
			.executeTakeFirstOrThrow(() => new Refusal("unknown_user"));
		await deleteAccount(services, id);
		process.stdout.write(`Removed ${formatSecureId(secureId)}.\n`);
	} finally {
		await services.close();
	}
}

main().catch((error: Error) => {
	process.stderr.write(`No account was removed.\n${error.message}\n`);
	process.exitCode = 1;
});
