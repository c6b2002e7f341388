CREATE TABLE `crawl_stops` (
	`id` text NOT NULL,
	`crawl_id` text NOT NULL,
	`pub_id` text NOT NULL,
	`position` integer NOT NULL,
	`status` text NOT NULL,
	`arrived_at` text,
	PRIMARY KEY(`crawl_id`, `id`),
	FOREIGN KEY (`crawl_id`) REFERENCES `crawls`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`pub_id`) REFERENCES `pubs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `crawl_stops_pub_id` ON `crawl_stops` (`pub_id`);--> statement-breakpoint
CREATE TABLE `crawls` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`date` text NOT NULL,
	`start_time` text,
	`minutes_per_stop` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`state` text NOT NULL,
	`current_index` integer NOT NULL,
	`present_stop_id` text,
	`started_at` text,
	`last_activity_at` text,
	`finished_at` text,
	`role` text NOT NULL,
	`owner_id` text,
	`share_code` text,
	`share_url` text,
	`code_valid_until` text,
	`member_count` integer NOT NULL,
	`is_detached` integer NOT NULL,
	`shares_progress` integer NOT NULL,
	`owner_stop_id` text,
	`owner_stop_reached_at` text,
	`synced` integer NOT NULL,
	`progress_synced` integer NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `legs` (
	`key` text PRIMARY KEY NOT NULL,
	`leg` text NOT NULL,
	`saved_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drinks` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`volume_ml` integer NOT NULL,
	`abv` real NOT NULL,
	`unit_tenths` integer NOT NULL,
	`rating` integer,
	`notes` text,
	`pub_id` text,
	`crawl_id` text,
	`logged_at` text NOT NULL,
	`uk_date` text NOT NULL,
	`updated_at` text NOT NULL,
	`synced` integer NOT NULL,
	FOREIGN KEY (`pub_id`) REFERENCES `pubs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `drinks_logged_at` ON `drinks` (`logged_at`,`id`);--> statement-breakpoint
CREATE INDEX `drinks_uk_date` ON `drinks` (`uk_date`);--> statement-breakpoint
CREATE INDEX `drinks_pub_id` ON `drinks` (`pub_id`,`uk_date`);--> statement-breakpoint
CREATE INDEX `drinks_crawl_id` ON `drinks` (`crawl_id`);--> statement-breakpoint
CREATE INDEX `drinks_synced` ON `drinks` (`synced`,`updated_at`);--> statement-breakpoint
CREATE TABLE `fetched_areas` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` real NOT NULL,
	`include_bars` integer NOT NULL,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pubs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`is_listed` integer NOT NULL,
	`record` text NOT NULL,
	`cached_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pubs_position` ON `pubs` (`lat`,`lon`);--> statement-breakpoint
CREATE INDEX `pubs_cached_at` ON `pubs` (`cached_at`);--> statement-breakpoint
CREATE TABLE `reports` (
	`pub_id` text NOT NULL,
	`subject` text NOT NULL,
	`quiz_day` text,
	`is_present` integer,
	`user_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`synced` integer NOT NULL,
	PRIMARY KEY(`pub_id`, `subject`),
	FOREIGN KEY (`pub_id`) REFERENCES `pubs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `drink_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`synced` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejected_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejected_records` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`collection` text PRIMARY KEY NOT NULL,
	`cursor` text
);
