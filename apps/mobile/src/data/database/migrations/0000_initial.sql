CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `joke_search_texts` (
	`joke_row_id` integer PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`joke_row_id`) REFERENCES `jokes`(`row_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `joke_texts` (
	`joke_row_id` integer PRIMARY KEY NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`joke_row_id`) REFERENCES `jokes`(`row_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `joke_topics` (
	`joke_row_id` integer NOT NULL,
	`topic_key` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`joke_row_id`, `topic_key`),
	FOREIGN KEY (`joke_row_id`) REFERENCES `jokes`(`row_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `joke_topics_topic_key` ON `joke_topics` (`topic_key`,`joke_row_id`,`name`);--> statement-breakpoint
CREATE TABLE `jokes` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`status` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`notes_preview` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jokes_id_unique` ON `jokes` (`id`);--> statement-breakpoint
CREATE INDEX `jokes_deleted_at` ON `jokes` (`deleted_at`) WHERE "jokes"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `performed_jokes` (
	`id` text PRIMARY KEY NOT NULL,
	`show_id` text NOT NULL,
	`joke_id` text NOT NULL,
	`title` text NOT NULL,
	`position` integer NOT NULL,
	`start_sec` integer,
	`rating` text,
	`performed_at` text,
	`venue_key` text,
	FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `performed_jokes_show_id_joke_id` ON `performed_jokes` (`show_id`,`joke_id`);--> statement-breakpoint
CREATE INDEX `performed_jokes_show_id_position` ON `performed_jokes` (`show_id`,`position`,`start_sec`);--> statement-breakpoint
CREATE INDEX `performed_jokes_joke_id` ON `performed_jokes` (`joke_id`,`performed_at`,`show_id`,`position`,`start_sec`,`rating`);--> statement-breakpoint
CREATE INDEX `performed_jokes_venue_key` ON `performed_jokes` (`venue_key`,`joke_id`,`performed_at`) WHERE "performed_jokes"."performed_at" is not null;--> statement-breakpoint
CREATE TABLE `set_list_items` (
	`id` text PRIMARY KEY NOT NULL,
	`set_list_id` text NOT NULL,
	`joke_id` text NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`set_list_id`) REFERENCES `set_lists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`joke_id`) REFERENCES `jokes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `set_list_items_set_list_id_joke_id` ON `set_list_items` (`set_list_id`,`joke_id`);--> statement-breakpoint
CREATE INDEX `set_list_items_joke_id` ON `set_list_items` (`joke_id`);--> statement-breakpoint
CREATE TABLE `set_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`length_mode` text NOT NULL,
	`manual_length_sec` integer,
	`target_length_sec` integer,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `shows` (
	`id` text PRIMARY KEY NOT NULL,
	`performed_at` text NOT NULL,
	`venue_name` text NOT NULL,
	`city` text NOT NULL,
	`state` text NOT NULL,
	`venue_key` text NOT NULL,
	`set_list_id` text,
	`duration_sec` integer,
	`audio_uri` text,
	`audio_duration_sec` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shows_performed_at` ON `shows` (`performed_at`);--> statement-breakpoint
CREATE INDEX `shows_venue_key` ON `shows` (`venue_key`);--> statement-breakpoint
CREATE INDEX `shows_set_list_id` ON `shows` (`set_list_id`);--> statement-breakpoint
CREATE TABLE `waveforms` (
	`show_id` text PRIMARY KEY NOT NULL,
	`levels` text NOT NULL,
	FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON UPDATE no action ON DELETE cascade
);
