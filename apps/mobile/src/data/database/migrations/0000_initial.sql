CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `joke_search_texts` (
	`joke_id` text PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`joke_id`) REFERENCES `jokes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `joke_texts` (
	`joke_id` text PRIMARY KEY NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`joke_id`) REFERENCES `jokes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `joke_topics` (
	`joke_id` text NOT NULL,
	`topic_key` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`joke_id`, `topic_key`),
	FOREIGN KEY (`joke_id`) REFERENCES `jokes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `joke_topics_topic_key_joke_id` ON `joke_topics` (`topic_key`,`joke_id`);--> statement-breakpoint
CREATE TABLE `jokes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`notes_preview` text NOT NULL,
	`status` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `performed_jokes` (
	`id` text PRIMARY KEY NOT NULL,
	`show_id` text NOT NULL,
	`joke_id` text NOT NULL,
	`title` text NOT NULL,
	`position` integer NOT NULL,
	`start_sec` integer,
	`rating` text,
	FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `performed_jokes_show_id_joke_id` ON `performed_jokes` (`show_id`,`joke_id`);--> statement-breakpoint
CREATE INDEX `performed_jokes_show_id_position` ON `performed_jokes` (`show_id`,`position`,`start_sec`);--> statement-breakpoint
CREATE INDEX `performed_jokes_joke_id_show_id` ON `performed_jokes` (`joke_id`,`show_id`);--> statement-breakpoint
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
