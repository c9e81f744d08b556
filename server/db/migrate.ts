import { type Migration, Migrator, sql } from "kysely";
import { accounts } from "./migrations/001-accounts";
import { messaging } from "./migrations/002-messaging";
import { groups } from "./migrations/003-groups";
import { attachments } from "./migrations/004-attachments";
import { calls } from "./migrations/005-calls";
import { prekeys } from "./migrations/006-prekeys";
import { privacy } from "./migrations/007-privacy";
import { upkeep } from "./migrations/008-upkeep";
import type { Db } from "./tables";

const MIGRATIONS = {
	"001-accounts": fromSql(accounts),
	"002-messaging": fromSql(messaging),
	"003-groups": fromSql(groups),
	"004-attachments": fromSql(attachments),
	"005-calls": fromSql(calls),
	"006-prekeys": fromSql(prekeys),
	"007-privacy": fromSql(privacy),
	"008-upkeep": fromSql(upkeep),
};

function fromSql(statements: string): Migration {
	return {
		async up(db) {
			await sql.raw(statements).execute(db);
		},
	};
}

/** Kysely holds an advisory lock meanwhile, so several processes can start at once. */
export async function migrate(db: Db): Promise<void> {
	const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
	const { error } = await migrator.migrateToLatest();
	if (error) throw error;
}
