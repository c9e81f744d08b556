export const attachments = `
	-- A file's true name, type, size and duration travel inside its sealed message.
	create table attachments (
		id uuid primary key,
		object_key uuid not null default gen_random_uuid(),
		owner_id uuid references users on delete set null,
		mime text not null default 'application/octet-stream',
		size_bytes integer not null,
		duration_ms integer,
		missing_chunks integer[] not null,
		message_id uuid,
		conversation_id uuid,
		recipient_ids uuid[] not null default '{}',
		awaited_ids uuid[] not null default '{}',
		created_at timestamptz not null default now(),
		erase_at timestamptz not null
	);
	create index on attachments (owner_id);
	create index on attachments (message_id);
	create index on attachments (conversation_id);
	create index on attachments (erase_at);
	create index on attachments using gin (awaited_ids);
`;
