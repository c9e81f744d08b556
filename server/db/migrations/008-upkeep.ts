export const upkeep = `
	-- Counted only while a mailbox is backed up, so ordinary sends never touch it.
	create table backlogs (
		recipient_id uuid references users on delete cascade,
		sender_id uuid,
		messages integer not null,
		bytes bigint not null,
		gap_ids uuid[] not null,
		primary key (recipient_id, sender_id)
	) with (fillfactor = 50);

	-- A row for each hour in which a user confirmed mail, with where their cursor stood before.
	create table confirmations (
		user_id uuid references users on delete cascade,
		position bigint,
		created_at timestamptz not null default now(),
		primary key (user_id, position)
	);
	create index on confirmations (created_at);
	alter table mailboxes add confirmation_stamp bigint not null default 0;

	alter table messages add review_at timestamptz not null default now() + interval '26 hours';
	create index on messages (review_at);
	create index on attachments (created_at);

	-- Unlogged, so it is empty on a promoted standby, a base backup and a disk snapshot.
	create unlogged table generations (
		origin text primary key,
		id uuid not null default gen_random_uuid()
	);
`;
