export const messaging = `
	create table conversations (
		id uuid primary key,
		type text not null check (type in ('direct', 'group')),
		name text,
		avatar_key uuid,
		created_by uuid references users on delete set null,
		created_at timestamptz not null default now(),
		has_messages boolean not null default false
	);
	create index on conversations (created_by);

	create table memberships (
		conversation_id uuid references conversations on delete cascade,
		user_id uuid references users on delete cascade,
		role text not null default 'member' check (role in ('admin', 'member')),
		joined_at timestamptz not null default now(),
		last_read_at timestamptz,
		primary key (conversation_id, user_id)
	) with (fillfactor = 80);
	create index on memberships (user_id, conversation_id);

	-- Half-empty pages let these rows be rewritten without touching their index.
	create table mailboxes (
		user_id uuid primary key references users on delete cascade,
		last_position bigint not null default 0,
		last_stamp bigint not null default 0,
		acknowledged_position bigint not null default 0,
		acknowledged_tag integer not null default 0
	) with (fillfactor = 50);

	-- The next two tables take nearly every write, so they have few indexes and no foreign key.
	create table messages (
		id uuid primary key,
		conversation_id uuid not null,
		sender_id uuid not null,
		stamp bigint,
		created_at timestamptz not null default now(),
		deleted_for_all boolean not null default false,
		kind text,
		attachment_id uuid,
		sender_key text,
		nonce text,
		recipient_ids uuid[] not null default '{}',
		positions bigint[] not null default '{}',
		ciphertext bytea
	);
	alter table messages alter ciphertext set storage external;

	-- Envelopes and random ids don't compress, so PostgreSQL is told not to try.
	create table mailbox_entries (
		user_id uuid,
		position bigint,
		created_at timestamptz not null default now(),
		tag integer not null,
		message_id uuid,
		envelope bytea,
		news json,
		primary key (user_id, position)
	) with (toast_tuple_target = 8160);

	-- Receipts are stored as "up to here" in the sender's mailbox. This spells them out per message.
	create view message_receipts as
	select
		messages.id as message_id,
		recipient_id as user_id,
		min(receipt.created_at) as delivered_at,
		min(receipt.created_at) filter (where receipt.news ->> 'status' = 'read') as read_at
	from messages
	cross join unnest(recipient_ids) as recipient_id
	left join mailbox_entries receipt
		on receipt.user_id = messages.sender_id
		and receipt.news ->> 'type' = 'receipt'
		and receipt.news ->> 'conversationId' = messages.conversation_id::text
		and (receipt.news -> 'userIds')::jsonb ? recipient_id::text
		and (receipt.news ->> 'upTo')::bigint >= messages.stamp
	group by messages.id, recipient_id;
`;
